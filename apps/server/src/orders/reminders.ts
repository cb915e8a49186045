// Keeps after the orders that nobody has accepted. All its state is in the database.
import { countOf, isoOf, MINUTE } from '@roq/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { StoreRow } from '../db/schema';
import { asColumns } from '../db/sql';
import type { StoreWriter } from '../db/store-writer';
import { mailTo, pushToStaff } from '../outbox/enqueue';
import type { Services } from '../services';
import { membersOf } from '../staff/members';
import { alertStaff } from './pushes';

const MOST_ROUNDS = 10;
const MAIL_AFTER_MINUTES = 5;
const NUMBERS_NAMED = 20;

// A literal, so that the planner can use the index of new orders.
const isNew = sql<SqlBool>`orders.state = 'new'`;

/** An order from the future was placed before the clock was set back. */
function hasWaited(minutes: number, now: number): RawBuilder<SqlBool> {
  const [since, ahead] = [isoOf(now - minutes * MINUTE), isoOf(now + MINUTE)];
  return sql<SqlBool>`${isNew} AND (orders."createdAt" <= ${since} OR orders."createdAt" > ${ahead})`;
}

/** The number of the round that is due, or 0. */
function roundDue(last: StoreRow['lastReminder'], newestId: string, now: number): number {
  if (last && Math.abs(now - Date.parse(last.at)) < MINUTE) return 0;
  // The newest only gets older when one is answered, and that earns the others no more rounds.
  const round = last && newestId <= last.newestId ? last.rounds + 1 : 1;
  return round <= MOST_ROUNDS ? round : 0;
}

function waitingFor(
  writer: StoreWriter,
  minutes: number,
): Promise<{ id: string; number: string }[]> {
  return writer
    .from('order')
    .select(['id', 'number'])
    .where(hasWaited(minutes, writer.now))
    .execute()
    .then((orders) => orders.sort((a, b) => (a.id < b.id ? -1 : 1)));
}

function numbersOf(orders: { number: string }[]): string {
  const named = orders.slice(0, NUMBERS_NAMED).map(({ number }) => `#${number}`);
  return `${named.join(', ')}${orders.length > named.length ? ' and more' : ''}`;
}

function saveOnStore({ transaction, db, store }: StoreWriter, changes: Partial<StoreRow>): void {
  transaction.write(db.updateTable('stores').set(asColumns(changes)).where('id', '=', store.id));
}

/** One push a device, however many orders wait. */
async function remindStaff(writer: StoreWriter): Promise<void> {
  const orders = await waitingFor(writer, 1);
  const [oldest, newest] = [orders[0], orders.at(-1)];
  const rounds = newest && roundDue(writer.store.lastReminder, newest.id, writer.now);
  if (!oldest || !rounds) return;
  saveOnStore(writer, { lastReminder: { at: writer.at, newestId: newest.id, rounds } });
  if (orders.length === 1)
    return alertStaff(writer, 'order_reminder', await writer.find('order', oldest.id));
  pushToStaff(writer, {
    title: `${orders.length} orders are still waiting`,
    body: numbersOf(orders),
    data: { kind: 'order_reminder', orderId: oldest.id },
  });
}

async function mailOwners({ publicUrl }: Services, writer: StoreWriter): Promise<void> {
  const { store } = writer;
  const orders = store.ownerWasMailed ? [] : await waitingFor(writer, MAIL_AFTER_MINUTES);
  if (orders.length === 0) return;

  const subject = `${countOf(orders.length, 'order is', 'orders are')} waiting at ${store.name}`;
  const text = `Nobody has accepted ${numbersOf(orders)} in ${MAIL_AFTER_MINUTES} minutes.\nCheck that a device is on, online and signed in: ${publicUrl()}/app/orders`;
  for (const { email, role } of await membersOf(writer)) {
    if (role === 'owner') mailTo(writer, email, subject, text);
  }
  saveOnStore(writer, { ownerWasMailed: true });
}

export async function remindOfNewOrders(services: Services): Promise<void> {
  const { database, clock } = services;
  const now = clock.now();
  const waiting = database.everyStore
    .selectFrom('orders')
    .select([
      'storeId',
      sql<string>`max(id::text COLLATE "C")`.as('newestId'),
      sql<boolean>`bool_or(${hasWaited(MAIL_AFTER_MINUTES, now)})`.as('overdue'),
    ])
    .where(hasWaited(1, now))
    .groupBy('storeId');
  const stores = await database.everyStore
    .selectFrom(waiting.as('waiting'))
    .innerJoin('stores', 'stores.id', 'waiting.storeId')
    .select(['storeId', 'newestId', 'overdue', 'lastReminder', 'ownerWasMailed'])
    .execute();
  const due = stores.filter(
    (store) =>
      roundDue(store.lastReminder, store.newestId, now) > 0 ||
      (store.overdue && !store.ownerWasMailed),
  );
  await database.writeEach(due, async (writer) => {
    await remindStaff(writer);
    await mailOwners(services, writer);
  });
}

/** A run of unanswered orders ends when none is new. The next run earns another mail. */
export function noteAnswered({ transaction, db, store }: StoreWriter): void {
  if (!store.ownerWasMailed) return;
  const stillNew = db
    .selectFrom('orders')
    .select('id')
    .where('storeId', '=', store.id)
    .where(isNew);
  transaction.write(
    db
      .updateTable('stores')
      .set((eb) => ({ ownerWasMailed: eb.exists(stillNew).$castTo<boolean>() }))
      .where('id', '=', store.id),
  );
}
