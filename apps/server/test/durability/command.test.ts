import { once } from 'node:events';
import { request } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { describe, expect, vi } from 'vitest';
import { version } from '../../src/paths';
import { onPostgres, shopOn, test } from './fixture';
import { cart, recorded, visit, whole } from './shop';

/** Makes the supervisor's child print its process id. */
const SHOW_PID = {
  NODE_OPTIONS: `--import=data:text/javascript,if(process.send)console.log('pid:'+process.pid)`,
};

function oneLine(text: string) {
  return { code: 1, output: expect.stringMatching(new RegExp(`^roq: .*${text}.*\n$`)) };
}

test('SIGTERM lets a request in flight finish', async ({ run }) => {
  const server = run();
  const shop = await shopOn(server);
  const order = request(`${shop.url}/orders`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${shop.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(order, 'continue');

  void server.stop('SIGTERM');
  await vi.waitFor(() => expect(shop.api.system.health()).rejects.toThrow(), 20_000);
  const [response] = await once(order.end(JSON.stringify(cart(shop))), 'response');

  expect(await json(response)).toMatchObject({ totalCents: 2500 });
  expect((await server.ended).code).toBe(0);
});

describe.skipIf(onPostgres)('roq', () => {
  test('explains itself', async ({ run }) => {
    expect(await run(['--version']).ended).toEqual({ code: 0, output: `${version}\n` });
    expect((await run(['--help']).ended).output).toContain('roq restore FILE');
    expect(await run(['bakup']).ended).toEqual(oneLine('no command "bakup"'));
  });

  test('refuses a bad setting, a busy port and an absent database in one line', async ({ run }) => {
    const other = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(other, 'listening');
    const { port } = other.address() as AddressInfo;
    const DATABASE_URL = `postgres://shop:hunter2@127.0.0.1:${port}/shop`;

    expect(await run([], { PORT: 'eighty' }).ended).toEqual(oneLine('PORT must be'));
    expect(await run([], { PORT: `${port}` }).ended).toEqual(oneLine(`Port ${port} is in use`));
    const refusal = await run([], { DATABASE_URL }).ended;
    expect(refusal).toEqual(oneLine('Cannot connect to the database'));
    expect(refusal.output).not.toContain('hunter2');
    other.close();
  });

  test('keeps its folder to itself, returns from a crash, and leaves no orphan', async ({
    run,
    database,
  }) => {
    const server = run([], SHOW_PID);
    const shop = await shopOn(server);
    expect(server.output()).toContain(database.env.DATA_DIR);
    expect(await run().ended).toEqual(oneLine('Another server is using the data folder'));

    const before = await visit(shop, 100);
    process.kill(Number(await server.printed(/pid:(\d+)/)), 'SIGKILL');
    await server.printed(/Starting it again/);
    await visit(shop, 200);
    expect(await recorded(shop.api, before)).toEqual(whole(before));

    // This waits for the output to close, which the server holds open for as long as it lives.
    await server.stop('SIGKILL');
    await expect(shop.api.system.health()).rejects.toMatchObject({ code: 'unreachable' });
  });
});
