import { LIMITS, notFound, routes } from '@roq/domain';
import type { Endpoints } from '../http/endpoints';
import { digest } from '../secrets';
import type { Services } from '../services';
import { storePhoto } from './photos';
import { preparePhoto } from './resize';
import { openInTurn, uploadedBytes } from './uploads';

export function mediaRoutes(api: Endpoints, { database, health }: Services): void {
  api.on(routes.media.upload, async ({ request, caller, attempt }) => {
    const upload = await uploadedBytes(request, 'photo', LIMITS.photoBytes);
    await health.requireRoomForUploads();
    const images = await openInTurn(upload, () => preparePhoto(upload));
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
      .header('Cache-Control', query.cache ? 'no-store' : 'public, max-age=31536000, immutable')
      .send(bytes);
  });
}
