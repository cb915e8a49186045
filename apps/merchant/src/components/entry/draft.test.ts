import type { MenuIndex, MenuItem, OptionGroup } from '@roq/domain';
import { stillOffered, toggleChoice } from './choices';
import { addLine, emptyDraft, removePortion, requestOf, type DraftLine } from './draft';
import { reviewDraft } from './review';

const id = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const [SOUP, TEA, SMALL, LARGE, TABLE] = [id(1), id(2), id(3), id(4), id(5)];

const size = {
  id: 'size',
  name: 'Size',
  minChoices: 1,
  maxChoices: 1,
  choices: [
    { id: SMALL, name: 'Small', priceCents: 0, onSale: true },
    { id: LARGE, name: 'Large', priceCents: 200, onSale: true },
  ],
} as OptionGroup;

function menuWith(tea: Partial<MenuItem> | null = {}, group = size): MenuIndex {
  const dish = { onSale: true, stock: null, channels: ['dine_in', 'delivery'], optionGroupIds: [] };
  const items = [
    { ...dish, id: SOUP, name: 'Soup', priceCents: 1250, optionGroupIds: ['size'] },
    ...(tea ? [{ ...dish, id: TEA, name: 'Tea', priceCents: 350, ...tea }] : []),
  ] as MenuItem[];
  return {
    items: new Map(items.map((item) => [item.id, item])),
    optionGroups: new Map([['size', group]]),
  };
}

const tea = { itemId: TEA, name: 'Tea', quotedCents: 350, qty: 1, optionIds: [], note: '' };
const soup = { ...tea, itemId: SOUP, name: 'Soup', quotedCents: 1450, optionIds: [LARGE] };
const draftOf = (...lines: DraftLine[]) => lines.reduce(addLine, emptyDraft('dine_in', TABLE));
const quantities = (draft: { lines: DraftLine[] }) => draft.lines.map((line) => line.qty);

describe('a draft', () => {
  it('joins the same dish, and keeps apart another note or option', () => {
    const draft = draftOf(
      tea,
      soup,
      tea,
      { ...tea, note: 'No ice' },
      { ...soup, optionIds: [SMALL] },
    );
    expect(quantities(draft)).toEqual([2, 1, 1, 1]);
  });

  it('starts another line instead of passing 99', () => {
    expect(quantities(draftOf({ ...tea, qty: 99 }, tea, tea))).toEqual([99, 2]);
  });

  it("takes a portion from the dish's newest line, and drops an emptied line", () => {
    const draft = draftOf({ ...tea, qty: 2 }, soup, { ...tea, note: 'No ice' });
    expect(quantities(removePortion(draft, TEA))).toEqual([2, 1]);
    expect(quantities(removePortion(removePortion(draft, TEA), TEA))).toEqual([1, 1]);
  });

  it('sends only the fields of its channel', () => {
    const draft = { ...draftOf(tea), customerName: ' Mina ', deliveryAddress: '1 Quay St' };
    expect(requestOf(draft, 350)).toMatchObject({ tableId: TABLE, expectedTotalCents: 350 });
    expect(requestOf(draft, 350)).not.toHaveProperty('deliveryAddress');
    const takeout = requestOf({ ...draft, channel: 'takeout' }, 350);
    expect(takeout.customerName).toBe('Mina');
    expect(takeout).not.toHaveProperty('tableId');
  });
});

describe('a draft against the menu', () => {
  const draft = draftOf(soup, soup, tea);

  it('folds options into the total', () => {
    const review = reviewDraft(draft, menuWith(), [TABLE]);
    expect(review).toMatchObject({ totalCents: 3250, sendable: true, repriced: false });
    expect(review.lines[0]?.optionNames).toEqual(['Large']);
  });

  it('follows a new price, and says so', () => {
    const review = reviewDraft(draft, menuWith({ priceCents: 400 }), [TABLE]);
    expect(review).toMatchObject({ totalCents: 3300, sendable: true, repriced: true });
  });

  it.each([
    [{ onSale: false }, 'Tea is not available.'],
    [{ channels: ['delivery'] }, 'Tea is not available.'],
    [null, 'A dish is no longer on the menu.'],
  ])('marks only the line that cannot be had: %j', (change, problem) => {
    const review = reviewDraft(draft, menuWith(change as MenuItem), [TABLE]);
    expect(review).toMatchObject({ totalCents: 2900, sendable: false });
    expect(review.lines).toMatchObject([{ problem: null }, { name: 'Tea', problem }]);
  });

  it('shows an unanswered attempt as it was sent', () => {
    const sent = { ...draft, attempt: { key: 'key', body: requestOf(draft, 3250) } };
    const review = reviewDraft(sent, menuWith({ priceCents: 400, onSale: false }), [TABLE]);
    expect(review).toMatchObject({ totalCents: 3250, sendable: true, repriced: false });
  });

  it('counts portions across lines', () => {
    const split = draftOf(tea, { ...tea, note: 'No ice' });
    expect(reviewDraft(split, menuWith({ stock: 2 }), [TABLE]).totalCents).toBe(700);
    expect(reviewDraft(split, menuWith({ stock: 1 }), [TABLE]).lines[1]?.problem).toBe(
      'Tea: only 1 left.',
    );
  });

  it('marks a choice that sold out', () => {
    const choices = size.choices.map((choice) => ({ ...choice, onSale: false }));
    const review = reviewDraft(draft, menuWith({}, { ...size, choices }), [TABLE]);
    expect(review.lines[0]?.problem).toBe('Large is sold out for Soup.');
  });

  it('needs a table that exists, once the store has any', () => {
    const unseated = { ...draft, tableId: null };
    expect(reviewDraft(unseated, menuWith(), []).sendable).toBe(true);
    expect(reviewDraft(unseated, menuWith(), [TABLE]).fieldErrors.tableId).toBe('Choose a table.');
    expect(reviewDraft(draft, menuWith(), []).sendable).toBe(false);
  });

  it('needs a dish, and an address for a delivery', () => {
    expect(reviewDraft(draftOf(), menuWith(), [TABLE]).sendable).toBe(false);
    const delivery = { ...draft, channel: 'delivery' as const, deliveryAddress: '  ' };
    expect(reviewDraft(delivery, menuWith(), [TABLE]).fieldErrors).toEqual({
      deliveryAddress: 'A delivery needs an address.',
    });
  });
});

describe('choosing options', () => {
  it('swaps within a group of one, and keeps a required choice', () => {
    expect(toggleChoice(['other', SMALL], size, LARGE)).toEqual(['other', LARGE]);
    expect(toggleChoice([LARGE], size, LARGE)).toEqual([LARGE]);
    expect(toggleChoice([LARGE], { ...size, minChoices: 0 }, LARGE)).toEqual([]);
    expect(toggleChoice([SMALL], { ...size, maxChoices: 2 }, LARGE)).toEqual([SMALL, LARGE]);
  });

  it('forgets a deleted choice', () => {
    expect(stillOffered(['deleted', LARGE], [size])).toEqual([LARGE]);
  });
});
