import {
  COUNTED_BILL_STATE,
  routes,
  type HistoryEntry,
  type HistoryPage,
  type historyQuerySchema,
} from '@roq/domain';
import { sql, type SqlBool } from 'kysely';
import type { z } from 'zod';
import { afterCursor, pageOf } from '../db/paging';
import { withFieldsOf } from '../db/records';
import type { StoreReader } from '../db/store-reader';
import type { Endpoints } from '../http/endpoints';

function keyOf(entry: HistoryEntry): (string | null)[] {
  return [entry.kind === 'order' ? entry.archivedAt : entry.closedAt, entry.id];
}

async function readHistory(
  reader: StoreReader,
  { date = reader.serviceDate, channel, cursor }: z.infer<typeof historyQuerySchema>,
): Promise<HistoryPage> {
  const ofTheDay = sql<SqlBool>`"serviceDate" = ${date}`;
  const inChannel = channel ? sql<SqlBool>`channel = ${channel}` : sql<SqlBool>`true`;
  const orders = reader
    .select('order')
    .where(ofTheDay)
    .where(inChannel)
    .where('archivedAt', 'is not', null)
    .where('junk', '=', false);
  const tickets = reader
    .from('ticket')
    .where(ofTheDay)
    .where('closedAt', 'is not', null)
    .where('junk', '=', false);
  const withOrders = channel !== 'queue';
  const withTickets = !channel || channel === 'queue';

  const [orderRows, ticketRows, billSums, ticketSums] = await Promise.all([
    withOrders
      ? afterCursor(orders, { cursor, by: 'archivedAt', newestFirst: true }).execute()
      : [],
    withTickets
      ? afterCursor(withFieldsOf('ticket', tickets), {
          cursor,
          by: 'closedAt',
          newestFirst: true,
        }).execute()
      : [],
    withOrders
      ? reader
          .from('bill')
          .select([
            sql<number | null>`sum("totalCents")`.as('cents'),
            sql<number | null>`-sum("coveredCents")`.as('adjustment'),
          ])
          .where(ofTheDay)
          .where(inChannel)
          .where('state', '=', COUNTED_BILL_STATE)
          .executeTakeFirst()
      : undefined,
    withTickets
      ? tickets.select(sql<number | null>`sum("spendCents")`.as('cents')).executeTakeFirst()
      : undefined,
  ]);

  const entries: HistoryEntry[] = [
    ...orderRows.map((order) => ({ ...order, kind: 'order' as const })),
    ...ticketRows.map((ticket) => ({ ...ticket, kind: 'ticket' as const })),
  ];
  entries.sort((a, b) => (String(keyOf(a)) < String(keyOf(b)) ? 1 : -1));
  const ordersCents = billSums?.cents ?? 0;
  const spendCents = ticketSums?.cents ?? 0;
  const adjustmentCents = channel ? 0 : (billSums?.adjustment ?? 0);
  return {
    ...pageOf(entries, keyOf),
    date,
    totalCents: ordersCents + spendCents + adjustmentCents,
    ordersCents,
    spendCents,
    adjustmentCents,
  };
}

export function historyRoutes(api: Endpoints): void {
  api.read(routes.reports.history, (reader, { query }) => readHistory(reader, query));
}
