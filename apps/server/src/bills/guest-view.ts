// How much of a bill a customer may read. Anybody can order by a table's code, so ordering alone
// does not make them one of its party.
import { billTotals, sumsOfLines, type ItemizedBill, type Order } from '@roq/domain';
import type { StoreReader } from '../db/store-reader';

export async function billForGuest(
  reader: StoreReader,
  bill: ItemizedBill,
  { customerId, sittingId }: Order,
): Promise<ItemizedBill> {
  if (!sittingId) return bill;
  const own = await reader
    .from('order')
    .select(['id', 'newcomer', 'state'])
    .where('sittingId', '=', sittingId)
    .where('customerId', '=', customerId)
    .execute();
  const isAccepted = own.some(({ state }) => state !== 'new' && state !== 'cancelled');
  if (isAccepted || !own.some(({ newcomer }) => newcomer)) return bill;

  const lines = bill.lines.filter(({ orderId }) => own.some(({ id }) => id === orderId));
  const terms = { ...bill, ...sumsOfLines(lines), discount: null };
  return {
    ...terms,
    ...billTotals(terms, reader.store.currency),
    lines,
    payments: [],
    tipCents: 0,
  };
}
