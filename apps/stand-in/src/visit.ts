import { DAY, HOUR, isoOf } from '@roq/domain';
import { pick, randomCart } from './appetite';
import { Customer } from './customer';

const NAMES = ['Mina', 'Omar', 'Priya', 'Jonas', 'Mei 美', 'Tomás', 'Aiko', 'Noor', 'Léa', 'Sam'];
const ADDRESSES = ['12 Harbour Road, flat 3', '48 Mill Lane', '7 Orchard Close, ring twice'];

/** What a customer could read in the restaurant. */
export interface Venue {
  serverUrl: string;
  storeId: string;
  queueCode: string;
  tableCodes: string[];
}

export type Visit = 'dine_in' | 'takeout' | 'delivery' | 'queue' | 'reservation';

/** Plays one new customer, and answers with the id of what they made. */
export async function playVisit(
  venue: Venue,
  visit: Visit,
  { now = Date.now(), partySize = pick([1, 2, 2, 2, 3, 4, 4, 5, 6]) } = {},
): Promise<string> {
  const { serverUrl, storeId } = venue;
  const name = pick(NAMES);
  const customer = await Customer.arrive(serverUrl, { name });
  if (visit === 'queue') return (await customer.takeNumber(venue.queueCode, partySize)).id;
  if (visit === 'reservation') {
    const at = isoOf(Math.ceil(now / HOUR + pick([1, 2, 3])) * HOUR + pick([0, 0, 1]) * DAY);
    return (await customer.reserve(storeId, { name, partySize, at })).id;
  }
  const order = await customer.order(storeId, {
    channel: visit,
    tableCode: visit === 'dine_in' ? pick(venue.tableCodes) : undefined,
    deliveryAddress: visit === 'delivery' ? pick(ADDRESSES) : undefined,
    lines: randomCart(await customer.menu(storeId), visit),
  });
  return order.id;
}
