// Each flow runs as iOS and as Android. A file costs a server's start, so they share this one.
import { formatCode } from '@roq/domain';
import { showCode } from '@test/native/expo-camera';
import { deliverPush } from '@test/native/expo-notifications';
import { onIos, phone } from '@test/native/phone';
import { askWorld, openApp, openShop, press, see, type, until, world } from '@test/realServer';
import { act, screen } from '@testing-library/react-native';
import axios from 'axios';
import { router } from 'expo-router';
import { Platform } from 'react-native';

const dashboard = () => screen.findByRole('heading', { name: 'Dashboard' });

test('a code by mail signs in, a passkey is added, and that signs in the next time', async () => {
  const { owner } = await openShop();
  await openApp('/');
  await type('E-mail', owner.email);
  await press('Send code');
  const mail = await until(async () =>
    (await askWorld('mails')).find(({ to }) => to.includes(owner.email)),
  );
  await type('Code', /^Subject: (\d{6}) /m.exec(mail.raw)[1]);
  await dashboard();

  phone.passkey = {
    create: (options) => askWorld('passkey', 'create', options, Platform.OS),
    get: (options) => askWorld('passkey', 'get', options, Platform.OS),
  };
  await act(() => router.push('/account'));
  await press('Add a passkey');
  await see(onIos ? 'iPhone or iPad' : 'Android device');

  await openApp('/');
  await press('Use a passkey');
  await dashboard();
  expect((await owner.api.passkeys.list()).items[0].lastUsedAt).not.toBeNull();
});

test('a takeout order rings on a silenced phone, and goes from its card to its checkout', async () => {
  const shop = await openShop();
  phone.onSilent = true;
  await openApp('/orders', shop.owner);
  await see('Live');
  const { id } = await shop.order();
  await until(() => phone.heard.includes('alarm.wav'));

  await press(/new order.*View/);
  for (const step of [/^Accept/, /^Start preparing/, /^Ready/, /^Check out/]) await press(step);
  await until(async () => (await shop.api.orders.get({ params: { id } })).archivedAt !== null);
});

