import { createApi } from '@roq/client';
import { useSession } from '@/stores/session';

/** Every route of the server: `api.orders.transition({ params: { id }, body })`. */
export const api = createApi({
  baseUrl: () => useSession.getState().serverUrl,
  token: () => useSession.getState().token,
});
