import { HOUR, isoOf, MINUTE } from '@roq/domain';
import { card, segment, tapSocket } from './support/board';
import { button, field, words } from './support/forms';
import { expect, line, PHONE, TABLET, test } from './support/test';

const read = (shop, { id }) => shop.api.orders.get({ params: { id } });

test('acceptance 5: "Ready" on a takeout order tells the customer', async ({
  shop,
  openConsole,
}) => {
  const mina = await shop.customer('Mina');
  const order = await shop.advance(await shop.order({}, mina), 'preparing');
  const page = await openConsole('/orders?channel=takeout');
  await button(card(page, order), 'Ready').click();

  await expect(button(card(page, order), 'Check out')).toBeEnabled();
  await expect.poll(() => mina.pushTitles()).toContain('Ready for pickup');
  expect((await read(shop, order)).state).toBe('ready');
});

test('acceptance 6: "Delivered" moves an order to History', async ({ shop, openConsole }) => {
  const order = await shop.advance(await shop.order({ channel: 'delivery' }), 'out_for_delivery');
  const page = await openConsole('/orders');
  await segment(page, 'Delivery').click();
  await expect(card(page, order)).toContainText('12 Harbour Road');
  await button(card(page, order), 'Delivered').click();

  await expect(words(page, 'No delivery orders')).toBeVisible();
  expect(await read(shop, order)).toMatchObject({
    state: 'archived',
    archivedAt: expect.any(String),
  });
  await page.getByTestId('tab-more').click();
  await words(page, 'History').click();
  await words(page, `#${order.number}`).click();
  await page
    .getByRole('link', { name: new RegExp(`#${order.number}|Order`) })
    .last()
    .click();
  await expect(page.getByRole('list', { name: 'History' }).last()).toContainText(
    /New.*Accepted.*Preparing.*Out for delivery.*Completed.*Archived/,
  );
});

test('a double tap takes one step, and a step taken elsewhere says "Already updated"', async ({
  page,
  shop,
  openConsole,
}) => {
  const [first, second, third] = [await shop.order(), await shop.order(), await shop.order()];
  const socket = await tapSocket(page);
  await openConsole('/orders?channel=takeout');
  await button(card(page, first), 'Accept').dblclick();
  const top = async (order) => (await card(page, order).boundingBox()).y;
  const isAbove = async (a, b) => (await top(a)) < (await top(b));
  await expect.poll(() => isAbove(third, first)).toBe(true);
  await button(card(page, second), 'Accept').click({ trial: true });

  // The worst case: the server answers between the taps, and the second lands on the same spot.
  await button(card(page, second), 'Accept').evaluate(async (accept: HTMLElement) => {
    const { x, y, width, height } = accept.getBoundingClientRect();
    const ticket = accept.closest('[data-testid^="order-"]')!;
    const at = { clientX: x + width / 2, clientY: y + height / 2, bubbles: true, cancelable: true };
    const tap = () =>
      document.elementFromPoint(at.clientX, at.clientY)!.dispatchEvent(new MouseEvent('click', at));
    // The first tap is itself ignored while the cards have only just moved.
    while (!tap()) await new Promise((resolve) => setTimeout(resolve, 100));
    while (!ticket.textContent.includes('Accepted')) await new Promise(requestAnimationFrame);
    tap();
  });
  await expect.poll(() => isAbove(third, second)).toBe(true);
  const orders = await Promise.all([first, second, third].map((order) => read(shop, order)));
  expect(orders.map(({ state }) => state)).toEqual(['accepted', 'accepted', 'new']);

  socket.dead = true;
  await page.route('**/transition', async (route) => {
    if (route.request().method() === 'POST') await shop.advance(third, 'preparing');
    await route.continue();
  });
  await button(card(page, third), 'Accept').click();
  await expect(words(page, 'Already updated')).toBeVisible();
  await expect(button(card(page, third), 'Ready')).toBeVisible();
});

test('a sold-out dish is pointed out and removed, and orders are cancelled and written off', async ({
  shop,
  openConsole,
}) => {
  const { noodles, tea } = shop.dishes;
  const note = '牛肉麵🍜 شاورما <b>=1+1';
  const guest = await shop.customer('Zoë');
  const order = await shop.order({ lines: [line(noodles, 2, { note }), line(tea)] }, guest);
  const forgotten = await shop.advance(await shop.order(), 'ready');
  const page = await openConsole('/orders?channel=takeout');
  await expect(card(page, order)).toContainText(note);
  await shop.api.menuItems.update({ params: { id: tea.id }, body: { onSale: false } });
  await expect(card(page, order)).toContainText('This dish is now sold out');

  await card(page, order).getByRole('link').click();
  const detail = page.getByTestId('order-detail');
  await button(detail, /Jasmine tea/).click();
  await button(page, 'Remove').click();
  await button(page, 'Sold out').click();
  await expect(detail).toContainText(/Removed: Sold out.*\$25\.00/);

  await button(page, 'Cancel').click();
  await button(page, 'Cancel the order').click();
  await expect(words(page, 'Give a reason.')).toBeVisible();
  await field(page, 'Reason').fill('Left before it was cooked');
  await button(page, 'Cancel the order').click();
  await expect(detail).toContainText('Cancelled');
  await expect.poll(() => guest.pushTitles()).toContain('Order cancelled');

  await button(page, 'Back').click();
  await card(page, forgotten).getByRole('link').click();
  await button(page, 'Write off').click();
  await page.getByRole('radio', { name: 'Never collected' }).click();
  await button(page, 'Write it off').click();
  await expect(detail).toContainText('Written off');
  expect((await shop.api.reports.history()).totalCents).toBe(0);
  await expect(page.getByTestId('cancellations')).toBeHidden();
});

