import { phone } from '@test/native/phone';
import { printPoster } from './poster';

test("the poster holds the code, and the store's name as text", async () => {
  await printPoster('<b>牛肉麵</b>', 'q:store:CODE');
  const [{ html }] = phone.printed;
  expect(html).toContain('<svg');
  expect(html).toContain('牛肉麵');
  expect(html).not.toContain('<b>');
});
