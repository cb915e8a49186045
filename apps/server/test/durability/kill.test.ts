// KILL_ROUNDS sets how often the server is killed, and KILL_SEED when. `npm run test:kill` does 100.
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished, vi } from 'vitest';
import { readSettings } from '../../src/settings';
import { asLogin } from '../../src/storage/login';
import { openEngine } from '../../src/storage/open';
import { freePort } from '../support/cluster';
import { startRelay } from '../support/receivers';
import { shopOn, test } from './fixture';
import { recorded, visit, whole, type Visit } from './shop';

const rounds = Number(process.env.KILL_ROUNDS ?? 3);
const seed = Number(process.env.KILL_SEED ?? 1);
const CUSTOMERS_AT_ONCE = 8;
const OWED = ["It's your turn", 'Order received', 'Ready for pickup'];

/** Pushes that a killed server had claimed wait out its lease, so the last server runs ahead. */
const TWO_MINUTES_ON = {
  NODE_OPTIONS: '--import=data:text/javascript,const{now}=Date;Date.now=()=>now()+120000',
};

test(
  `nothing acknowledged is lost or doubled in ${rounds} kills under load`,
  { timeout: 120_000 + rounds * 20_000 },
  async ({ run, database }) => {
    const relay = await startRelay();
    onTestFinished(relay.close);
    const env = { PORT: `${await freePort()}`, ...relay.env };
    let server = run(['--no-restart'], env);
    const shop = await shopOn(server);

    const visits: Visit[] = [];
    let open = true;
    let spend = 0;
    const load = Promise.all(
      Array.from({ length: CUSTOMERS_AT_ONCE }, async () => {
        while (open) visits.push(await visit(shop, ++spend));
      }),
    );

    const delays = fc.noBias(fc.integer({ min: 0, max: 800 }));
    for (const [round, delay] of fc.sample(delays, { seed, numRuns: rounds }).entries()) {
      // Every fifth kill lands while the server is still recovering from the one before.
      // The others wait for a whole visit more, so that each has fresh acknowledgements to lose.
      const served = visits.length;
      while (round % 5 !== 4 && visits.length === served) await Promise.race([sleep(20), load]);
      await Promise.race([sleep(delay), load]);
      await server.stop('SIGKILL');
      server = run(['--no-restart'], env);
    }
    await server.url();
    open = false;
    await load;

    for (const each of visits) expect(await recorded(shop.api, each)).toEqual(whole(each));

    await server.stop();
    server = run(['--no-restart'], { ...env, ...TWO_MINUTES_ON });
    const owed = visits.flatMap(({ pushToken }) => OWED.map((title) => `${pushToken} ${title}`));
    await vi.waitFor(
      () => {
        const received = new Set(relay.delivered.map(({ token, title }) => `${token} ${title}`));
        expect(owed.filter((push) => !received.has(push))).toEqual([]);
      },
      { timeout: 60_000, interval: 200 },
    );

    await server.stop();
    const engine = await openEngine(readSettings(database.env));
    const { rows } = await asLogin(engine, (client) =>
      client.query(`
        SELECT count(*)::int AS rows, count(DISTINCT (date, number))::int AS numbers FROM orders
        UNION ALL SELECT count(*)::int, count(DISTINCT (date, number))::int FROM queue_tickets`),
    ).finally(() => engine.close());
    const each = { rows: visits.length, numbers: visits.length };
    expect(rows).toEqual([each, each]);
    console.info(`${visits.length} orders, tickets and spends survived ${rounds} kills.`);
  },
);
