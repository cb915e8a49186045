import { whatDeletingDoes } from './holidayWords';

const march = (first, last) => ({ startDate: `2027-03-${first}`, endDate: `2027-03-${last}` });

test.each([
  [[march(21, 25)], 'The usual hours then apply to Wed 10 Mar – Sat 20 Mar 2027.'],
  [
    [march('01', 12), march(13, 20)],
    'You stay closed on these days, since another holiday covers them.',
  ],
  [
    [march(11, 18), march(12, 13)],
    'The usual hours then apply to Wed 10 Mar 2027 and Fri 19 Mar – Sat 20 Mar 2027. Another holiday covers the other days.',
  ],
])('deleting a holiday promises only the days that no other covers: %j', (others, words) => {
  expect(whatDeletingDoes(march(10, 20), others)).toBe(words);
});
