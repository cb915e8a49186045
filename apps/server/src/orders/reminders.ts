// Keeps after an order that nobody has accepted. All its state is in the database.
import { countOf, isoOf, MINUTE } from '@roq/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../db/schema';
import type { StoreWriter } from '../db/store-writer';
import { mailTo } from '../outbox/enqueue';
import type { Services } from '../services';
import { membersOf } from '../staff/members';
import { alertStaff } from './pushes';

const MOST_REMINDERS = 10;
const MAIL_AFTER_MINUTES = 5;
// Bounds the work that one run does under a store's lock.
const ORDERS_PER_RUN = 200;

// A literal, so that the planner can use the index of new orders.
const isNew = sql<SqlBool>`orders.state = 'new'`;

function dueForReminder(now: number): RawBuilder<SqlBool> {
  const aMinuteAgo = isoOf(now - MINUTE);
  return sql<SqlBool>`${isNew} AND orders."createdAt" <= ${aMinuteAgo} AND NOT EXISTS (
    SELECT FROM order_reminders WHERE "orderId" = orders.id
      AND (count >= ${MOST_REMINDERS} OR "lastAt" > ${aMinuteAgo}))`;
}

function overdue(now: number): RawBuilder<SqlBool> {
  return sql<SqlBool>`${isNew} AND orders."createdAt" <= ${isoOf(now - MAIL_AFTER_MINUTES * MINUTE)}`;
}

function storesToRemind(db: Db, now: number): Promise<{ storeId: string }[]> {
  const orders = db.selectFrom('orders').select('orders.storeId');
  return orders
    .where(dueForReminder(now))
    .union(
      orders
        .innerJoin('stores', 'stores.id', 'orders.storeId')
        .where(overdue(now))
        .where('ownerWasMailed', '=', false),
    )
    .execute();
}

async function remindStaff(writer: StoreWriter): Promise<void> {
  const orders = await writer
    .select('order')
    .where(dueForReminder(writer.now))
    .orderBy('createdAt')
    .limit(ORDERS_PER_RUN)
    .execute();
  for (const order of orders) {
    writer.transaction.write(
      writer.db
        .insertInto('order_reminders')
        .values({ orderId: order.id, storeId: order.storeId, count: 1, lastAt: writer.at })
        .onConflict((conflict) =>
          conflict
            .column('orderId')
            .doUpdateSet({ count: sql`order_reminders.count + 1`, lastAt: writer.at }),
        ),
    );
  }
  for (const order of orders) alertStaff(writer, 'order_reminder', order);
}

async function mailOwners({ publicUrl }: Services, writer: StoreWriter): Promise<void> {
  const { store } = writer;
  if (store.ownerWasMailed) return;
  const orders = await writer
    .from('order')
    .select('number')
    .where(overdue(writer.now))
    .orderBy('createdAt')
    .limit(ORDERS_PER_RUN)
    .execute();
  if (orders.length === 0) return;

  const subject = `${countOf(orders.length, 'order is', 'orders are')} waiting at ${store.name}`;
  const text = `Nobody has accepted ${orders.map(({ number }) => `#${number}`).join(', ')} in ${MAIL_AFTER_MINUTES} minutes.\nCheck that a device is on, online and signed in: ${publicUrl()}/app/orders`;
  for (const { email, role } of await membersOf(writer)) {
    if (role === 'owner') mailTo(writer, email, subject, text);
  }
  writer.transaction.write(
    writer.db.updateTable('stores').set({ ownerWasMailed: true }).where('id', '=', store.id),
  );
}

export async function remindOfNewOrders(services: Services): Promise<void> {
  const { database, clock } = services;
  for (const { storeId } of await storesToRemind(database.everyStore, clock.now())) {
    await database.writeStore(storeId, async (writer) => {
      await remindStaff(writer);
      await mailOwners(services, writer);
    });
  }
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
