// Makes a database large by copying the rows that it has, whatever tables there are.
import type pg from 'pg';
import { listTables, quote } from '../../src/backup/catalog';

/** A store has a limited number of these. Any other table is taken to grow. */
const BOUNDED =
  /^(stores|members|holidays|categories|option_groups|menu_items|dining_tables|displays|display_tokens|announcements|media)$/;
/** Old rows of these are pruned, so their copies stay recent. */
const SHORT_LIVED =
  /^(sessions|customers|sign_in_codes|passkey_challenges|idempotency_keys|outbox|deleted_dishes|request_origins|invites)$/;
const UNIQUE_TEXT = /Hash$|^(email|address|credentialId)$/;

/** Each copy is a day older than the last, and its rows refer to each other. */
export async function copyIntoPast(client: pg.ClientBase, copies: number) {
  await client.query('SET session_replication_role = replica');
  for (const { name, columns } of await listTables(client)) {
    if (BOUNDED.test(name)) continue;
    const values = Object.entries(columns).map(([column, type]) => {
      const value = `model.${quote(column)}`;
      if (type === 'uuid' && !/^(store|table)Id$/.test(column))
        return `md5(${value}::text || back)::uuid`;
      if (UNIQUE_TEXT.test(column)) return `${value} || back`;
      const ages = /^(date|timestamp)/.test(type) && !SHORT_LIVED.test(name);
      return ages ? `${value} - back * interval '1 day'` : value;
    });
    await client.query(`
      INSERT INTO ${name} (${Object.keys(columns).map(quote)})
      SELECT ${values} FROM generate_series(${copies}, 1, -1) back, ${name} model`);
  }
  await client.query('VACUUM ANALYZE');
}
