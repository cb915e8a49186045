import { LIMITS, Refusal } from '@roq/domain';

const THUMBNAIL_EDGE = 192;
const SIGNATURES = ['ffd8ff', '89504e470d0a1a0a'];

function notAPhoto(): Refusal {
  return new Refusal('unsupported_media', 'That file is not a readable JPEG or PNG photo.');
}

/** Upright JPEGs with no metadata, never enlarged. */
export async function preparePhoto(upload: Buffer): Promise<{ photo: Buffer; thumbnail: Buffer }> {
  // Checked first, so that no other decoder ever sees an upload.
  const start = upload.toString('hex', 0, 8);
  if (!SIGNATURES.some((signature) => start.startsWith(signature))) throw notAPhoto();

  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(() => Promise.reject(notAPhoto()));
  if (width * height > LIMITS.photoPixels) {
    throw new Refusal(
      'too_large',
      `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`,
    );
  }
  const photo = await image
    .autoOrient()
    .resize(LIMITS.photoEdge, LIMITS.photoEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(() => Promise.reject(notAPhoto()));
  const thumbnail = await sharp(photo)
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  return { photo, thumbnail };
}
