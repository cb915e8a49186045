import { hide, watchNotifications } from './support/background';
import { card, listenTo, segment, tapSocket } from './support/board';
import { button, words } from './support/forms';
import { expect, line, test } from './support/test';

const dineIn = { channel: 'dine_in', table: '7' } as const;

test('acceptance 4: a dine-in order appears as new, and the device receives a push', async ({
  page,
  shop,
  openConsole,
}) => {
  const ear = await listenTo(page);
  const socket = await tapSocket(page);
  await openConsole('/orders');
  await expect(words(page, 'No dine-in orders')).toBeVisible();
  const order = await shop.order(dineIn);

  await expect(card(page, order)).toContainText(/Table 7.*Beef noodle soup.*New.*\$12\.50/);
  await expect(segment(page, 'Dine-in')).toHaveAccessibleName('Dine-in 1, 1 new');
  await expect(page).toHaveTitle(/^\(1\) /);
  await expect.poll(ear.alarms).toBe(1);
  await expect
    .poll(() => socket.received.find(({ type }) => type === 'push')?.data.data)
    .toMatchObject({ kind: 'new_order', orderId: order.id });
  expect((await shop.api.auth.me()).member.pushToken).toMatch(/^local:/);

  // By socket, by push and now by list: still one card and one alarm.
  const listed = page.waitForResponse((response) => response.url().endsWith('/orders'));
  socket.promptRefetch();
  await listed;
  await expect(page.getByTestId(/^order-\d/)).toHaveCount(1);
  expect([await ear.alarms(), await ear.singleSounds()]).toEqual([1, 0]);
});

