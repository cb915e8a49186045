import { DAY } from '@roq/domain';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Transaction } from '../src/db/transaction';
import { postgresEngine } from '../src/storage/postgres';

const url = process.env.TEST_DATABASE_URL;

test.runIf(url)('a long write is free of both time limits, which then hold again', async () => {
  const { connection, limits } = postgresEngine(url!);
  const client = new pg.Client({ ...connection, ...limits, pipeline: true });
  await client.connect();
  onTestFinished(() => client.end());
  const limit = async () =>
    (await client.query('SHOW statement_timeout')).rows[0].statement_timeout;
  const query = vi.spyOn(client, 'query');

  const transaction = new Transaction(client, []);
  await transaction.writeWithoutTimeout(transaction.db.selectNoFrom((eb) => eb.lit(1).as('one')));
  expect(query).toHaveBeenLastCalledWith(expect.objectContaining({ query_timeout: DAY }));
  expect(await limit()).toBe('0');
  await transaction.commit();
  expect(await limit()).toBe('15s');
});
