// Shorthand for running up takings.
import { line, type Shop } from './shop';

/** A staff order, and its bill. */
export async function order(shop: Shop, body: object = {}) {
  const lines = [line(shop.dishes.noodles)];
  const placed = await shop.api.orders.create({ body: { channel: 'takeout', lines, ...body } });
  return { order: placed, bill: await shop.api.orders.bill({ params: placed }) };
}

export async function pay({ api }: Shop, params: { id: string }, body: object = {}) {
  const { totalCents } = await api.bills.get({ params });
  return api.bills.checkout({
    params,
    body: { expectedTotalCents: totalCents, markServed: true, ...body },
  });
}

/** A queue party, seated at a new table, with a round. */
export async function seatedParty(shop: Shop, partySize: number, seats: number, bowls: number) {
  const name = crypto.randomUUID();
  const table = await shop.api.tables.create({ body: { name, seats } });
  const ticket = await shop.servedParty(partySize, table.id);
  const lines = [line(shop.dishes.noodles, bowls)];
  return { ticket, ...(await order(shop, { channel: 'dine_in', tableId: table.id, lines })) };
}

export async function typeSpend({ api }: Shop, params: { id: string }, spendCents: number) {
  const { spendCents: expectedSpendCents } = await api.tickets.get({ params });
  await api.tickets.setSpend({ params, body: { spendCents, expectedSpendCents } });
}
