import type { Push } from '@roq/domain';
import { api } from '@/sync/client';
import { useAction, type Action } from './useAction';

export function useSendTestAlert(): Action<void, Push> {
  return useAction({ send: () => api.devices.testAlert() });
}
