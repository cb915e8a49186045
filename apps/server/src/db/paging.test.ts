import { expect, test } from 'vitest';
import { PAGE_BYTES, pageOf } from './paging';

test('a page ends at its size in bytes, and its cursor names its last row', () => {
  const rows = ['a', 'b', 'c'].map((id) => ({ id, note: '麵'.repeat(PAGE_BYTES / 5) }));
  const { items, nextCursor } = pageOf(rows, ({ id }) => [id]);
  expect([items.length, nextCursor]).toEqual([2, 'b']);
  expect(pageOf(rows.slice(2), ({ id }) => [id]).nextCursor).toBeNull();
});
