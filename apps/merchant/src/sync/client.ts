import { createApi } from '@roq/client';
import { useSession } from '@/state/session';
import { watchResponses } from './watchResponses';

/** Every route of the server: `api.orders.transition({ params: { id }, body })`. */
export const api = createApi({
  baseUrl: () => useSession.getState().serverUrl,
  token: () => useSession.getState().token,
});

watchResponses(api.http);
