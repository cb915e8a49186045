// The schemas against the database, and what the one write path promises.
import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR, RECORD_SCHEMAS, storeSchema } from '@roq/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { GroupCommit } from '../src/db/group-commit';
import { RECORD_TABLES } from '../src/db/schema';
import type { StoreWriter } from '../src/db/store-writer';
import { serializerFor } from '../src/http/serializer';
import { orderIntake } from '../src/intake/place';
import { readSettings } from '../src/settings';
import { asLogin } from '../src/storage/login';
import { openEngine } from '../src/storage/open';
import { query } from './support/raw';
import { line, openShop } from './support/shop';
import { testEnv } from './support/storage';
import { useWorld } from './support/suite';

let env: Record<string, string>;
beforeAll(async () => {
  const database = await testEnv();
  const engine = await openEngine(readSettings((env = database.env)));
  await asLogin(engine, (client) =>
    client.query(`ALTER TABLE holidays ADD secret text NOT NULL DEFAULT 'usual'`),
  ).finally(() => engine.close());
  return database.cleanUp;
});
const world = useWorld(() => ({ env }));

const write = <Result>(id: string, work: (writer: StoreWriter) => Result) =>
  world.server.services.database.writeStore(id, work);

function columnTypesFor(field: any): string[] {
  if (field.anyOf) return field.anyOf.flatMap(columnTypesFor);
  if (Array.isArray(field.type))
    return field.type.flatMap((type) => columnTypesFor({ ...field, type }));
  if (field.type === 'null') return [];
  const types = {
    uuid: ['uuid'],
    date: ['date'],
    'date-time': ['timestamptz'],
    string: ['text'],
    boolean: ['bool'],
    number: ['numeric', 'float8'],
    // A field with a limit of its own must have room for it.
    integer:
      field.maximum >= 2 ** 31 && field.maximum < Number.MAX_SAFE_INTEGER
        ? ['int8']
        : ['int4', 'int8'],
  };
  return types[field.format] ?? types[field.type] ?? ['json', 'jsonb'];
}

test.each([
  ['stores', storeSchema],
  ...Object.entries(RECORD_TABLES).map(([type, table]) => [table, RECORD_SCHEMAS[type]]),
])('%s has a fitting column for each field, and needs no other', async (table, schema) => {
  const columns = await query(
    world,
    `SELECT column_name AS name, udt_name AS type, is_nullable = 'YES' AS nullable,
       column_default IS NOT NULL OR is_generated = 'ALWAYS' AS filled
     FROM information_schema.columns WHERE table_name = '${table}'`,
  );
  for (const [name, field] of Object.entries<z.ZodType>(schema.shape)) {
    const column = columns.find((each) => each.name === name);
    expect.soft(columnTypesFor(z.toJSONSchema(field)), name).toContain(column?.type);
    expect.soft(column?.nullable, `${name} allows null`).toBe(field.safeParse(null).success);
  }
  const unfilled = columns.filter(
    ({ name, nullable, filled }) => !(name in schema.shape) && !nullable && !filled,
  );
  expect(unfilled).toEqual([]);
});

