import {
  CHANNEL_LABELS,
  countOf,
  formatMoney,
  localTime,
  tableLabel,
  type Unanswered,
} from '@roq/domain';
import { sql } from 'kysely';
import type { StoreReader } from '../db/store-reader';
import { fromOrigin, isUnanswered } from '../unanswered/records';

const MOST_LISTED = 500;

function joined(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Without the orders' lines, so that it loads however large they are. */
export async function listUnanswered(reader: StoreReader): Promise<Unanswered[]> {
  // The hash is cut, so that it tells addresses apart and gives none away.
  const network = sql<string | null>`left(md5("storeId" || ${fromOrigin('network')}), 4)`.as(
    'network',
  );
  const [orders, tickets, bookings] = await Promise.all([
    reader
      .from('order')
      .select([
        'id',
        'number',
        'channel',
        'table',
        'customerName',
        'totalCents',
        'createdAt',
        network,
      ])
      .where(isUnanswered(reader, 'order'))
      .orderBy('id')
      .limit(MOST_LISTED)
      .execute(),
    reader
      .from('ticket')
      .select(['id', 'number', 'name', 'partySize', 'takenAt', network])
      .where(isUnanswered(reader, 'ticket'))
      .orderBy('id')
      .limit(MOST_LISTED)
      .execute(),
    reader
      .from('reservation')
      .select(['id', 'name', 'partySize', 'at', network])
      .where(isUnanswered(reader, 'reservation'))
      .orderBy('at')
      .limit(MOST_LISTED)
      .execute(),
  ]);
  const time = (at: string, format = 'HH:mm'): string => localTime(at, reader.zone).format(format);
  return [
    ...orders.map(({ id, network, table, ...order }): Unanswered => ({
      type: 'order',
      id,
      network,
      title: joined(`Order ${order.number}`, order.customerName),
      detail: joined(
        table ? tableLabel(table) : CHANNEL_LABELS[order.channel],
        formatMoney(order.totalCents, reader.store.currency),
        time(order.createdAt),
      ),
    })),
    ...tickets.map(({ id, network, ...ticket }): Unanswered => ({
      type: 'ticket',
      id,
      network,
      title: joined(`Queue number ${ticket.number}`, ticket.name),
      detail: joined(countOf(ticket.partySize, 'guest'), time(ticket.takenAt)),
    })),
    ...bookings.map(({ id, network, ...booking }): Unanswered => ({
      type: 'reservation',
      id,
      network,
      title: joined('Reservation', booking.name),
      detail: joined(countOf(booking.partySize, 'guest'), time(booking.at, 'ddd D MMM, HH:mm')),
    })),
  ];
}
