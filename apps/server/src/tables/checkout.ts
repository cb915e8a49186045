import { ORDER_STATE_LABELS, Refusal, type ResponseOf, type Routes } from '@roq/domain';
import type { MemberCaller } from '../http/callers';
import type { StoreWriter } from '../db/store-writer';
import { archive } from '../orders/progress';
import { billOfTicket } from '../queue/tickets';
import { billAt, freeTable } from './seating';

/** All of the rounds or none, and only if they are the bill that the waiter was looking at. */
export async function checkOutTable(
  writer: StoreWriter,
  tableId: string,
  seen: { orderIds: string[]; expectedTotalCents?: number },
  staff: MemberCaller,
): Promise<ResponseOf<Routes['tables']['checkout']>> {
  const table = await writer.find('table', tableId);
  const { rounds, cooking, totalCents, party } = await billAt(writer, table);

  const unseen = rounds.filter(({ id }) => !seen.orderIds.includes(id));
  const gone = seen.orderIds.some((id) => !rounds.some((round) => round.id === id));
  if (unseen.length > 0 || gone || (seen.expectedTotalCents ?? totalCents) !== totalCents) {
    const news =
      unseen.length > 0
        ? `${unseen.map(({ number }) => `#${number}`).join(', ')} has just arrived`
        : 'The bill has changed';
    throw new Refusal('already_updated', `${news}. Check the bill again.`, {
      current: table,
      orders: rounds,
      totalCents,
    });
  }
  if (cooking.length > 0) {
    const holdUps = cooking.map(
      ({ number, round, state }) =>
        `round ${round} (#${number}) is ${ORDER_STATE_LABELS[state].toLowerCase()}`,
    );
    throw new Refusal('table_not_ready', `Not ready to check out: ${holdUps.join(', ')}.`, {
      orders: cooking,
    });
  }

  const ticketId = party?.ticketId ?? rounds.findLast((round) => round.ticketId)?.ticketId;
  return {
    orders: rounds.map((round) => archive(writer, round, staff)),
    table: freeTable(writer, table),
    totalCents,
    ticket: ticketId ? await writer.find('ticket', ticketId) : null,
    ticketBillCents: ticketId ? (await billOfTicket(writer, ticketId)).totalCents : 0,
  };
}
