import { MINUTE, type ServerWarning } from '@roq/domain';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/sync/client';
import { keys } from '@/sync/queryKeys';

export function useServerWarnings(): ServerWarning[] {
  const { data } = useQuery({
    queryKey: keys.serverWarnings,
    queryFn: ({ signal }) => api.system.warnings({ signal }),
    refetchInterval: MINUTE,
  });
  return data?.items ?? [];
}
