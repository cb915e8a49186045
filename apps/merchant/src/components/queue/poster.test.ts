import { printAsync } from 'expo-print';
import { printPoster } from './poster';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test("the poster holds the code, and the store's name as text", async () => {
  await printPoster('<b>牛肉麵</b>', 'q:store:CODE');
  const [{ html }] = jest.mocked(printAsync).mock.lastCall;
  expect(html).toContain('<svg');
  expect(html).toContain('牛肉麵');
  expect(html).not.toContain('<b>');
});
