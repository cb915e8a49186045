import type { Records, UnansweredType } from '@roq/domain';
import { anyOf } from '../db/sql';
import type { StoreWriter } from '../db/store-writer';
import { cancelOrder } from '../orders/progress';
import { skip } from '../queue/steps';
import { moveReservation } from '../reservations/moves';
import { isUnanswered } from '../unanswered/records';

/** The latest first, so that no junk ticket moves up and is told that its turn is near. */
function stillUnanswered<Type extends UnansweredType>(
  writer: StoreWriter,
  type: Type,
  ids: string[],
): Promise<Records[Type][]> {
  return writer
    .select(type as 'order')
    .where('id', '=', anyOf(ids))
    .where(isUnanswered(writer, type))
    .orderBy('id', 'desc')
    .execute() as Promise<Records[Type][]>;
}

/** Answers how many of `ids` were still unanswered. */
export async function dismissAsJunk(writer: StoreWriter, ids: string[]): Promise<number> {
  const [orders, tickets, bookings] = await Promise.all([
    stillUnanswered(writer, 'order', ids),
    stillUnanswered(writer, 'ticket', ids),
    stillUnanswered(writer, 'reservation', ids),
  ]);
  for (const order of orders)
    await cancelOrder(writer, writer.latest(order), 'Dismissed by the store', true);
  for (const ticket of tickets)
    await skip(writer, writer.update('ticket', ticket, { junk: true }), 'no_show');
  for (const booking of bookings) {
    await moveReservation(writer, writer.update('reservation', booking, { junk: true }), {
      next: 'declined',
    });
  }
  return orders.length + tickets.length + bookings.length;
}