test('a photo from the camera is resized, uploaded and served', async () => {
  const shop = await openShop();
  const { id } = shop.dishes.tea;
  phone.photo.bytes = await askWorld('jpeg');
  await openApp(`/dishes/${id}`, shop.owner);
  await press('Take photo');
  await screen.findByLabelText('The photo');
  await press('Save');

  const url = await until(
    async () => (await shop.api.menuItems.get({ params: { id } })).photoUrl ?? undefined,
  );
  expect(phone.savedPhotos).toEqual([{ width: 1600, height: 1200, format: 'jpeg' }]);
  expect((await axios.get(world.url + url)).headers['content-type']).toMatch(/^image\//);
});

test('a pickup code is scanned, and its order is paid by card', async () => {
  const shop = await openShop();
  const params = await shop.advance(await shop.order(), 'ready');
  await openApp('/scan', shop.owner);
  await see('Live');
  await until(() =>
    showCode(formatCode({ kind: 'order', id: params.id, secret: params.pickupCode })),
  );
  await press('Card', 'checkbox');
  await press('Check out and archive');
  await until(async () => (await shop.api.orders.get({ params })).archivedAt !== null);
  expect((await shop.api.orders.bill({ params })).payments).toEqual([
    { method: 'card', cents: 1250 },
  ]);
});

test('a menu is imported from a picked file', async () => {
  const shop = await openShop();
  phone.document.content = 'Dish;Category;Price\nPhở bò;Soups;12,50\n';
  await openApp('/import-menu', shop.owner);
  await press('Choose a file');
  await press('Import 1 dish');
  const dish = await until(async () =>
    (await shop.api.menuItems.list()).items.find(({ name }) => name === 'Phở bò'),
  );
  expect(dish.priceCents).toBe(1250);
});

test("the queue's spend is shared as a CSV, and its poster is printed", async () => {
  const shop = await openShop();
  await shop.servedParty(3);
  await openApp('/reports/queue-spend', shop.owner);
  await press('Export CSV');
  expect(await until(() => phone.shared[0])).toEqual({
    name: expect.stringMatching(/^queue-spend-[\d-]+\.csv$/),
    mimeType: 'text/csv',
    text: expect.stringMatching(/^\ufeff[^\ufeff]+served/),
  });

  await openApp('/queue', shop.owner);
  await press('Enlarge or print the queue code');
  await press('Print a poster');
  expect((await until(() => phone.printed[0])).html).toContain('Juniper Noodle Bar');
});

test("the relay gets this phone's token, and the test alert tells its way from the socket's", async () => {
  const shop = await openShop();
  phone.push = 'development';
  const relayed = (kind) =>
    until(async () =>
      (await askWorld('pushes')).find(({ data }) => data.storeId === shop.id && data.kind === kind),
    );
  await openApp('/alerts', shop.owner);
  await see('Orders arrive as they are placed.');
  await see('Set up');

  await press('Send a test alert');
  await see('It came straight from the server.');
  await see('It has not come through the push relay yet.');
  const message = await relayed('test');
  await act(() => deliverPush(message));
  await see('It came through the push relay.');

  await shop.order();
  expect(await relayed('new_order')).toMatchObject({
    token: onIos ? 'ios-sandbox:token' : 'android:token',
    priority: 'high',
  });
});

test('a cook ticks a line and finishes the order, and the pass then rings until it is served', async () => {
  const shop = await openShop();
  const lines = [shop.dishes.noodles, shop.dishes.tea].map(({ id }) => ({ itemId: id, qty: 1 }));
  const params = await shop.api.orders.create({ body: { channel: 'dine_in', table: '4', lines } });
  const states = async () =>
    (await shop.api.orders.get({ params })).lines.map(({ state }) => state).join();
  await openApp('/kitchen', shop.owner);
  await press(/Jasmine tea/, 'checkbox');
  await until(async () => (await states()) === 'waiting,done');
  await press('Done');
  await until(async () => (await states()) === 'done,done');
  expect(phone.heard).toEqual([]);

  await openApp('/more', shop.owner);
  await until(() => phone.heard.includes('up.wav'));
  await press('Served');
  await until(async () => (await states()) === 'served,served');
});

test('a host rings a party, calls it for the free table, and seats it from the room', async () => {
  const shop = await openShop();
  const table = await shop.api.tables.create({ body: { name: '8', seats: 4 } });
  const params = await shop.api.tickets.create({ body: { partySize: 4, phone: '090 1234' } });
  await openApp('/queue', shop.owner);
  await press(/Party of 4/);
  await press(/^090 1234/);
  await until(() => phone.opened.includes('tel:0901234'));
  await press('Close');

  await press('Call for 8, No. 1');
  await press(/^Room/, 'tab');
  await press('Table 8, 4 seats, No. 1, Seat them');
  await until(async () => (await shop.api.tickets.get({ params })).tableId === table.id);
  await see('4/4');
});

test("a table's bill is printed, shared and checked out", async () => {
  const shop = await openShop();
  const { id: tableId } = await shop.api.tables.create({ body: { name: '4' } });
  const lines = [{ name: '<i>Corkage</i>', priceCents: 1000, qty: 1 }];
  const { id, sittingId } = await shop.api.orders.create({
    body: { channel: 'dine_in', tableId, lines },
  });
  await openApp(`/sittings/${sittingId}`, shop.owner);
  await press('Show');
  await press('Print');
  await press('Share');
  await until(() => phone.printed.length > 0 && phone.shared.length > 0);
  expect(JSON.stringify(phone.printed)).toContain('1× &#60;i&#62;Corkage');
  expect(phone.shared[0].text).toContain('1× <i>Corkage</i>  10.00');
  await until(async () => (await shop.api.sittings.list()).items[0].billShown);

  await press('Back');
  await press('Check out · $10.00');
  await until(async () => (await shop.api.orders.bill({ params: { id } })).state === 'paid');
});
