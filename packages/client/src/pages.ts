import type { Page } from '@roq/domain';

/** Follows `nextCursor` to the end. Other fields, such as a day's total, are the last page's. */
export async function readAllPages<List extends Page<unknown>>(
  readPage: (cursor: string | undefined) => Promise<List>,
): Promise<List> {
  let page = await readPage(undefined);
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await readPage(page.nextCursor);
    items.push(...page.items);
  }
  return { ...page, items };
}
