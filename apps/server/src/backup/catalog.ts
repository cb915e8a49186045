// Backups learn the tables from the database, so a change of schema needs no change here.
import pg from 'pg';

export interface Table {
  name: string;
  /** The type of each stored column, by its name. */
  columns: Record<string, string>;
}

export const quote = pg.escapeIdentifier;

export async function listTables(client: pg.ClientBase): Promise<Table[]> {
  const { rows } = await client.query<Table>(`
    SELECT relname AS name,
           json_object_agg(attname, format_type(atttypid, atttypmod) ORDER BY attnum) AS columns
    FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> 'schema_migrations'
      AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    GROUP BY relname ORDER BY relname`);
  return rows;
}