test('a tablet has columns, search and the pause', async ({ page, shop, openConsole }) => {
  const { noodles, tea } = shop.dishes;
  const fresh = await shop.order({ channel: 'dine_in', table: '7', lines: [line(noodles, 2)] });
  const cooking = await shop.order({}, await shop.customer('Zoë'));
  const ready = await shop.advance(await shop.order({ lines: [line(tea)] }), 'ready');
  await shop.advance(cooking, 'preparing');
  await page.setViewportSize(TABLET);
  await openConsole('/orders');
  const column = (name) => page.getByRole('group', { name });
  await expect(column('New')).toContainText(`#${fresh.number}`);
  await expect(column('In the kitchen')).toContainText(`#${cooking.number}`);
  await expect(column('Ready')).toContainText(`#${ready.number}`);

  await button(page, 'Search orders').click();
  await field(page, 'Number, table or name').fill(' ZOE');
  await expect(page.getByTestId(/^order-\d/)).toHaveText([/Takeout · Zoë/]);
  await button(page, 'Done').click();
  await button(card(page, fresh), 'Accept').click();
  await expect(column('In the kitchen')).toContainText(`#${fresh.number}`);

  await button(page, 'Pause orders').click();
  await button(page, '15 minutes').click();
  await expect(words(page, /^Orders paused until/)).toBeVisible();
  await expect(shop.order()).rejects.toMatchObject({ code: 'store_closed' });
  await button(page, 'Resume').click();
  await expect(words(page, /^Orders paused until/)).toBeHidden();
  await expect(card(page, await shop.order())).toBeVisible();
});

test('a wrong "Ready" is taken back from its notice, and a checkout from the order', async ({
  shop,
  openConsole,
}) => {
  const mina = await shop.customer('Mina');
  const order = await shop.advance(await shop.order({}, mina), 'preparing');
  const page = await openConsole('/orders?channel=takeout');
  await button(card(page, order), 'Ready').click();
  await button(page, 'Undo').click();
  await button(card(page, order), 'Ready').click();
  await expect
    .poll(async () => (await mina.pushTitles()).slice(-3))
    .toEqual(['Ready for pickup', 'Being prepared', 'Ready for pickup']);

  await card(page, order).getByRole('link').click();
  await button(page.getByRole('main').last(), 'Check out').click();
  await expect(page.getByTestId('order-detail')).toContainText('Archived');
  await page.reload();
  await button(page, /^Undo: /).click();
  await expect(button(page, 'Check out')).toBeEnabled();
  expect((await shop.api.reports.history()).totalCents).toBe(0);
});

test('a phone order waits under Later, owes its tax, and can be promised for another time', async ({
  shop,
  openConsole,
}) => {
  await shop.api.stores.update({ params: shop.store, body: { charges: { taxPercent: 10 } } });
  const due = Math.floor((Date.now() + 2 * HOUR) / MINUTE) * MINUTE;
  const order = await shop.api.orders.create({
    body: {
      channel: 'takeout',
      lines: [line(shop.dishes.noodles)],
      phone: '555 0100',
      dueAt: isoOf(due),
    },
  });
  const page = await openConsole('/orders?channel=takeout');
  await expect(page.getByRole('heading', { name: 'Later' })).toBeVisible();
  await expect(card(page, order)).toContainText('$13.75');
  await card(page, order).getByRole('link').click();
  await expect(button(page, 'Call 555 0100')).toBeVisible();
  await button(page, 'Due time').click();
  await button(page, '+15 min').click();
  await button(page, /^Promise it for/).click();
  await expect.poll(async () => (await read(shop, order)).dueAt).toBe(isoOf(due + 15 * MINUTE));
  await button(page, 'Undo').click();
  await expect.poll(async () => (await read(shop, order)).dueAt).toBe(isoOf(due));
});

test("a phone's board shows four two-line orders, under the alarm", async ({
  page,
  shop,
  openConsole,
}) => {
  const { noodles, tea } = shop.dishes;
  const orders = [];
  for (const state of ['new', 'accepted', 'preparing', 'ready'] as const) {
    orders.push(
      await shop.advance(await shop.order({ lines: [line(noodles, 2), line(tea)] }), state),
    );
  }
  await page.setViewportSize(PHONE);
  await openConsole('/orders?channel=takeout');
  await expect(page.getByTestId('alarm')).toBeVisible();
  for (const order of orders) await expect(card(page, order)).toBeInViewport({ ratio: 1 });
});
