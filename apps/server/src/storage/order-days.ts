// Gives migration 0005 the day of each order. It is worked out here because a database may not know
// a store's zone, or may have other rules for it.
import { serviceDateAt, type WeekdayHours } from '@roq/domain';
import type pg from 'pg';
import { zoneNamed } from '../zones';

const ORDERS_PER_READ = 5_000;

interface DatedOrder {
  id: string;
  createdAt: number;
  archivedAt: number | null;
}

export async function listOrderDays(client: pg.ClientBase): Promise<void> {
  await client.query('CREATE TEMPORARY TABLE order_days (id uuid, day date)');
  const stores = await client.query<{ id: string; timeZone: string; hours: string }>(
    'SELECT id, "timeZone", hours::text FROM stores',
  );
  for (const { id, timeZone, hours } of stores.rows) {
    const calendar = { hours: JSON.parse(hours) as WeekdayHours[], zone: zoneNamed(timeZone) };
    // History showed an order on the date of its archiving, by Node's own zone rules.
    const shownDate = new Intl.DateTimeFormat('sv', { timeZone });
    await client.query(`
      DECLARE dated CURSOR FOR SELECT id,
        (extract(epoch FROM "createdAt") * 1000)::float8 AS "createdAt",
        (extract(epoch FROM "archivedAt") * 1000)::float8 AS "archivedAt"
      FROM orders WHERE "storeId" = ${client.escapeLiteral(id)}`);
    for (;;) {
      const { rows } = await client.query<DatedOrder>(`FETCH ${ORDERS_PER_READ} FROM dated`);
      if (rows.length === 0) break;
      const days = rows.map(({ createdAt, archivedAt }) =>
        archivedAt === null ? serviceDateAt(calendar, createdAt) : shownDate.format(archivedAt),
      );
      await client.query('INSERT INTO order_days SELECT * FROM unnest($1::uuid[], $2::date[])', [
        rows.map((order) => order.id),
        days,
      ]);
    }
    await client.query('CLOSE dated');
  }
}
