import {
  addDays,
  notAPickupCode,
  notFound,
  parseCode,
  parseCount,
  plainText,
  Refusal,
  type Order,
} from '@roq/domain';
import type { StoreReader } from '../db/store-reader';

const SEARCHED_DAYS = 7;

/** Numbers repeat each day, so an order that is still open comes before any other. */
export async function findByNumber(reader: StoreReader, typed: string): Promise<Order[]> {
  const number = parseCount(plainText(typed).replace(/^#/, ''));
  if (number === null) throw new Refusal('invalid_request', 'An order number has only digits.');
  const numbered = reader
    .select('order')
    .where('number', '=', String(number))
    .orderBy('id', 'desc');
  const found = await Promise.all([
    numbered.where('archivedAt', 'is', null).execute(),
    numbered
      .where('archivedAt', 'is not', null)
      .where('date', '>', addDays(reader.today, -SEARCHED_DAYS))
      .execute(),
  ]);
  return found.flat();
}

export async function findByCode(reader: StoreReader, scanned: string): Promise<Order> {
  const code = parseCode(scanned);
  if (code?.kind !== 'order') throw new Refusal('invalid_code', notAPickupCode(code));
  const order = await reader.find('order', code.id);
  if (order.pickupCode !== code.secret) throw notFound('order');
  return order;
}
