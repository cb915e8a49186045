import { junkRows } from './junkRows';

const from = (network, length) =>
  Array.from({ length }, (_, n) => ({ type: 'order', id: `${network}${n}`, network }));

test('the busiest address comes first, and small or unknown ones share a group', () => {
  const rows = junkRows([...from('a', 5), ...from(null, 6), ...from('b', 2), ...from('c', 9)]);
  expect(rows.flatMap((row) => (row.type === 'group' ? row.title : []))).toEqual([
    '9 from one network',
    '5 from one network',
    '8 from elsewhere',
  ]);
  expect(rows).toHaveLength(3 + 22);
});
