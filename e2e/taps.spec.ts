// A tap acts only on what the user saw.
import type { Locator, Page } from '@playwright/test';
import { HOUR, isoOf } from '@roq/domain';
import { addTables, dishButton, showTables, tile } from './support/floor';
import { button, field, words } from './support/forms';
import { expect, test } from './support/test';

test.use({ viewport: { width: 375, height: 667 } });

const boxOf = async (target: Locator) => (await target.boundingBox())!;
const strip = (page: Page) => page.getByRole('region', { name: 'Alerts' });

/** Turns the sound on, so that the strip is not about to leave. */
async function atRest(page: Page) {
  await words(page, 'Live').click();
  await expect(strip(page)).toBeHidden();
  return page;
}

/** Aims at `target`, and taps that spot in the instant that `change` puts something else there. */
async function tapTooLate(target: Locator, change: () => Promise<unknown>) {
  await target.click({ trial: true });
  const finger = await target.evaluateHandle((aimedAt) => {
    const { x, y, width, height } = aimedAt.getBoundingClientRect();
    const at = { clientX: x + width / 2, clientY: y + height / 2 };
    const record = () => aimedAt.closest('[data-testid]')?.getAttribute('data-testid');
    const recordAimedAt = record();
    const landed = new Promise<{ ignored: boolean; on?: string }>((resolve) => {
      new MutationObserver((_, observer) => {
        const hit = document.elementFromPoint(at.clientX, at.clientY)!;
        if (aimedAt.contains(hit) && record() === recordAimedAt) return;
        const control = hit.closest('button, [role=switch], [role=tab]');
        if (!control) return;
        observer.disconnect();
        const tap = new MouseEvent('click', { ...at, bubbles: true, cancelable: true });
        resolve({ ignored: !hit.dispatchEvent(tap), on: control.ariaLabel ?? control.textContent });
      }).observe(document.body, { subtree: true, childList: true, attributes: true });
    });
    return { landed };
  });
  await change();
  return finger.evaluate(({ landed }) => landed);
}

test('a request that arrives under the finger is not accepted unread', async ({
  shop,
  openConsole,
}) => {
  async function request(name: string, hours: number) {
    const at = isoOf(Date.now() + hours * HOUR);
    await (await shop.customer(name)).reserve(shop.id, { name, partySize: 2, at });
  }
  await request('Late', 8);
  const page = await atRest(await openConsole('/reservations'));

  const tap = await tapTooLate(button(page, /^Accept/), () => request('Early', 5));
  expect(tap).toEqual({ ignored: true, on: expect.stringMatching(/^Accept/) });
  await button(page.getByTestId('reservation-Late'), /^Accept/).click();
  await expect
    .poll(async () => (await shop.api.reservations.list()).items.map(({ state }) => state))
    .toEqual(['pending', 'accepted']);
});

test('the strip pushes the menu down, and the tap aimed at a switch is ignored', async ({
  shop,
  openConsole,
}) => {
  await shop.addDish('Plum soda', 400);
  const page = await atRest(await openConsole('/menu'));
  const toggle = page.getByRole('switch', { name: 'Plum soda on sale' });
  expect(await tapTooLate(toggle, () => shop.order())).toMatchObject({ ignored: true });
  await toggle.click();
  await expect(page.getByRole('switch', { checked: false })).toHaveAccessibleName(/^Plum soda/);
});

test('a double tap in the Move sheet moves once, and leaves the bill unpaid', async ({
  shop,
  openConsole,
}) => {
  const [one, two] = await addTables(shop);
  const order = await shop.order({ channel: 'dine_in', tableCode: one.code });
  const { sittingId } = await shop.advance(order, 'accepted');
  const page = await atRest(await openConsole(`/sittings/${sittingId}`));
  await button(page, /^Move/).click();
  const target = page.getByRole('radio', { name: /^2/ });

  expect(await tapTooLate(target, () => target.click())).toMatchObject({ ignored: true });
  expect((await shop.api.orders.list()).items).toMatchObject([{ tableId: two.id, paid: false }]);
});

test('a double tap on a free tile, on minus or on "1 unsent" is one action', async ({
  shop,
  openConsole,
}) => {
  const [one] = await addTables(shop);
  await shop.advance(await shop.order({ channel: 'dine_in', tableCode: one.code }), 'accepted');
  const page = await atRest(await openConsole('/orders'));
  const oneTea = button(page, 'Send · $3.50');
  await showTables(page);
  await tile(page, '2').dblclick({ delay: 40 });
  await expect(button(page, 'Send')).toBeDisabled();
  await button(page, 'Back').click();

  await tile(page, '1').click();
  await button(page, 'Add a round').click();
  await dishButton(page, 'Jasmine tea').click();
  await button(page, 'One less Jasmine tea').dblclick();
  await dishButton(page, 'Jasmine tea').click();
  await expect(oneTea).toBeVisible();
  await button(page, 'Back').click();
  await button(page, '1 unsent').dblclick({ delay: 40 });
  await expect(oneTea).toBeEnabled();
  expect((await shop.api.orders.list()).items).toHaveLength(1);
});

test('a double tap on Save group does not also save the dish', async ({ shop, openConsole }) => {
  const page = await atRest(await openConsole(`/dishes/${shop.dishes.tea.id}`));
  await button(page, 'New option group').click();
  await field(page, 'Group name').fill('Size');
  await field(page, 'Choice 1').fill('Regular');
  await field(page, 'Choice 2').fill('Large');
  const save = button(page, 'Save group');
  expect(await tapTooLate(save, () => save.click())).toEqual({ ignored: true, on: 'Save' });
});

test('a notice covers no control, and moves none', async ({ shop, openConsole }) => {
  await shop.takeNumber();
  const page = await atRest(await openConsole('/queue'));
  const add = button(page, 'Add a walk-in');
  const before = await boxOf(add);
  await button(page, /^Call next/).click();
  await button(page, 'Skip, No. 1').click();
  await button(page, 'Undo').click({ trial: true });

  expect(await boxOf(add)).toEqual(before);
  await add.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await button(page, 'Close').click({ trial: true });
  await expect(button(page, 'Undo')).toBeVisible();
  expect((await shop.api.tickets.list()).items).toMatchObject([{ state: 'skipped' }]);
});

test('an order, a cancellation and a warning share one strip, above a sheet', async ({
  shop,
  openConsole,
}) => {
  const gone = await shop.order();
  await shop.order();
  const page = await openConsole('/queue');
  await expect(strip(page)).toContainText('2 new orders');
  await button(page, 'Add a walk-in').click();
  await shop.api.orders.transition({
    params: gone,
    body: { expectedState: 'new', next: 'cancelled', reason: 'Sold out' },
  });
  await expect(strip(page)).toContainText('#1 cancelled');
  await page.context().setOffline(true);
  await expect(strip(page)).toContainText('Offline – changes paused');
  expect((await boxOf(strip(page))).height).toBe(56);

  await button(page, 'Show: 1 new order').click();
  await button(page, 'Quiet for a minute').click();
  await expect(button(page, 'Quiet for a minute')).toBeDisabled();
  await button(page, /^Show: #1 cancelled/).click();
  await button(page, 'Got it').click();
  await expect(page.getByTestId('cancellations')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeVisible();
});
