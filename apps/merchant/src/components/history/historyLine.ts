// An archived order and a finished ticket, reduced to the one shape that a History row draws.
import {
  orderHeading,
  tableLabel,
  type HistoryEntry,
  type Order,
  type QueueTicket,
} from '@roq/domain';
import { joinFacts, partyWords, stateOf } from '@/components/queue/ticketWords';
import { isolated } from '@/lib/isolated';

export interface HistoryLine {
  number: string;
  title: string;
  detail: string;
  at: string;
  cents: number | null;
  /** Why this line adds nothing to the day's total. */
  exception?: { label: string; tone: 'late' | 'quiet' };
}

export function historyLine(entry: HistoryEntry): HistoryLine {
  return entry.kind === 'order' ? orderLine(entry) : ticketLine(entry);
}

function orderLine(order: Order): HistoryLine {
  const lost = order.state === 'cancelled' ? 'Cancelled' : order.writeOffReason && 'Written off';
  const dishes = order.lines.map(({ qty, name }) => (qty > 1 ? `${qty}× ` : '') + isolated(name));
  return {
    number: `#${order.number}`,
    title: orderHeading(order),
    detail: order.cancelReason ?? order.writeOffReason ?? dishes.join(', '),
    at: order.archivedAt ?? order.createdAt,
    cents: order.totalCents,
    exception: lost ? { label: lost, tone: 'late' } : undefined,
  };
}

function ticketLine(ticket: QueueTicket): HistoryLine {
  const skipped = ticket.state === 'skipped' && stateOf(ticket).label;
  const label = skipped || (ticket.spendCents === null && 'No spend');
  return {
    number: `No. ${ticket.number}`,
    title: joinFacts('Queue', ticket.table && tableLabel(ticket.table)),
    detail: partyWords(ticket),
    at: ticket.closedAt ?? ticket.takenAt,
    cents: ticket.spendCents,
    exception: label ? { label, tone: 'quiet' } : undefined,
  };
}
