import { useRef } from 'react';
import { isUploaded, setUnsentPhoto, uploadPhoto } from '@/api/photos';
import { toast } from '@/lib/toast';

interface Pictured {
  photoUrl: string | null;
}

interface PhotoUpload {
  /** Swaps a new photo for its upload's url or, if that fails, for the photo that the record has. */
  prepare: <Fields extends Pictured>(fields: Fields, record?: Pictured) => Promise<Fields>;
  /** Leaves a photo that failed beside its record, for a retry. */
  onSaved: (saved: Pictured & { id: string }) => void;
}

/** The two steps that a `PhotoField` adds to its editor. */
export function usePhotoUpload(): PhotoUpload {
  // Kept so that a second try at saving does not upload again.
  const chosen = useRef<{ uri: string | null; url: string | null | undefined }>(undefined);
  return {
    async prepare(fields, record) {
      const [uri, current] = [fields.photoUrl, record?.photoUrl ?? null];
      let url =
        chosen.current?.uri === uri && chosen.current.url
          ? chosen.current.url
          : (uri as string | null | undefined);
      if (url && !isUploaded(url)) url = await uploadPhoto(url).catch(() => undefined);
      chosen.current = uri === current ? undefined : { uri, url };
      return { ...fields, photoUrl: url === undefined ? current : url };
    },
    onSaved({ id, photoUrl: replaces }) {
      const { uri, url } = chosen.current ?? {};
      const unsent = uri && !url ? { uri, replaces } : undefined;
      if (chosen.current) setUnsentPhoto(id, unsent);
      if (!unsent) return toast.success('Saved');
      toast.error('Saved without the photo', { detail: 'It did not upload. Tap Retry beside it.' });
    },
  };
}
