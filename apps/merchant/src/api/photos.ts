// A photo that fails to upload never holds up its record: it waits here, by the record's id.
import { fields, type Announcement, type MenuItem } from '@roq/domain';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { photoForm } from '@/device/photoForm';
import { accountStorage, persistIn } from '@/device/storage';
import { onLeavingStore } from '@/state/account';
import { api } from '@/sync/client';
import { useAction, type Action } from './useAction';

const owners = { menuItem: api.menuItems, announcement: api.announcements };
export type PhotoOwner = keyof typeof owners;

export interface UnsentPhoto {
  uri: string;
  /** The record's photo when this one was chosen. A retry replaces no other without asking. */
  replaces: string | null;
}
type Unsent = Record<string, UnsentPhoto | undefined>;

/** Version 0 kept only the file's address. */
function migrate(stored: unknown): Unsent {
  const uris = Object.entries(stored as Record<string, string>);
  return Object.fromEntries(uris.map(([id, uri]) => [id, { uri, replaces: null }]));
}

const useUnsent = create<Unsent>()(
  persist(() => ({}), {
    name: 'unsentPhotos',
    storage: persistIn<Unsent>(accountStorage),
    version: 1,
    migrate,
  }),
);
onLeavingStore(() => useUnsent.setState({}, true));

export function useUnsentPhoto(recordId: string): UnsentPhoto | undefined {
  return useUnsent((byRecord) => byRecord[recordId]);
}

export function setUnsentPhoto(recordId: string, photo: UnsentPhoto | undefined): void {
  useUnsent.setState({ [recordId]: photo });
}

/** Tells an upload's url from the address of a file on this device. */
export function isUploaded(photo: string): boolean {
  return fields.photoUrl.safeParse(photo).success;
}

export async function uploadPhoto(uri: string): Promise<string> {
  const body = await photoForm(uri);
  if (!body) throw new Error('That photo is no longer on this device. Add it again.');
  return (await api.media.upload({ body })).url;
}

export function useRetryPhoto(
  owner: PhotoOwner,
): Action<UnsentPhoto & { id: string }, MenuItem | Announcement> {
  return useAction<UnsentPhoto & { id: string }, MenuItem | Announcement>({
    send: async ({ id, uri, replaces }) =>
      owners[owner].update({
        params: { id },
        body: { photoUrl: await uploadPhoto(uri), expected: { photoUrl: replaces } },
      }),
    saves: owner,
    onSuccess: ({ id }) => setUnsentPhoto(id, undefined),
  });
}
