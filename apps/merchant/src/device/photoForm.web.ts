/** Null after a reload, since a photo's address dies with its page. */
export async function photoForm(uri: string): Promise<FormData | null> {
  const photo = await fetch(uri).catch(() => null);
  if (!photo) return null;
  const form = new FormData();
  form.append('file', await photo.blob(), 'photo.jpg');
  return form;
}
