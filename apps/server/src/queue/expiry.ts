// Tickets left over from an earlier service day lose their place, with no push.
import { isoOf, serviceDateAt, TICKET_LASTS } from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import type { Services } from '../services';
import { zoneNamed } from '../zones';
import { skip } from './steps';

export async function expireLeftOvers(writer: StoreWriter): Promise<void> {
  const leftOver = await writer
    .select('ticket')
    .where('closedAt', 'is', null)
    .where('serviceDate', '<', writer.serviceDate)
    .where('takenAt', '<', isoOf(writer.now - TICKET_LASTS))
    .execute();
  for (const ticket of leftOver) await skip(writer, ticket, 'expired');
}

export async function expireOldTickets({ database, clock }: Services): Promise<void> {
  const now = clock.now();
  const stores = await database.everyStore
    .selectFrom('queue_tickets')
    .innerJoin('stores', 'stores.id', 'queue_tickets.storeId')
    .select((eb) => [
      'stores.id as storeId',
      'timeZone',
      'hours',
      eb.fn.min('serviceDate').as('oldest'),
    ])
    .where('closedAt', 'is', null)
    .where('takenAt', '<', isoOf(now - TICKET_LASTS))
    .groupBy('stores.id')
    .execute();
  const overdue = stores.filter(
    ({ timeZone, hours, oldest }) =>
      oldest < serviceDateAt({ hours, zone: zoneNamed(timeZone) }, now),
  );
  await database.writeEach(overdue, expireLeftOvers);
}
