import {
  MINUTE,
  type DateRange,
  type RecordType,
  type SalesReport,
  type SpendReport,
  type TakenOffKind,
} from '@roq/domain';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { toast } from '@/lib/toast';
import { useConnection } from '@/state/connection';
import { api } from '@/sync/client';
import { keys } from '@/sync/queryKeys';
import { POLL_EVERY } from './lists';
import { shareCsv } from './shareCsv';
import { useAction, type Action } from './useAction';

/** Follows its records, whatever its range, but only while its screen shows. */
function useReport<Report>(
  queryKey: QueryKey,
  read: (signal: AbortSignal) => Promise<Report>,
  refreshOn: RecordType[],
): UseQueryResult<Report> {
  const socketLive = useConnection((connection) => connection.socketLive);
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => read(signal),
    subscribed: useIsFocused(),
    refetchInterval: !socketLive && POLL_EVERY,
    meta: { refreshOn },
  });
}

export function useSpendReport({ from, to }: DateRange): UseQueryResult<SpendReport> {
  return useReport(
    keys.spendReport(from, to),
    (signal) => api.reports.queueSpend({ query: { from, to }, signal }),
    ['ticket', 'sitting'],
  );
}

/** A removal or a cancellation changes its bill too, so orders need no watching. */
export function useSalesReport(
  { from, to }: DateRange,
  takenOff?: TakenOffKind,
): UseQueryResult<SalesReport> {
  return useReport(
    keys.salesReport(from, to, takenOff),
    (signal) => api.reports.sales({ query: { from, to, takenOff }, signal }),
    ['bill', 'ticket'],
  );
}

export function useUsualSpend(): number | null {
  const { data } = useQuery({
    queryKey: keys.usualSpend,
    queryFn: ({ signal }) => api.reports.usualSpend({ signal }),
    staleTime: 0,
  });
  return data?.perGuestCents ?? null;
}

const CSV_ROUTES = {
  sales: 'salesCsv',
  bills: 'billsCsv',
  'queue-spend': 'queueSpendCsv',
} as const;
/** The server writes a long file slowly, between orders. */
const EXPORT_TIMEOUT = 10 * MINUTE;

export type CsvFile = keyof typeof CSV_ROUTES;

async function exportCsv(file: CsvFile, { from, to }: DateRange): Promise<void> {
  const text = await api.reports[CSV_ROUTES[file]]({
    query: { from, to },
    timeout: EXPORT_TIMEOUT,
  });
  await shareCsv(`${file}-${from === to ? from : `${from}-to-${to}`}.csv`, text);
}

export function useExportCsv(range: DateRange): Action<CsvFile, void> {
  return useAction({
    send: (file: CsvFile) => exportCsv(file, range),
    onError: ({ message }) => {
      toast.error('The CSV could not be exported', { detail: message });
      return true;
    },
  });
}
