import type { MenuIndex, MenuItem, OptionGroup } from '@roq/domain';
import { lineOf, stillOffered, toggleChoice } from './choices';
import { additionOf, addLine, emptyDraft, removePortion, requestOf, type DraftLine } from './draft';
import { withTime } from './dueTime';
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
const draftOf = (...lines: DraftLine[]) =>
  lines.reduce(addLine, emptyDraft('dine_in', { tableId: TABLE, sittingId: null }));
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

  it('keeps a held line apart, and holds nothing but dine-in', () => {
    const draft = draftOf(tea, { ...tea, held: true });
    expect(requestOf(draft, 700).lines.map(({ held }) => held)).toEqual([undefined, true]);
    expect(requestOf({ ...draft, channel: 'takeout' }, 700).lines[1]).not.toHaveProperty('held');
  });

  it('loses no note for the kitchen when its lines are added to an order', () => {
    const draft = { ...draftOf({ ...tea, note: 'No ice' }, soup), note: 'Nut allergy ' };
    const { lines } = additionOf(requestOf(draft, 1800));
    expect(lines.map(({ note }) => note)).toEqual(['No ice · Nut allergy', '']);
  });
});

describe('a draft against the menu', () => {
  const draft = draftOf(soup, soup, tea);

  it('folds options into the total', () => {
    const review = reviewDraft(draft, menuWith());
    expect(review).toMatchObject({ totalCents: 3250, sendable: true, repriced: false });
    expect(review.lines[0]?.optionNames).toEqual(['Large']);
  });

  it('follows a new price, and says so', () => {
    const review = reviewDraft(draft, menuWith({ priceCents: 400 }));
    expect(review).toMatchObject({ totalCents: 3300, sendable: true, repriced: true });
  });

  it.each([
    [{ onSale: false }, 'Tea is not available.'],
    [{ channels: ['delivery'] }, 'Tea is not available.'],
    [null, 'A dish is no longer on the menu.'],
  ])('marks only the line that cannot be had: %j', (change, problem) => {
    const review = reviewDraft(draft, menuWith(change as MenuItem));
    expect(review).toMatchObject({ totalCents: 2900, sendable: false });
    expect(review.lines).toMatchObject([{ problem: null }, { name: 'Tea', problem }]);
  });

  it('shows an unanswered attempt as it was sent', () => {
    const sent = { ...draft, attempt: { key: 'key', body: requestOf(draft, 3250) } };
    const review = reviewDraft(sent, menuWith({ priceCents: 400, onSale: false }));
    expect(review).toMatchObject({ totalCents: 3250, sendable: true, repriced: false });
  });

  it('counts portions across lines', () => {
    const split = draftOf(tea, { ...tea, note: 'No ice' });
    expect(reviewDraft(split, menuWith({ stock: 2 })).totalCents).toBe(700);
    expect(reviewDraft(split, menuWith({ stock: 1 })).lines[1]?.problem).toBe('Tea: only 1 left.');
  });

  it('marks a choice that sold out', () => {
    const choices = size.choices.map((choice) => ({ ...choice, onSale: false }));
    const review = reviewDraft(draft, menuWith({}, { ...size, choices }));
    expect(review.lines[0]?.problem).toBe('Large is sold out for Soup.');
  });

  it('prices a line that is not on the menu as it was typed', () => {
    const corkage = { ...tea, itemId: null, name: 'Corkage', quotedCents: 1000, station: null };
    const typed = draftOf(corkage, corkage, { ...corkage, name: 'Cake' });
    expect(reviewDraft(typed, menuWith())).toMatchObject({ totalCents: 3000, sendable: true });
    expect(requestOf(typed, 3000).lines[0]).toEqual({
      name: 'Corkage',
      priceCents: 1000,
      qty: 2,
      note: '',
      station: null,
    });
  });

  it('asks no address for lines that are added to a delivery', () => {
    const delivery = { ...draft, channel: 'delivery' as const };
    expect(reviewDraft(delivery, menuWith(), { adding: true }).sendable).toBe(true);
  });

  it('needs a dish, and an address for a delivery', () => {
    expect(reviewDraft(draftOf(), menuWith()).sendable).toBe(false);
    const delivery = { ...draft, channel: 'delivery' as const, deliveryAddress: '  ' };
    expect(reviewDraft(delivery, menuWith()).fieldErrors).toEqual({
      deliveryAddress: 'A delivery needs an address.',
    });
  });
});

describe('a due time', () => {
  const now = Date.parse('2027-01-08T23:30Z');
  it.each([
    ['2027-01-09T00:30Z', '23:45', '2027-01-08T23:45Z'],
    ['2027-01-08T23:45Z', '00:30', '2027-01-09T00:30Z'],
    // Just gone by, which the review then refuses.
    ['2027-01-09T00:30Z', '23:15', '2027-01-08T23:15Z'],
    // On a day that somebody chose.
    ['2027-01-12T12:00Z', '23:45', '2027-01-12T23:45Z'],
  ])('of %s, set to %s at 23:30, is %s', (dueAt, time, expected) => {
    expect(Date.parse(withTime(dueAt, time, now, () => 0))).toBe(Date.parse(expected));
  });
});

describe('choosing options', () => {
  it('starts from the defaults, at their price', () => {
    const choices = size.choices.map((choice) => ({ ...choice, isDefault: choice.id === LARGE }));
    const menu = menuWith({}, { ...size, choices });
    expect(lineOf(menu.items.get(SOUP), menu)).toEqual(soup);
  });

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
