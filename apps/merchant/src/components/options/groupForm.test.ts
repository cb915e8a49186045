import { groupFormSchema } from './groupForm';

function read(choices, bounds = {}) {
  const group = {
    name: 'Size',
    minChoices: 0,
    maxChoices: 1,
    choices: choices.map((choice) => ({ isDefault: false, ...choice })),
    ...bounds,
  };
  const { data, error } = groupFormSchema('EUR').safeParse(group);
  return data?.choices ?? error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

const blank = { name: ' ', price: '' };
const large = { name: 'Large', price: '1,5' };

test('a choice with no price is free, and an empty row is dropped', () => {
  expect(read([{ name: 'Small', price: '' }, blank, large])).toEqual([
    { name: 'Small', priceCents: 0, isDefault: false },
    { name: 'Large', priceCents: 150, isDefault: false },
  ]);
});

test.each([
  [[blank, blank], {}, 'choices.0.name: Add at least one choice.'],
  [[large, { name: '', price: '2' }], {}, 'choices.1.name: Enter a name.'],
  [[large, { name: ' LARGE', price: '' }], {}, 'choices.1.name: This is listed twice.'],
  [[{ name: 'x'.repeat(121), price: '' }], {}, 'choices.0.name: Use at most 120 characters.'],
  [[{ name: 'Large', price: '-1' }], {}, 'choices.0.price: An amount cannot be negative.'],
  [
    [
      { ...large, isDefault: true },
      { name: 'Small', price: '', isDefault: true },
    ],
    {},
    'maxChoices: There are more defaults than can be chosen.',
  ],
  [
    [large, blank],
    { minChoices: 2, maxChoices: 2 },
    'minChoices: The least cannot be above the number of choices.',
  ],
])('a mistake is named beside its field (%#)', (choices, bounds, error) => {
  expect(read(choices, bounds)).toEqual([error]);
});
