import type pg from 'pg';
import { listTables, quote, type Table } from './catalog';
import { damaged, type Line } from './format';

const BATCH_CHARACTERS = 1_000_000;

/** Lets rows arrive in any order and as they are. Answers with the SQL that ends this. */
async function suspendChecks(client: pg.ClientBase, tables: Table[]): Promise<string> {
  const { rows: keys } = await client.query<{ drop: string; add: string }>(`
    SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS drop,
           format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname,
                  pg_get_constraintdef(oid)) AS add
    FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace`);
  const triggers = (verb: string): string[] =>
    tables.map(({ name }) => `ALTER TABLE ${quote(name)} ${verb} TRIGGER USER`);

  await client.query([...keys.map((key) => key.drop), ...triggers('DISABLE')].join(';'));
  return [...keys.map((key) => key.add), ...triggers('ENABLE')].join(';');
}

function insertInto(table: Table, columns: string[]): string {
  const values = columns.map((column, index) => `(fields->>${index})::${table.columns[column]}`);
  return `INSERT INTO ${quote(table.name)} (${columns.map(quote)}) OVERRIDING SYSTEM VALUE
          SELECT ${values} FROM jsonb_array_elements($1) AS fields`;
}

/** Loads the lines after a backup's header into its schema. Answers with the number of rows. */
export async function loadRows(
  client: pg.ClientBase,
  lines: AsyncIterable<Line>,
  file: string,
): Promise<number> {
  const tables = await listTables(client);
  const resumeChecks = await suspendChecks(client, tables);
  let insert = '';
  let batch = '';
  let rows = 0;
  let expected: number | undefined;

  async function flush(): Promise<void> {
    if (batch) rows += (await client.query(insert, [`[${batch.slice(1)}]`])).rowCount ?? 0;
    batch = '';
  }

  for await (const line of lines) {
    if (Array.isArray(line)) {
      batch += `,${JSON.stringify(line)}`;
      if (batch.length > BATCH_CHARACTERS) await flush();
      continue;
    }
    await flush();
    if ('table' in line) {
      const table = tables.find(({ name }) => name === line.table);
      if (!table || !line.columns.every((column) => Object.hasOwn(table.columns, column))) {
        throw damaged(file);
      }
      insert = insertInto(table, line.columns);
    } else if ('sequence' in line) {
      await client.query('SELECT setval($1, $2)', [quote(line.sequence), line.value]);
    } else if ('rows' in line) {
      expected = line.rows;
    }
  }

  if (rows !== expected) throw damaged(file);
  await client.query(resumeChecks);
  return rows;
}
