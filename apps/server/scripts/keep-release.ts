// Saves a small shop in this release's format, for the tests of every later release to open.
import { rmSync } from 'node:fs';
import { backUp } from '../src/backup/back-up';
import { version } from '../src/paths';
import { readSettings } from '../src/settings';
import { furnish } from '../test/support/furnish';
import { embeddedEnv } from '../test/support/storage';
import { startWorld } from '../test/support/world';

const { env, cleanUp } = await embeddedEnv();
const world = await startWorld({ env });
const shop = await furnish(world);

const keeper = await world.signIn('keeper@example.com');
const invite = await shop.api.invites.create({ body: { email: keeper.email } });
await keeper.api.invites.accept({ body: { inviteId: invite.id } });
await shop.addDish('牛肉麵🍜', 1400, { photoUrl: shop.photo.url });
await shop
  .advance(await shop.order(), 'ready')
  .then(({ id }) => shop.api.orders.checkout({ params: { id }, body: { expectedState: 'ready' } }));
await shop.api.tickets.setSpend({
  params: { id: (await shop.servedParty()).id },
  body: { spendCents: 4200, expectedSpendCents: null },
});
await world.close();

const file = `test/durability/releases/${version}.jsonl.gz`;
rmSync(file, { force: true });
const { rows } = await backUp(readSettings(env), file);
await cleanUp();
console.log(`Saved ${rows} records to ${file}`);
