import { routes } from '@roq/domain';
import { server } from '@test/fakeServer';
import { onIos, phone } from '@test/native/phone';
import { pass, renderApp, tap } from '@test/renderApp';
import { testOnAndroid } from '@test/backButton';
import { screen } from '@testing-library/react-native';
import { deviceStorage } from '@/device/storage';
import { registerDevice } from '@/sync/pushGateway';

const row = () => screen.getByTestId('check-when-locked');
const tokens = () => server.sentTo(routes.devices.register).map(({ body }) => body.pushToken);
const TOKEN = onIos ? 'ios:token' : 'android:token';

beforeEach(() => {
  deviceStorage.clearAll();
  server.on(routes.devices.register, ({ body }) => ({ ...body, relay: true }));
});

test('a build without push says so, although the server has a relay', async () => {
  phone.push = 'not built in';
  await renderApp('/alerts');
  expect(row()).toHaveTextContent(/built without push.*Not woken/);
  expect(tokens()).toEqual([expect.stringMatching(/^local:/)]);
});

test('a server without a relay is named as the cause', async () => {
  server.on(routes.devices.register, ({ body }) => ({ ...body, relay: false }));
  await renderApp('/alerts');
  expect(row()).toHaveTextContent(/no push relay.*Not woken/);
});

test('a phone that got no address can ask again, and then keeps it through an outage', async () => {
  phone.push = 'no internet';
  await renderApp('/alerts');
  await pass(10_000);
  expect(row()).toHaveTextContent(/gave this device no address.*Not woken/);

  phone.push = 'production';
  await tap('Check again');
  expect(row()).toHaveTextContent(/Set up/);

  phone.push = 'no internet';
  void registerDevice();
  await pass(10_000);
  expect(tokens().slice(1)).toEqual([TOKEN, TOKEN]);
});

test('a registration that did not reach the server promises nothing', async () => {
  server.on(routes.devices.register, () => Promise.reject(new Error('Lost')));
  await renderApp('/alerts');
  expect(row()).toHaveTextContent(/Unknown/);
});

testOnAndroid("the alarm's channel switched off counts as a refusal", async () => {
  phone.alarmChannelOff = true;
  await renderApp('/alerts');
  expect(row()).toHaveTextContent(/Notifications are off.*Not woken/);
});
