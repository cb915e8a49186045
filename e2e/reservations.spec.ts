import { DAY, HOUR, isoOf } from '@roq/domain';
import { button, field, words } from './support/forms';
import { expect, test, type Shop } from './support/test';

async function request(shop: Shop, name: string, partySize: number, ahead = 2 * HOUR) {
  const guest = await shop.customer(name);
  return guest.reserve(shop.id, { name, partySize, at: isoOf(Date.now() + ahead) });
}

function accept(shop: Shop, { id }: { id: string }) {
  const body = { expectedState: 'pending', next: 'accepted' } as const;
  return shop.api.reservations.transition({ params: { id }, body });
}

test('acceptance 8: accepting above capacity shows the day’s total and warns first', async ({
  shop,
  openConsole,
}) => {
  await accept(shop, await request(shop, 'Okafor', 12));
  await request(shop, '林美玲', 10, 3 * HOUR);
  const page = await openConsole('/reservations');
  const card = page.getByTestId('reservation-林美玲');

  await expect(page.getByRole('heading', { name: 'Booked guests: 12 / 20' })).toBeVisible();
  await expect(card).toContainText('12 booked this day');
  await button(page, 'Accept').click();
  const warning = page.getByRole('dialog', { name: 'Over capacity' });
  await expect(warning).toContainText('22 / 20');
  await warning.getByRole('button', { name: 'Cancel' }).click();
  expect((await shop.api.reservations.list()).bookedGuests).toBe(12);

  await button(page, 'Accept').click();
  await button(page, 'Accept anyway').click();
  await expect(page.getByRole('heading', { name: 'Booked guests: 22 / 20' })).toBeVisible();
  await expect(card).toContainText('Accepted');
});

test('a host seats, marks a no-show, and is led to requests on other days', async ({
  shop,
  openConsole,
}) => {
  await accept(shop, await request(shop, 'Ito', 4));
  await accept(shop, await request(shop, 'Berg', 3));
  const page = await openConsole('/reservations', (await shop.addStaff()).token);
  const card = (name: string) => page.getByTestId(`reservation-${name}`);
  const booked = (guests: number) =>
    page.getByRole('heading', { name: `Booked guests: ${guests} / 20` });
  const agree = (name: string) => page.getByRole('dialog').getByRole('button', { name }).click();

  await card('Ito').getByRole('button', { name: 'Seat' }).click();
  await expect(card('Ito')).toContainText('Seated');
  await card('Berg').getByRole('button', { name: 'No-show' }).click();
  await agree('No-show');
  await expect(booked(4)).toBeVisible();

  const rival = await request(shop, 'Haddad', 15, 3 * DAY);
  await request(shop, 'Silva', 6, 3 * DAY);
  await request(shop, 'Novak', 2, 3 * DAY);
  await expect(words(page, '3 requests on another day')).toBeVisible();
  await button(page, /^\w{3} \d+ \w{3}$/).click();
  await card('Novak').getByRole('button', { name: 'Decline' }).click();
  await agree('Decline');
  await expect(card('Novak')).toContainText('Declined');

  // Another device fills the day between the tap and its arrival at the server.
  let filled: Promise<unknown> | undefined;
  await page.route('**/reservations/*/transition', async (route) => {
    await (filled ??= accept(shop, rival));
    await route.continue();
  });
  await card('Silva').getByRole('button', { name: 'Accept' }).click();
  await agree('Accept anyway');
  await expect(booked(21)).toBeVisible();

  await card('Haddad').getByRole('button', { name: 'Cancel' }).click();
  await agree('Cancel it');
  await expect(booked(6)).toBeVisible();
});

test('a booking by phone is entered, edited above capacity, cancelled and brought back', async ({
  shop,
  openConsole,
}) => {
  await accept(shop, await request(shop, 'Okafor', 14));
  const page = await openConsole('/reservations', (await shop.addStaff()).token);
  const card = page.getByTestId('reservation-Ito');

  await button(page, 'Add a booking').click();
  await button(page, 'Book').click();
  await expect(words(page, 'Enter a name.')).toBeVisible();
  await field(page, 'Name').fill('Ito');
  await field(page, 'Phone (optional)').fill('090 1234');
  await expect(words(page, '14 / 20 booked that day, 0 within an hour of it.')).toBeVisible();
  await button(page, 'Book').click();
  await expect(card).toContainText('19:00ItoParty of 2 · 090 1234Accepted');

  await button(card, 'Edit').click();
  await page.getByRole('radio', { name: '8' }).click();
  await button(page, 'Save').click();
  await button(page, 'Book anyway').click();
  await expect(page.getByRole('heading', { name: 'Booked guests: 22 / 20' })).toBeVisible();

  await button(card, 'Cancel').click();
  await button(page, 'Cancel it').click();
  await button(card, 'Undo “Cancelled”').click();
  await expect(card).toContainText('Accepted');
});

test('a request for a day since made a holiday says so, and Accept asks first', async ({
  shop,
  openConsole,
}) => {
  await request(shop, 'Berg', 2);
  const { today } = await shop.api.stores.status({ params: shop });
  await shop.api.holidays.create({ body: { startDate: today, endDate: today } });
  const page = await openConsole('/reservations');
  const card = page.getByTestId('reservation-Berg');
  await expect(card).toContainText('You are closed then, for a holiday.');
  await button(card, 'Accept').click();
  await button(page, 'Accept anyway').click();
  await expect(card).toContainText('Accepted');
});
