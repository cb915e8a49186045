// One party's stay, from the door to the till.
import {
  linesIn,
  splitEvenly,
  type ItemizedBill,
  type LineState,
  type Order,
  type OrderLine,
  type StaffLine,
} from '@roq/domain';
import { Customer, pick } from '@roq/stand-in';
import { takeNumber } from './passersBy';
import type { Restaurant } from './restaurant';
import type { Story } from './timeline';

export type Twist = 'holds' | 'changes' | 'comp' | 'discount' | 'splits' | 'shares' | 'walksOut';

export interface Party {
  /** By number. A large party takes two. */
  tables: number[];
  guests: number;
  /** Minutes in the queue. A walk-in has none. */
  waits?: number;
  /** Orders from a phone, with the table's code. */
  scans?: boolean;
  movesTo?: number;
  twists?: Twist[];
}

async function* arrive(restaurant: Restaurant, party: Party): Story<string> {
  const { api } = restaurant;
  const tableIds = party.tables.map((number) => restaurant.table(number).id);
  if (party.waits === undefined) {
    return (await api.sittings.create({ body: { tableIds, guests: party.guests } })).id;
  }
  const params = await takeNumber(restaurant, party.guests, party.waits);
  yield party.waits;
  await api.tickets.transition({ params, body: { expectedState: 'waiting', next: 'called' } });
  yield 1;
  const body = { expectedState: 'called', next: 'served', tableId: tableIds[0] } as const;
  return (await api.tickets.transition({ params, body })).sittingId as string;
}

function firstRound({ portionsFrom }: Restaurant, { guests, twists }: Party): StaffLine[] {
  const held = twists?.includes('holds');
  return [
    ...portionsFrom('Drinks', guests),
    ...portionsFrom('Small plates', Math.ceil(guests / 3)),
    ...portionsFrom(pick(['Noodles', 'Noodles', 'Rice']), guests).map((line) => ({
      ...line,
      held,
    })),
  ];
}

async function* orderByPhone(restaurant: Restaurant, party: Party): Story<Order> {
  const { api, venue } = restaurant;
  const guest = await Customer.arrive(venue.serverUrl);
  const params = await guest.order(venue.storeId, {
    channel: 'dine_in',
    tableCode: restaurant.table(party.tables[0] as number).code,
    lines: firstRound(restaurant, party).map((line) => ({
      ...line,
      itemId: line.itemId as string,
    })),
  });
  yield 1;
  return api.orders.transition({ params, body: { expectedState: 'new', next: 'accepted' } });
}

/** The bar is first, then the cooks, and then whatever was held. */
async function* cookAndServe({ api }: Restaurant, sent: Order): Story {
  let order = sent;
  async function mark(lines: OrderLine[], state: LineState): Promise<void> {
    const lineNos = lines.map(({ lineNo }) => lineNo);
    order = await api.orders.markLines({ params: order, body: { lineNos, state } });
  }
  for (let waiting; (waiting = linesIn(order, 'waiting')).length > 0;) {
    const drinks = waiting.filter(({ station }) => station === 'Bar');
    yield drinks.length > 0 ? 2 : pick([7, 8, 9, 11]);
    await mark(drinks.length > 0 ? drinks : waiting, 'done');
    yield 1.5;
    await mark(linesIn(order, 'done'), 'served');
    if (drinks.length > 0 || linesIn(order, 'held').length === 0) continue;
    yield 6;
    await mark(linesIn(order, 'held'), 'waiting');
  }
}

/** One more starter, and one drink fewer. */
async function changeMind({ api, portionsFrom }: Restaurant, params: Order): Promise<Order> {
  await api.orders.addLines({ params, body: { lines: portionsFrom('Small plates', 1) } });
  return api.orders.removeLine({ params, body: { lineNo: 1, qty: 1, reason: 'Customer asked' } });
}

async function adjust({ api }: Restaurant, bill: ItemizedBill, twists: Twist[]): Promise<void> {
  const portion = (at: number): { orderId: string; lineNo: number; qty: number }[] =>
    bill.lines.slice(at, at + 1).map(({ orderId, lineNo }) => ({ orderId, lineNo, qty: 1 }));
  const params = { id: bill.id };
  for (const dish of twists.includes('comp') ? portion(2) : []) {
    await api.bills.comp({ params, body: { ...dish, reason: 'Came cold' } });
  }
  if (twists.includes('discount')) {
    await api.bills.discount({ params, body: { percent: 10, reason: 'Regular' } });
  }
  if (twists.includes('splits')) {
    await api.bills.split({ params, body: { lines: [...portion(0), ...portion(1)] } });
  }
}

async function pay({ api }: Restaurant, bill: ItemizedBill, party: Party): Promise<void> {
  const { totalCents: expectedTotalCents } = bill;
  const ways = party.twists?.includes('shares') ? party.guests : 1;
  const payments = splitEvenly(expectedTotalCents, ways, 'USD').map((cents) => ({
    method: pick(['card', 'card', 'card', 'cash'] as const),
    cents,
  }));
  const outcome = party.twists?.includes('walksOut')
    ? { writeOffReason: 'Left without paying' }
    : { payments, tipCents: pick([0, 0, 200, 300, 500]) };
  await api.bills.checkout({ params: bill, body: { expectedTotalCents, ...outcome } });
}

export async function* dinner(restaurant: Restaurant, party: Party): Story {
  const { api, portionsFrom } = restaurant;
  const { twists = [], movesTo } = party;
  const params = { id: yield* arrive(restaurant, party) };
  const send = (lines: StaffLine[]): Promise<Order> =>
    api.orders.create({ body: { channel: 'dine_in', sittingId: params.id, lines } });

  yield 4;
  const round = party.scans
    ? yield* orderByPhone(restaurant, party)
    : await send(firstRound(restaurant, party));
  if (twists.includes('changes')) yield 1;
  yield* cookAndServe(
    restaurant,
    twists.includes('changes') ? await changeMind(restaurant, round) : round,
  );
  if (movesTo) {
    await api.sittings.move({ params, body: { tableIds: [restaurant.table(movesTo).id] } });
  }
  yield 8;
  if (party.guests > 3) yield* cookAndServe(restaurant, await send(portionsFrom('Drinks', 2)));
  yield 10;

  const { bills } = await api.sittings.update({ params, body: { billShown: true } });
  for (const bill of bills) await adjust(restaurant, bill, twists);
  yield 8;
  for (const bill of (await api.sittings.get({ params })).bills) await pay(restaurant, bill, party);
}
