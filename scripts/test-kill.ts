import { withTestDatabase } from './database';
import { main, run } from './run.js';

const { KILL_ROUNDS = '100' } = process.env;

await main(() =>
  withTestDatabase((env) =>
    run(
      `Killing a loaded server ${KILL_ROUNDS} times`,
      'pnpm -F @roq/server test durability/kill',
      { ...env, KILL_ROUNDS },
    ),
  ),
);
