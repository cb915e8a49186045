// A room of tables and a line at its door.
import type { TicketState, TicketTransition } from '@roq/domain';
import type { Shop } from './shop';

/** Tables named 1, 2, 3 and so on, with these seats. */
export async function addRoom({ api }: Shop, ...sizes: (number | null)[]) {
  const tables = [];
  for (const seats of sizes)
    tables.push(await api.tables.create({ body: { name: String(tables.length + 1), seats } }));
  return tables;
}

/** Customers who take numbers, in this order. */
export async function lineUp(shop: Shop, ...sizes: number[]) {
  const parties = [];
  for (const size of sizes) {
    const guest = await shop.customer();
    parties.push({ guest, id: (await shop.takeNumber(size, guest)).id });
  }
  return parties;
}

export function move(
  { api }: Shop,
  { id }: { id: string },
  expectedState: TicketState,
  next: TicketState,
  more: Partial<TicketTransition> = {},
) {
  return api.tickets.transition({ params: { id }, body: { expectedState, next, ...more } });
}

/** The names of the tables at which somebody sits. */
export async function takenTables({ api }: Shop) {
  return (await api.tables.list()).items.flatMap(({ name, sittingId }) => (sittingId ? name : []));
}
