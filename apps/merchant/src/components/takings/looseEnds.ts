// What keeps a day from being closed. Each thing is listed once, at the step that settles it.
import {
  billHeading,
  billIdsOf,
  countOf,
  isInLine,
  tableLabel,
  type Bill,
  type Order,
  type QueueTicket,
  type Sitting,
} from '@roq/domain';

export interface OpenRecords {
  bills: Bill[];
  orders: Order[];
  sittings: Sitting[];
  tickets: QueueTicket[];
  missingSpend: QueueTicket[];
}

export interface LooseEnd {
  kind: 'bill' | 'order' | 'table' | 'spend' | 'line';
  id: string;
  title: string;
  /** What is owed, or else what is missing. */
  state: number | string;
  since: string;
}

/** Earlier days' count too. An order for a later day does not. */
export function looseEnds(open: OpenRecords, lastDay: string): LooseEnd[] {
  const due = <Each extends { serviceDate: string }>(records: Each[]): Each[] =>
    records.filter(({ serviceDate }) => serviceDate <= lastDay);
  const unanswered = due(open.orders).filter(({ state }) => state === 'new');
  const awaitingAnswer = new Set(
    unanswered.flatMap((order) => (order.sittingId ? [] : billIdsOf(order))),
  );
  const bills = due(open.bills).filter(({ id }) => !awaitingAnswer.has(id));
  const orders = [
    ...unanswered,
    ...due(open.orders).filter(({ paid, state }) => paid && state !== 'new'),
  ];
  const busy = new Set([...open.bills, ...open.orders].map(({ sittingId }) => sittingId));
  const inLine = due(open.tickets).filter(isInLine);

  return [
    ...bills.map(({ id, heading, totalCents, openedAt }): LooseEnd => {
      return { kind: 'bill', id, title: heading, state: totalCents, since: openedAt };
    }),
    ...orders.map((order): LooseEnd => {
      const state = order.state === 'new' ? 'Not accepted' : 'Paid, not handed over';
      return {
        kind: 'order',
        id: order.id,
        title: billHeading(order),
        state,
        since: order.createdAt,
      };
    }),
    ...due(open.sittings)
      .filter(({ id }) => !busy.has(id))
      .map(({ id, table, seatedAt }): LooseEnd => {
        return {
          kind: 'table',
          id,
          title: tableLabel(table),
          state: 'Owes nothing',
          since: seatedAt,
        };
      }),
    ...due(open.missingSpend).map(({ id, number, takenAt }): LooseEnd => {
      return {
        kind: 'spend',
        id,
        title: `Queue no. ${number}`,
        state: 'No spend',
        since: takenAt,
      };
    }),
    ...inLine.slice(0, 1).map(({ takenAt }): LooseEnd => {
      const state = `${countOf(inLine.length, 'party', 'parties')} in line`;
      return { kind: 'line', id: 'line', title: 'The queue', state, since: takenAt };
    }),
  ];
}
