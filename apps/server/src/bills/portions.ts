// Finding a line's portions on a bill, and moving them to another.
import {
  portionsOf,
  Refusal,
  tidyShares,
  type Bill,
  type Order,
  type OrderLine,
  type Share,
} from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import type { Billing } from './billing';

export function lineOn(
  billing: Billing,
  bill: Bill,
  { orderId, lineNo }: { orderId: string; lineNo: number },
): { order: Order; line: OrderLine; shares: Share[] } {
  const found = billing.orders.find(({ id }) => id === orderId);
  const order = found && billing.writer.latest(found);
  const line = order?.lines.find((each) => each.lineNo === lineNo);
  const shares = line?.shares.filter(({ billId }) => billId === bill.id) ?? [];
  if (!order || !line || shares.length === 0) {
    throw new Refusal('not_found', 'The bill has no such line.');
  }
  return { order, line, shares };
}

export function tooMany({ name }: OrderLine, available: Share[]): Refusal {
  const most = portionsOf(available);
  return new Refusal(
    'invalid_request',
    `qty: That is more than the ${most}× ${name} left to take.`,
  );
}

/** Portions that are charged for come first, unless those on the house are asked for. */
export function inTakingOrder(shares: Share[], onTheHouse = false): Share[] {
  const isWanted = ({ compReason }: Share): number => Number((compReason !== null) === onTheHouse);
  return [...shares].sort((a, b) => isWanted(b) - isWanted(a));
}

export function reshare(
  writer: StoreWriter,
  order: Order,
  sharesOf: (line: OrderLine) => Share[],
): Order {
  const lines = writer.latest(order).lines.map((line) => ({ ...line, shares: sharesOf(line) }));
  return writer.update('order', order, { lines });
}

/** The same portions, with those that `moves` picks on another bill. */
export function sharesOn(
  billId: string,
  shares: Share[],
  moves: (share: Share) => boolean = () => true,
): Share[] {
  return tidyShares(shares.map((share) => (moves(share) ? { ...share, billId } : share)));
}