test('orders from before the app opened ring on any tab, until the last is accepted anywhere', async ({
  page,
  shop,
  openConsole,
  openOtherConsole,
}) => {
  const [a, b] = [await shop.order(), await shop.order(dineIn)];
  const ear = await listenTo(page);
  await openConsole('/menu');
  const other = await openOtherConsole('/orders');
  await expect.poll(ear.alarms).toBe(1);
  await expect(other.getByTestId('alarm')).toContainText('2 new orders');

  await button(page, /new order.*View/).click();
  await button(card(page, a), 'Accept').click();
  await expect(page.getByTestId('alarm')).toContainText('1 new order');
  expect(await ear.alarms()).toBe(1);

  await button(page, 'Quiet for a minute').click();
  await expect.poll(ear.alarms).toBe(0);
  const c = await shop.order();
  await expect.poll(ear.alarms).toBe(1);
  await shop.advance(c, 'accepted');

  await button(card(other, b), 'Accept').click();
  await expect.poll(ear.alarms).toBe(0);
  await expect(page.getByTestId('alarm')).toBeHidden();
  await expect(other.getByTestId('alarm')).toBeHidden();
  await expect(page).not.toHaveTitle(/^\(/);

  await shop
    .addStaff()
    .then(({ api }) =>
      api.orders.create({ body: { channel: 'takeout', lines: [line(shop.dishes.tea)] } }),
    );
  await expect.poll(ear.singleSounds).toBe(1);
  expect(await ear.alarms()).toBe(0);
});

test('a hidden page rings, and shows a notification that leaves with the order', async ({
  page,
  shop,
  openConsole,
}) => {
  const ear = await listenTo(page);
  const notifications = await watchNotifications(page);
  await openConsole('/menu');
  await hide(page);

  const order = await shop.order();
  await expect.poll(ear.alarms).toBe(1);
  await expect.poll(notifications).toEqual(['1 new order']);
  await shop.advance(order, 'accepted');
  await expect.poll(ear.alarms).toBe(0);
  await expect.poll(notifications).toEqual([]);
});

test('a dead line is noticed; once it is back, an arrival rings and a cancellation is told', async ({
  page,
  shop,
  openConsole,
}) => {
  const gone = await shop.advance(await shop.order(), 'preparing');
  const ear = await listenTo(page);
  const socket = await tapSocket(page);
  await page.clock.install();
  await openConsole('/orders?channel=takeout');
  await expect(card(page, gone)).toBeVisible();

  socket.dead = true;
  await page.route('**/*', (route) => route.abort());
  await page.clock.runFor(15_000);
  await expect(words(page, 'Offline – changes paused')).toBeVisible();
  await expect(button(card(page, gone), 'Ready')).toBeDisabled();
  await shop.api.orders.transition({
    params: { id: gone.id },
    body: { expectedState: 'preparing', next: 'cancelled', reason: 'Customer asked' },
  });
  const arrived = await shop.order();

  socket.dead = false;
  await page.unrouteAll();
  await page.clock.fastForward(30_000);
  await expect(card(page, arrived)).toBeVisible();
  await expect.poll(ear.alarms).toBe(1);
  await expect(card(page, gone)).toBeHidden();
  const notice = page.getByTestId('cancellations');
  await expect(notice).toContainText(/#1 cancelled\. Stop cooking it\..*Customer asked/);
  await button(notice, 'Got it').click();
  await expect(notice).toBeHidden();
});

test('a slow list undoes no event, and every page of it is read', async ({
  page,
  shop,
  openConsole,
}) => {
  const [moved, closed] = [await shop.order(dineIn), await shop.order(dineIn)];
  await shop.advance(closed, 'ready');
  const socket = await tapSocket(page);
  await openConsole('/orders');
  await expect(card(page, closed)).toBeVisible();

  const isList = (url: URL) => url.pathname === '/orders';
  const listed = page.waitForResponse((response) => response.headers()['x-outdated'] === 'yes');
  let arrived;
  await page.route(
    isList,
    async (route) => {
      const response = await route.fetch();
      await shop.advance(moved, 'preparing');
      await shop.advance(closed, 'archived');
      arrived = await shop.order(dineIn);
      await expect(card(page, arrived)).toBeVisible();
      await route.fulfill({ response, headers: { ...response.headers(), 'x-outdated': 'yes' } });
    },
    { times: 1 },
  );
  socket.promptRefetch();
  await (await listed).finished();
  await expect(button(card(page, moved), 'Ready')).toBeEnabled();
  await expect(card(page, arrived)).toBeVisible();
  await expect(card(page, closed)).toBeHidden();

  socket.dead = true;
  const regular = await shop.customer();
  let takeouts = 0;
  while ((await shop.api.orders.list()).nextCursor === null) {
    await Promise.all(Array.from({ length: 50 }, () => shop.order({}, regular)));
    takeouts += 50;
  }
  socket.dead = false;
  socket.promptRefetch();
  await expect(segment(page, 'Takeout')).toHaveAccessibleName(new RegExp(`^Takeout ${takeouts},`));
});

test('a browser that has not been asked warns on the board, and asks at a tap', async ({
  page,
  openConsole,
}) => {
  await page.addInitScript(() => {
    const Notification = {
      permission: 'default',
      requestPermission: async () => (Notification.permission = 'granted'),
    };
    Object.assign(window, { Notification });
  });
  await openConsole('/orders');
  await expect(words(page, 'The store may miss orders.')).toBeVisible();
  await button(page, 'Turn on').click();
  await expect(words(page, 'The store may miss orders.')).toBeHidden();
});

test('the page says when it is muted or denied, and a test alert comes back from the server', async ({
  page,
  shop,
  openConsole,
}) => {
  // Playwright's own calls count as taps, so the browser's refusals are played here.
  await page.addInitScript(() => {
    Object.defineProperty(Notification, 'permission', { value: 'denied' });
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        void this.suspend();
      }
    };
  });
  const ear = await listenTo(page);
  await openConsole('/alerts');
  await expect(page.getByTestId('check-sound')).toContainText(/Off$/);
  await expect(page.getByTestId('check-notifications')).toContainText(/Denied$/);
  await expect(button(page, 'Sound is off. Tap to turn it on.')).toBeVisible();
  // Any tap will do, and one on the strip could be ignored as too early and then made again.
  await words(page, 'Volume').click();
  await expect(page.getByTestId('check-sound')).toContainText(/On$/);

  await button(page, 'Send a test alert').click();
  await expect(words(page, 'It came straight from the server.')).toBeVisible();
  await expect(page.getByTestId('check-when-locked')).toContainText(/browser.*Not woken$/);
  await expect.poll(ear.singleSounds).toBe(1);

  await shop.order();
  await button(page, /new order.*View/).click();
  await expect(words(page.getByRole('status'), 'The store may miss orders.')).toBeVisible();
});