describe('an insert', () => {
  const holiday = { startDate: '2027-05-01', endDate: '2027-05-01', note: '' };

  test('fails on a field that has no column, and on a missing one', async () => {
    const { id, api } = await openShop(world);
    const insert = (fields: object) =>
      write(id, (writer) => writer.insert('holiday', fields as never));
    await expect(insert({ ...holiday, notes: 'May Day' })).rejects.toThrow('"notes"');
    await expect(insert({ ...holiday, note: undefined })).rejects.toThrow('"note"');
    expect((await api.holidays.list()).items).toEqual([]);
  });

  test('leaves a private column its default, and shows it to nobody', async () => {
    const { id, owner } = await openShop(world);
    const device = await owner.listen();
    const seen = await write(id, async (writer) => [
      writer.insert('holiday', holiday),
      writer.insert('holiday', { ...holiday, secret: 'given' } as never),
      writer.update('holiday', writer.insert('holiday', holiday), { secret: 'changed' } as never),
      await writer.all('holiday'),
    ]);
    await device.caughtUp();
    const stored = await query(
      world,
      `SELECT secret FROM holidays WHERE "storeId" = '${id}' ORDER BY id`,
    );
    expect(stored.map(({ secret }) => secret)).toEqual(['usual', 'given', 'changed']);
    expect(device.events.filter(({ type }) => type === 'holiday')).toHaveLength(4);
    expect(JSON.stringify([seen, device.events])).not.toContain('secret');
  });

  test('gets an id above all before it, though the clock goes back', async () => {
    const shop = await openShop(world);
    const ids: string[] = [];
    for (let turn = 0; turn < 5; turn++, world.clock.advance(-HOUR)) {
      await write(shop.id, (writer) =>
        [1, 2, 3].map(() => ids.push(writer.insert('holiday', holiday).id)),
      );
    }
    expect(ids).toEqual(ids.toSorted());
  });
});

test("an answer holds only its schema's fields, at any depth", () => {
  const tagged = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('a'), inner: z.object({ n: z.int() }).nullable() }),
    z.object({ kind: z.literal('b') }),
  ]);
  const secret = 1;
  const items = [
    { kind: 'a', inner: { n: 0, secret } },
    { kind: 'a', inner: null },
    { kind: 'b', inner: secret },
  ];
  expect(
    JSON.parse(serializerFor(z.object({ items: z.array(tagged) }))({ items, secret })),
  ).toEqual({
    items: [{ kind: 'a', inner: { n: 0 } }, { kind: 'a', inner: null }, { kind: 'b' }],
  });
});

describe('requests that arrive together', () => {
  test('share one commit, in which a refused order takes no number and no portion', async () => {
    const shop = await openShop(world);
    const dish = await shop.addDish('Bao', 500, { stock: 3 });
    const { database } = world.server.services;
    const commits = async () => (await database.readStore(shop.id)).store.revision;
    const [intake, before] = [orderIntake(database), await commits()];
    const outcomes = await Promise.all(
      [2, 2, 1].map((qty) =>
        intake
          .add(shop.id, {
            request: { channel: 'takeout', lines: [line(dish, qty)] },
            attempt: undefined,
          })
          .then(
            ({ number }) => number,
            ({ code }) => code,
          ),
      ),
    );
    expect(outcomes).toEqual(['1', 'item_unavailable', '2']);
    expect(await commits()).toBe(before + 1);
    expect((await shop.api.menuItems.get({ params: dish })).stock).toBe(0);
  });

  test('start a second group behind a slow one only when they are many, and never a third', async () => {
    const [sizes, gate] = [[] as number[], new EventTarget()];
    const groups = new GroupCommit<number, number>(async (_, requests) => {
      if (sizes.push(requests.length) < 3) await once(gate, 'open');
      return requests;
    });
    const answers = [];
    for (const count of [1, 2, 14, 30]) {
      answers.push(...Array.from({ length: count }, (_, no) => groups.add('a', no)));
      await nextTurn();
    }
    expect(sizes).toEqual([1, 16]);
    gate.dispatchEvent(new Event('open'));
    await Promise.all(answers);
    expect(sizes).toEqual([1, 16, 30]);
  });

  test('fail together, and hold up neither another store nor the next group', async () => {
    let fail: (error: Error) => void;
    const stuck = new Promise<string[]>((_, reject) => (fail = reject));
    const groups = new GroupCommit<string, string>(async (_, requests) =>
      requests.includes('doomed') ? stuck : requests,
    );
    const first = Promise.allSettled([groups.add('a', 'doomed'), groups.add('a', 'beside it')]);
    expect(await groups.add('b', 'elsewhere')).toBe('elsewhere');
    const next = groups.add('a', 'later');
    fail(new Error('No disk'));
    expect((await first).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
    expect(await next).toBe('later');
  });
});
