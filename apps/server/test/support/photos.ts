import sharp from 'sharp';

export function picture(width: number, height: number, background = 'tomato') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function photoForm(bytes: Uint8Array | string) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'dish.jpg');
  return form;
}

export const smallPhoto = photoForm(await picture(8, 6).jpeg().toBuffer());
