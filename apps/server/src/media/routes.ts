import { notFound, Refusal, routes } from '@roq/domain';
import type { FastifyError, FastifyRequest } from 'fastify';
import type { Endpoints } from '../http/endpoints';
import { digest } from '../secrets';
import type { Services } from '../services';
import { storePhoto } from './photos';
import { preparePhoto } from './resize';

async function uploadedBytes(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if ((error as FastifyError).statusCode === 413) throw error;
  }
  throw new Refusal('invalid_request', 'Send the photo as the multipart field "file".');
}

export function mediaRoutes(api: Endpoints, { database, health }: Services): void {
  api.on(routes.media.upload, async ({ request, caller, attempt }) => {
    const upload = await uploadedBytes(request);
    await health.requireRoomForUploads();
    const images = await preparePhoto(upload);
    const ofThisFile = attempt && { ...attempt, bodyHash: digest(upload) };
    return api.writeOnce(caller.store.id, ofThisFile, (writer) => storePhoto(writer, images));
  });

  api.on(routes.media.get, async ({ params, query, reply }) => {
    const { bytes } = await database.everyStore
      .selectFrom('media')
      .select(`${query.size ?? 'photo'} as bytes`)
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(() => notFound('photo'));
    return reply
      .type('image/jpeg')
      .header('Cache-Control', 'public, max-age=31536000, immutable')
      .send(bytes);
  });
}
