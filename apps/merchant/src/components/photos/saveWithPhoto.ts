import { isUploaded, setUnsentPhoto, uploadPhoto } from '@/api/photos';
import { toast } from '@/lib/toast';

interface PhotoSave<Saved> {
  /** The value of the form's `PhotoField`. */
  photo: string | null;
  /** What the record has now, and keeps if the upload fails. */
  current: string | null;
  /** For the form, so that a second try at saving does not upload again. */
  onUploaded: (url: string) => void;
  save: (photoUrl: string | null) => Promise<Saved | undefined>;
}

/** Uploads a new photo and saves the record, without that photo if need be. */
export async function saveWithPhoto<Saved extends { id: string }>({
  photo,
  current,
  onUploaded,
  save,
}: PhotoSave<Saved>): Promise<Saved | undefined> {
  const local = photo !== null && !isUploaded(photo) ? photo : undefined;
  const uploaded = local && (await uploadPhoto(local).catch(() => undefined));
  if (uploaded) onUploaded(uploaded);
  const unsent = uploaded ? undefined : local;

  const saved = await save(unsent ? current : (uploaded ?? photo));
  if (saved && photo !== current) setUnsentPhoto(saved.id, unsent);
  if (saved && unsent) {
    toast.error('Saved without the photo', { detail: 'It did not upload. Tap Retry beside it.' });
  } else if (saved) toast.success('Saved');
  return saved;
}
