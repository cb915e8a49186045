import { onIos, phone } from '@test/native/phone';
import { renderHook } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { currencyName } from '@/components/store/RegionFields';
import { html } from '@/lib/html';
import { useScreenAwake } from './keepAwake';
import { pastLocalNetworkPrompt } from './localNetwork';
import { passkeys } from './passkeys';
import { printPage } from './print';
import { shareFile } from './shareFile';
import { tokenVault } from './tokenVault';

test('a page gets its margin in the way that the system reads, and closing the dialog is no error', async () => {
  const page = { title: 'Poster', css: '', marginMm: 16, body: html`<p>Hello</p>` };
  await printPage(page);
  const [{ html: source, margins }] = phone.printed;
  expect(margins).toEqual(onIos ? { top: 45, right: 45, bottom: 45, left: 45 } : undefined);
  expect(source.includes('@page { margin: 16mm }')).toBe(!onIos);

  phone.backsOut = true;
  await printPage(page);
  expect(phone.printed).toHaveLength(1);
});

test("a shared file's name can hold a table's", async () => {
  await shareFile({ name: 'Table 7/8 #2 窓.txt', mimeType: 'text/plain', content: '牛肉麵' });
  expect(phone.shared).toEqual([
    { name: 'Table 7-8 -2 窓.txt', mimeType: 'text/plain', text: '牛肉麵' },
  ]);
});

test('a phone that cannot give a passkey says what it lacks', async () => {
  phone.hasBiometrics = false;
  await expect(passkeys.get({})).rejects.toThrow(onIos ? 'Face ID' : 'no passkey yet');
});

test('a keystore that cannot be read counts as signed out', () => {
  jest.mocked(SecureStore.getItem).mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value');
  });
  expect(tokenVault.read('session')).toBeNull();
});

test('only iOS tries a server again, once its Local Network question is answered', async () => {
  jest.useFakeTimers();
  AppState.currentState = 'inactive';
  const answer = pastLocalNetworkPrompt(async () => AppState.currentState === 'active');
  await jest.advanceTimersByTimeAsync(20_000);
  AppState.currentState = 'active';
  await jest.advanceTimersByTimeAsync(1000);
  expect(await answer).toBe(onIos);
});

test("a currency's name has no amount, on whichever side the engine puts it", () => {
  expect(currencyName('EUR')).toBe('euros');
  jest.spyOn(Number.prototype, 'toLocaleString').mockReturnValueOnce('Euro\u00a00.00');
  expect(currencyName('EUR')).toBe('Euro');
});

test('the screen stays awake in a new window, though the last one was gone before its release', async () => {
  const open = () => renderHook(() => useScreenAwake('service', true));
  const first = await open();
  Object.assign(phone, { hasActivity: false, staysAwake: false });
  await first.unmount();
  phone.hasActivity = true;
  await open();
  expect(phone.staysAwake).toBe(true);
});
