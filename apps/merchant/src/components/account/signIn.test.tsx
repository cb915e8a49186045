import { Refusal, routes } from '@roq/domain';
import { pressBack, testOnAndroid } from '@test/backButton';
import { server } from '@test/fakeServer';
import { aMe } from '@test/records';
import { phone } from '@test/native/phone';
import { pass, renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as SecureStore from 'expo-secure-store';
import { signOut } from '@/api/account';
import { accountStorage, deviceStorage } from '@/device/storage';
import { chooseServer, useSession } from '@/state/session';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const dashboard = () => screen.findByRole('heading', { name: 'Dashboard' });

test('a new phone finds its server, signs in by code, and keeps the token in the keychain alone', async () => {
  useSession.setState({ serverUrl: '' });
  server.on(routes.auth.requestCode, () => ({ delivery: 'mail' }));
  server.on(routes.auth.verifyCode, ({ body }) => {
    if (body.code !== '123456') throw new Refusal('wrong_code', 'That code is not right.');
    return { token: 'secret-token' };
  });
  await renderApp('/', { signedIn: false });

  await type('Server address', 'http://orders.example.com');
  await press('Connect');
  await screen.findByText(/^Use https/);
  expect(server.requests).toEqual([]);
  await type('Server address', '192.168.1.20:4000');
  await press('Connect');
  await screen.findByText('http://192.168.1.20:4000');

  await type('E-mail', '  Ana@Example.COM ');
  await press('Send code');
  await screen.findByText(/on its way to ana@example.com/);
  await type('Code', '000000');
  await screen.findByText('That code is not right.');
  await type('Code', '123 456');
  await dashboard();

  expect(SecureStore.setItem).toHaveBeenLastCalledWith('session', 'secret-token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  await pass(1000);
  const plain = [accountStorage, deviceStorage].flatMap((storage) =>
    storage.getAllKeys().map((key) => storage.getString(key)),
  );
  expect(plain.join()).toContain('Juniper');
  expect(plain.join()).not.toContain('secret-token');
});

testOnAndroid('Back leads from the code to the address', async () => {
  chooseServer('http://10.0.0.2:4000');
  server.on(routes.auth.requestCode, () => ({ delivery: 'mail' }));
  await renderApp('/', { signedIn: false });
  await type('E-mail', 'ana@example.com');
  await press('Send code');
  await screen.findByLabelText('Code');
  await pressBack();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

test('a 401 returns to Sign in, and wipes the token and the offline copy', async () => {
  await renderApp();
  await dashboard();
  server.on(routes.orders.list, () => {
    throw new Refusal('unauthorized', 'Sign in again.');
  });
  await pass(11_000);
  await screen.findByRole('heading', { name: 'Sign in' });
  expect(SecureStore.getItem('session')).toBeNull();
  expect(accountStorage.getAllKeys()).toEqual([]);
  expect(server.sockets.every((socket) => socket.closed)).toBe(true);
});

test('signing in is disabled while the server is out of reach, and comes back by itself', async () => {
  chooseServer('http://10.0.0.2:4000');
  server.down = true;
  await renderApp('/', { signedIn: false });
  await screen.findByText('Offline – changes paused');
  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  server.down = false;
  await pass(8000);
  expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
});

test('backing out of the passkey prompt is no error, and answering it signs in', async () => {
  chooseServer('https://orders.example.com');
  server.on(routes.passkeys.signInOptions, () => ({ challengeId: 'c', options: {} }));
  server.on(routes.passkeys.signIn, () => ({ token: 'token' }));
  phone.passkey = { get: async () => ({ id: 'key', response: {} }) };
  phone.backsOut = true;
  await renderApp('/', { signedIn: false });

  await press('Use a passkey');
  await pass(100);
  expect(screen.queryByText(/^Passkeys do not work/)).toBeNull();
  expect(server.sentTo(routes.passkeys.signIn)).toEqual([]);
  await press('Use a passkey');
  await dashboard();
});

test('a member who is removed is sent away when the socket is refused', async () => {
  await renderApp();
  await dashboard();
  server.on(routes.auth.me, () => ({
    user: { email: 'a@b.co' },
    member: null,
    store: null,
    invites: [],
    expiredInvites: [],
    formerStore: { name: 'Harbour Grill', reason: 'removed' },
  }));
  await act(() => server.sockets[0].onclose({ code: 4403 }));
  await screen.findByRole('heading', { name: 'Create your store' });
  expect(screen.getByText('You were removed from Harbour Grill')).toBeOnTheScreen();
  await pass(1000);
  expect(
    accountStorage
      .getAllKeys()
      .map((key) => accountStorage.getString(key))
      .join(),
  ).not.toContain('Juniper');
});

test('a code that came earlier is entered without asking for another', async () => {
  chooseServer('http://10.0.0.2:4000');
  server.on(routes.auth.verifyCode, () => ({ token: 'token' }));
  await renderApp('/', { signedIn: false });
  await type('E-mail', 'ana@example.com');
  await press('I have a code');
  await screen.findByLabelText('Code');
  await type('Code', '1234-56');
  await type('Code', '1234-5678-9012-3456');
  await dashboard();
  expect(server.sentTo(routes.auth.requestCode)).toEqual([]);
  expect(server.sentTo(routes.auth.verifyCode).map(({ body }) => body)).toEqual([
    { email: 'ana@example.com', code: '1234567890123456' },
  ]);
});

test('a sign-out while offline drops the photos at once, and revokes the session later', async () => {
  const clearDisk = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  server.on(routes.auth.signOut, () => ({}));
  await renderApp();
  server.down = true;
  await act(async () => signOut());
  await screen.findByRole('heading', { name: 'Sign in' });
  expect(clearDisk).toHaveBeenCalled();
  await pass(30_000);

  Object.assign(server, { down: false, requests: [] });
  await pass(30_000);
  expect(server.sentTo(routes.auth.signOut).map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer token',
  ]);
  expect(SecureStore.getItem('signedOut')).toBeNull();
});

describe('an account with no store', () => {
  const storeless = (more) =>
    server.on(routes.auth.me, () => ({ ...aMe(), member: null, store: null, ...more }));

  test('finds its way back to an invite that it passed over', async () => {
    storeless({ invites: [{ id: 'invite', storeName: 'Harbour Grill' }] });
    await renderApp();
    await press('Create my own store instead');
    await press('Back to my invite');
    expect(screen.getByRole('button', { name: 'Join Harbour Grill' })).toBeOnTheScreen();
  });

  test('is told of an expired invite, and offered no store that it may not make', async () => {
    const expiredInvites = [{ id: 'invite', storeName: 'Harbour Grill' }];
    storeless({ expiredInvites, mayCreateStore: false });
    await renderApp();
    expect(screen.getByText('Your invite to Harbour Grill has expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create store' })).toBeNull();
  });
});
