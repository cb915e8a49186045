import { LIMITS, Refusal } from '@roq/domain';
import type { FastifyError, FastifyRequest } from 'fastify';

const MOST_WAITING_BYTES = 8 * LIMITS.photoBytes;

/** `noun` names the file in a refusal: "photo". */
export async function uploadedBytes(
  request: FastifyRequest,
  noun: string,
  fileSize: number,
): Promise<Buffer> {
  try {
    const part = await request.file({ limits: { fileSize } });
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if ((error as FastifyError).statusCode === 413)
      throw new Refusal('too_large', `A ${noun} can be at most ${fileSize / 2 ** 20} MB.`);
  }
  throw new Refusal('invalid_request', `Send the ${noun} as the multipart field "file".`);
}

let previous: Promise<unknown> = Promise.resolve();
let waitingBytes = 0;

/** Uploads are opened one at a time, since one at the limit takes over 100 MB to decode. */
export function openInTurn<Result>(upload: Buffer, open: () => Promise<Result>): Promise<Result> {
  if (waitingBytes + upload.length > MOST_WAITING_BYTES) {
    throw new Refusal('rate_limited', 'Too many uploads are waiting. Try again shortly.');
  }
  waitingBytes += upload.length;
  const opened = previous.then(open).finally(() => (waitingBytes -= upload.length));
  previous = opened.catch(() => undefined);
  return opened;
}
