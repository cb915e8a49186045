import type { Page } from '@playwright/test';
import { everyDay, expect, test } from './support/test';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const newAddress = () => `ana-${crypto.randomUUID().slice(0, 8)}@example.com`;
const savedText = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function signInByCode(page: Page, world, email: string) {
  await page.getByLabel('E-mail').fill(`  ${email.toUpperCase()} `);
  await button(page, 'Send code').click();
  await expect(heading(page, 'Enter your code')).toBeVisible();
  await page.getByLabel('Code').fill(world.codeFor(email).replace(/^.../, '$& '));
}

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('acceptance 1: a new store has all services off and an empty menu', async ({
    page,
    world,
    appUrl,
  }) => {
    const hosts = new Set<string>();
    const complaints: string[] = [];
    page.on('request', (request) => hosts.add(new URL(request.url()).host));
    page.on('websocket', (socket) => hosts.add(new URL(socket.url()).host));
    page.on('pageerror', (error) => complaints.push(error.message));
    // A request that the content policy stops is reported only here.
    page.on('console', (line) => line.type() === 'error' && complaints.push(line.text()));
    const email = newAddress();
    await page.goto(appUrl());
    await signInByCode(page, world, email);

    await button(page, 'Create store').click();
    await expect(page.getByText('Enter a name.')).toBeVisible();
    await page.getByLabel('Store name').fill('牛肉麵 <b>');
    await page.getByLabel('Seats').fill('２０');
    await page.getByLabel('Every day opens').fill('10:00');
    await page.getByLabel('Every day closes').fill('20:00');
    await button(page, 'Create store').click();

    await expect(heading(page, 'Dashboard')).toBeVisible();
    await expect(page.getByRole('switch', { checked: false })).toHaveCount(5);
    await page.getByRole('tab', { name: 'Menu' }).click();
    await expect(page.getByText('Add your first dish').first()).toBeVisible();
    const { api } = await world.signIn(email);
    expect((await api.auth.me()).store).toMatchObject({
      name: '牛肉麵 <b>',
      timeZone: 'Asia/Tokyo',
      currency: 'JPY',
      capacity: 20,
      hours: everyDay('10:00', '20:00'),
    });

    await page.getByRole('link', { name: '牛肉麵 <b>, Dashboard' }).click();
    await page.getByRole('switch', { name: 'Queue' }).click();
    await expect.poll(async () => (await api.auth.me()).store.services.queue).toBe(true);
    expect([...hosts].filter(Boolean)).toEqual([new URL(appUrl()).host]);
    expect(complaints).toEqual([]);
  });
});

test('acceptance 12: offline, accepting is disabled under the banner, also after a reload', async ({
  context,
  shop,
  openConsole,
}) => {
  await shop.order({ channel: 'dine_in', table: '7' });
  const page = await openConsole('/orders');
  const accept = page.getByTestId('order-1').getByRole('button', { name: /^Accept/ });
  const banner = page.getByText('Offline – changes paused');
  await expect(accept).toBeEnabled();

  await context.setOffline(true);
  await expect(banner).toBeVisible();
  await expect(accept).toBeDisabled();

  // A phone carries its own code, so only the API stays out of reach across the restart.
  let reachable = false;
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => (reachable ? route.continue() : route.abort()),
  );
  await page.routeWebSocket(/events$/, (socket) =>
    reachable ? void socket.connectToServer() : socket.close(),
  );
  await context.setOffline(false);
  await page.reload();
  await expect(banner).toBeVisible();
  await expect(page.getByTestId('order-1')).toContainText('Beef noodle soup');
  await expect(accept).toBeDisabled();

  await shop.order({ channel: 'dine_in', table: '8' });
  reachable = true;
  await expect(page.getByTestId('order-2')).toBeVisible();
  await expect(banner).toBeHidden();
  await expect(accept).toBeEnabled();
});

test('a passkey is added, signs in after a sign-out, and is removed', async ({
  context,
  page,
  openConsole,
}) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await openConsole('/account');
  await button(page, 'Add a passkey').click();
  await expect(page.getByText(/^Added /)).toBeVisible();

  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect.poll(() => savedText(page)).not.toMatch(/Juniper|token\./);
  await button(page, 'Use a passkey').click();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Account/ }).click();
  await expect(page.getByText(/^Last used /)).toBeVisible();
  await page.getByRole('button', { name: /^Remove passkey/ }).click();
  await button(page, 'Remove').click();
  await expect(page.getByText(/^Last used /)).toHaveCount(0);
});

test('an invitee joins as staff, and is signed out on being removed', async ({
  page,
  world,
  shop,
  appUrl,
}) => {
  const email = newAddress();
  await shop.api.invites.create({ body: { email } });
  await page.goto(appUrl());
  await signInByCode(page, world, email);
  await button(page, 'Join Juniper Noodle Bar').click();
  await expect(page.getByRole('switch', { name: 'Dine-in' })).toBeDisabled();
  await expect(page.getByText('Live', { exact: true }).filter({ visible: true })).toBeVisible();

  const { items } = await shop.api.members.list();
  await shop.api.members.remove({ params: { id: items.find((one) => one.email === email).id } });
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await savedText(page)).not.toMatch(/Juniper|token\./);
});

test('a sign-in link leaves the address bar, and asks before it replaces a session', async ({
  world,
  shop,
  appUrl,
  openConsole,
}) => {
  await shop.api.stores.pause({ params: { id: shop.id }, body: { minutes: 15 } });
  const page = await openConsole('/');
  expect(page.url()).not.toContain('token');
  await button(page, 'Resume').click();
  await expect(page.getByText(/ paused until /).filter({ visible: true })).toBeHidden();

  const other = await world.signIn();
  await page.goto(`${appUrl()}#token=${other.token}`);
  await expect(page.getByRole('dialog')).toContainText(other.email);
  await button(page, 'Switch').click();
  await expect(heading(page, 'Create your store')).toBeVisible();
  expect(page.url()).not.toContain('token');
  expect(await savedText(page)).not.toContain('Juniper');
});
