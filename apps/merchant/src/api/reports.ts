import { daysBetween, type DateRange, type SpendReport } from '@roq/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { shareFile } from '@/device/shareFile';
import { api } from '@/sync/client';
import { keys } from '@/sync/queryKeys';
import { useAction, type Action } from './useAction';

/** A longer report is too much work to repeat at each call of a number. It refreshes on focus. */
const LIVE_DAYS = 31;

export function useSpendReport({ from, to }: DateRange): UseQueryResult<SpendReport> {
  return useQuery({
    queryKey: keys.spendReport(from, to),
    queryFn: ({ signal }) => api.reports.queueSpend({ query: { from, to }, signal }),
    meta: { refreshOn: daysBetween(from, to) < LIVE_DAYS ? ['ticket'] : [] },
  });
}

export function useUsualSpend(): number | null {
  const { data } = useQuery({
    queryKey: keys.usualSpend,
    queryFn: ({ signal }) => api.reports.usualSpend({ signal }),
    staleTime: 0,
  });
  return data?.perGuestCents ?? null;
}

export async function exportSpendCsv({ from, to }: DateRange): Promise<void> {
  const text = await api.reports.queueSpendCsv({ query: { from, to } });
  await shareFile({
    name: `queue-spend-${from === to ? from : `${from}-to-${to}`}.csv`,
    mimeType: 'text/csv',
    // Decoding a response may drop the byte-order mark, and Excel reads UTF-8 only after one.
    content: text.replace(/^\ufeff?/, '\ufeff'),
  });
}

export function useExportSpendCsv(onError: (error: Error) => boolean): Action<DateRange, void> {
  return useAction({ send: exportSpendCsv, onError });
}
