import {
  dayBounds,
  routes,
  type HistoryEntry,
  type HistoryPage,
  type historyQuerySchema,
} from '@roq/domain';
import { sql } from 'kysely';
import type { z } from 'zod';
import { afterCursor, pageOf } from '../db/paging';
import type { StoreReader } from '../db/store-reader';
import type { Endpoints } from '../http/endpoints';
import { countsInTotals, coveredBySpend } from './totals';

function keyOf(entry: HistoryEntry): (string | null)[] {
  return [entry.kind === 'order' ? entry.archivedAt : entry.closedAt, entry.id];
}

/** An order belongs to the day that it was archived on, and a ticket to the day that it was taken. */
async function readHistory(
  reader: StoreReader,
  { date = reader.today, channel, cursor }: z.infer<typeof historyQuerySchema>,
): Promise<HistoryPage> {
  const { start, end } = dayBounds(date, reader.zone);
  const archived = reader
    .from('order')
    .where('archivedAt', '>=', start)
    .where('archivedAt', '<', end);
  const orders =
    channel === 'queue' ? undefined : channel ? archived.where('channel', '=', channel) : archived;
  const tickets =
    !channel || channel === 'queue'
      ? reader.from('ticket').where('date', '=', date).where('state', 'in', ['served', 'skipped'])
      : undefined;

  const [orderRows = [], ticketRows = [], orderSums, ticketSums] = await Promise.all([
    orders &&
      afterCursor(orders.selectAll(), { cursor, by: 'archivedAt', newestFirst: true }).execute(),
    tickets &&
      afterCursor(tickets.selectAll(), { cursor, by: 'closedAt', newestFirst: true }).execute(),
    orders
      ?.select([
        sql<number | null>`sum("totalCents")`.as('cents'),
        sql<number | null>`-sum("totalCents") FILTER (WHERE ${coveredBySpend})`.as('adjustment'),
      ])
      .where(countsInTotals)
      .executeTakeFirst(),
    tickets?.select(sql<number | null>`sum("spendCents")`.as('cents')).executeTakeFirst(),
  ]);

  const entries: HistoryEntry[] = [
    ...orderRows.map((order) => ({ ...order, kind: 'order' as const })),
    ...ticketRows.map((ticket) => ({ ...ticket, kind: 'ticket' as const })),
  ];
  entries.sort((a, b) => (String(keyOf(a)) < String(keyOf(b)) ? 1 : -1));
  const ordersCents = orderSums?.cents ?? 0;
  const spendCents = ticketSums?.cents ?? 0;
  const adjustmentCents = channel ? 0 : (orderSums?.adjustment ?? 0);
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
