// What a waiter does at the tables, for the tests that share it.
import type { Page } from '@playwright/test';
import { button } from './forms';
import type { Shop } from './test';

export const dishButton = (page: Page, name: string) => button(page, new RegExp(`^${name} `));

export const tile = (page: Page, name: string) =>
  page.getByTestId(`table-${name}`).filter({ visible: true });

export const showTables = (page: Page) => page.getByRole('tab', { name: 'Tables' }).click();

/** Tables 1, 2 and 3. */
export async function addTables(shop: Shop) {
  return (await shop.api.tables.createRange({ body: { from: 1, to: 3 } })).items;
}

export async function addSizedDish(shop: Shop, regular: { isDefault?: boolean } = {}) {
  const size = await shop.api.optionGroups.create({
    body: {
      name: 'Size',
      minChoices: 1,
      maxChoices: 1,
      choices: [
        { name: 'Regular', priceCents: 0, ...regular },
        { name: 'Large', priceCents: 275 },
      ],
    },
  });
  return shop.addDish('Dan dan noodles', 1199, { optionGroupIds: [size.id] });
}
