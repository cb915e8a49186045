import { looseEnds } from './looseEnds';
import { takingsCaption, takingsTitle } from './takingsWords';

const DAY = '2027-01-08';
const record = (id, more = {}): any => ({ id, serviceDate: DAY, sittingId: null, ...more });
const order = (id, state, more = {}) =>
  record(id, {
    state,
    channel: 'takeout',
    number: id,
    table: null,
    lines: [{ shares: [{ billId: `bill of ${id}` }] }],
    ...more,
  });

test('each thing that is still open is listed once, at the step that settles it', () => {
  const ends = looseEnds(
    {
      bills: [
        record('forgotten', { serviceDate: '2027-01-07', sittingId: 'eating' }),
        record('for tomorrow', { serviceDate: '2027-01-09' }),
        record('bill of new'),
      ],
      orders: [
        order('new', 'new'),
        order('round', 'preparing', { sittingId: 'eating' }),
        order('paid first', 'ready', { paid: true }),
      ],
      sittings: [record('eating'), record('lingering', { table: '4' })],
      missingSpend: [record('at the counter')],
      tickets: [record('first', { state: 'called' }), record('second', { state: 'waiting' })],
    },
    DAY,
  );
  expect(ends.map(({ kind, id }) => `${kind}: ${id}`)).toEqual([
    'bill: forgotten',
    'order: new',
    'order: paid first',
    'table: lingering',
    'spend: at the counter',
    'line: line',
  ]);
  expect(ends.at(-1).state).toBe('2 parties in line');
});

test('a day is compared with the week before only once it is over', () => {
  const byHour = [{ hour: 17 }, { hour: 23 }];
  const day: any = { from: DAY, to: DAY, bills: 86, guests: 174, totalCents: 10_800, byHour };
  const report = { ...day, weekBeforeCents: 10_000 };
  expect(takingsTitle(report)).toBe('Takings · 17:00 to 00:00');
  expect(takingsCaption(report, false, 'USD')).toBe('86 bills · 174 guests · 8% above last Friday');
  expect(takingsCaption(report, true, 'USD')).toMatch(/\$100.00 in all last Friday$/);
  expect(takingsCaption({ ...day, weekBeforeCents: 0 }, false, 'USD')).toMatch(/guests$/);
});
