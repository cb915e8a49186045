import { readFileSync } from 'node:fs';
import { button, field } from './support/forms';
import { test, TABLET } from './support/test';
test('shots', async ({ openConsole }) => {
  test.setTimeout(240000);
  const page = await openConsole('/menu');
  const shot = async (n) => {
    await page.waitForTimeout(900);
    await page.screenshot({ path: `/tmp/shots/menu/${n}.png` });
  };
  await shot('1');
  await button(page, 'Import').click();
  await shot('2');
  await field(page, 'Or paste rows').fill(
    'Category;Dish;Size;Price;Description\nMains;Jasmine tea;;4\nMains;Laksa with a very long name that goes on and on;Small;11;Coconut broth\n;;Large;14\nSweet;Mochi;;4/5\nSweet;Sago;;6\nSweet;Sago;;6',
  );
  await button(page, 'Check the rows').click();
  await button(page, /^Row 5/).waitFor();
  await shot('3');
  await page.emulateMedia({ colorScheme: 'dark' });
  await button(page, /^Row 5/).click();
  await shot('4');
  await button(page, 'Close').click();
  await button(page, 'Change columns').click();
  await shot('5');
  await page.emulateMedia({ colorScheme: 'light' });
  await button(page, 'Check the dishes').click();
  await button(page, /^Import \d/).click();
  await button(page, 'Actions for Mains').click();
  await button(page, /^Edit category/).click();
  await page.getByRole('switch', { name: 'Only at certain hours' }).click();
  await page.getByRole('switch', { name: 'Not made in the kitchen' }).click();
  await shot('6');
  await field(page, 'Station name').fill('Wok');
  await button(page, 'Save').click();
  await button(page, /^Laksa/).click();
  await shot('7');
  await button(page, 'Close').click();
  await button(page, 'Add a dish').click();
  await shot('8');
  await button(page, 'Back').click();
  await page.setViewportSize(TABLET.viewport ?? TABLET);
  await button(page, 'Import').click();
  await field(page, 'Or paste rows').fill(readFileSync('/work/shared/menus/square.csv', 'utf8'));
  await button(page, 'Check the rows').click();
  await button(page, /^Row 6/).waitFor();
  await shot('t');
});
