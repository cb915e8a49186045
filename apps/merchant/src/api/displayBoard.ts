import { createApi } from '@roq/client';
import type { DisplayBoard, DisplayEvent } from '@roq/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@/state/session';
import { openLink } from '@/sync/link';
import { keys } from '@/sync/queryKeys';
import { POLL_EVERY } from './lists';

/** The door display's numbers, over a client and a socket that hold its token and no other. */
export function useDisplayBoard(token: string): UseQueryResult<DisplayBoard> {
  const serverUrl = useSession((session) => session.serverUrl);
  const queryClient = useQueryClient();
  const board = useQuery<DisplayBoard>({
    queryKey: keys.displayBoard(token),
    queryFn: ({ signal }) =>
      createApi({ baseUrl: () => serverUrl, token: () => token }).displays.board({ signal }),
    refetchInterval: ({ state }) => state.error?.status !== 401 && POLL_EVERY,
    refetchIntervalInBackground: true,
    gcTime: 0,
  });
  const revoked = board.error?.status === 401;

  useEffect(() => {
    if (revoked) return;
    const queryKey = keys.displayBoard(token);
    const refetch = (): void =>
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    const link = openLink<DisplayEvent>({
      serverUrl,
      token,
      onReady: refetch,
      onDown: refetch,
      async onEvent({ data }) {
        // An answer that is still on its way may be older than this.
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData<DisplayBoard>(queryKey, (shown) =>
          shown && shown.version > data.version ? shown : data,
        );
      },
    });
    return link.close;
  }, [serverUrl, token, revoked, queryClient]);

  return board;
}
