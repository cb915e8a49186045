import { HOUR, MINUTE } from '@roq/domain';
import { expect, test } from 'vitest';
import { openShop } from './support/shop';
import { useWorld } from './support/suite';

const world = useWorld();

async function watchedShop() {
  const shop = await openShop(world);
  const device = await shop.owner.listen();
  /** Answers with the reminders that came meanwhile. */
  async function pass(minutes: number) {
    const heard = device.events.length;
    for (let half = 0; half < 2 * minutes; half++) {
      world.clock.advance(MINUTE / 2);
      await world.runJobs();
    }
    await device.caughtUp();
    return device.events
      .slice(heard)
      .flatMap(({ type, data }) =>
        type === 'push' && data.data.kind === 'order_reminder' ? data.title : [],
      );
  }
  const mails = () =>
    world.mails.filter(({ to }) => to === shop.owner.email).map(({ subject }) => subject);
  return { shop, pass, mails };
}

test('a device gets one reminder a minute, ten after the newest order, and the owner one mail a run', async () => {
  const { shop, pass, mails } = await watchedShop();
  const orders = [await shop.order()];
  expect(await pass(4.5)).toEqual(Array(4).fill('Order #1 is still waiting'));
  expect(mails()).toEqual([]);

  orders.push(await shop.order());
  expect(await pass(0.5)).toEqual(['Order #1 is still waiting']);
  orders.push(await shop.order(), await shop.order());
  expect(await pass(15)).toEqual(Array(10).fill('4 orders are still waiting'));
  expect(mails()).toEqual(['1 order is waiting at Juniper Noodle Bar']);

  for (const order of orders) await shop.advance(order, 'accepted');
  expect(await pass(1)).toEqual([]);
  await shop.order();
  expect(await pass(5)).toHaveLength(5);
  expect(mails()).toHaveLength(2);
});

test('an order from before the clock was set back is not forgotten', async () => {
  const { shop, pass } = await watchedShop();
  await shop.order();
  expect(await pass(1)).toHaveLength(1);
  world.clock.advance(-HOUR);
  expect(await pass(2)).toHaveLength(2);
});
