import { changeDish, headingAsDish, renameCategory, settleRow } from './corrections';

const dish = (category, name, priceCents, sizes = []) => ({
  category,
  name,
  priceCents,
  sizes,
  description: '',
  onSale: true,
});
const [tea, chai] = [dish('Hot', 'Tea', 200), dish('Cocoa', 'Chai', 300)];
const problem = { row: 6, kind: 'unclear', message: '', draft: { category: 'Cocoa' } };
const headings = [
  { row: 2, name: 'Hot' },
  { row: 4, name: 'Cocoa' },
];
const review = { dishes: [tea, chai], problems: [problem], headings, skipped: [] };

test('a corrected row of a listed dish needs a size, and becomes one', () => {
  expect(settleRow(review, problem, dish('hot', 'TEA', 500))).toMatch(/^Hot already has Tea/);
  const pot = { name: 'Pot', priceCents: 500 };
  expect(settleRow(review, problem, dish('Hot', 'Tea', 500, [pot]))).toMatchObject({
    problems: [],
    dishes: [{ priceCents: 200, sizes: [{ name: 'Regular', priceCents: 200 }, pot] }, chai],
  });
});

test('no correction makes one dish stand twice', () => {
  expect(changeDish(review, chai, dish('Hot', 'tea', 1))).toBe('Hot already has Tea.');
  const twins = { ...review, dishes: [tea, dish('Cocoa', 'Tea', 1)] };
  expect(renameCategory(twins, 'Cocoa', 'hot')).toBe('hot already has Tea.');
});

test('a heading that is a dish asks for its price, and gives its rows back', () => {
  expect(headingAsDish(review, headings[1])).toMatchObject({
    dishes: [tea, { name: 'Chai', category: 'Hot' }],
    problems: [
      { row: 4, kind: 'unclear', draft: { name: 'Cocoa', category: 'Hot' } },
      { row: 6, draft: { category: 'Hot' } },
    ],
  });
});
