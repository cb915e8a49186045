// What one row's cells say.
import { LIMITS, nameKey, searchKey } from '@roq/domain';
import { compile } from 'html-to-text';
import type { Role } from './formats';
import type { Header } from './header';

export type Cells = Record<Exclude<Role, 'localPrice' | 'categoryList'>, string>;

/** Far past any limit, so that the work on one cell is bounded. */
const LONGEST_CELL = 10 * LIMITS.note;
const YES = new Set('y yes true 1 x ✓ ✔ on available si s sim oui ja j ya 是'.split(' '));
const NO = new Set([
  'sold out',
  ...'n no false 0 off unavailable nao non nein tidak 否'.split(' '),
]);
const HTML = /<\/[a-z]+\d?>|<br ?\/?>|&(#\d+|#x[\da-f]+|[a-z]+);/i;

/** Whether it starts with the apostrophe that keeps a spreadsheet from running it as a formula. */
export function isEscaped(cell: string): boolean {
  return /^'+[=+\-@\t\r＝＋－＠]/.test(cell);
}

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 20 },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
    ...['p', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
  ],
});

/** Equal for the ways in which one label gets typed down a column. */
export function labelKey(label: string): string {
  return nameKey(label).replace(/(?<=.)\.$/, '');
}

/** Undefined when empty, and null when it is neither yes nor no. */
export function yesOrNo(cell: string): boolean | undefined | null {
  if (cell === '') return undefined;
  const key = searchKey(cell).replace(/\.0*$/, '');
  return YES.has(key) || (NO.has(key) ? false : null);
}

export function cellsOf(row: string[], { columns, format }: Header): Cells {
  function cellAt(column = -1): string {
    const cell = row[column]?.slice(0, LONGEST_CELL) ?? '';
    return isEscaped(cell) ? cell.slice(1) : cell;
  }
  const cell = (role: Role): string => cellAt(columns[role]?.[0]);
  const tidy = (text: string): string =>
    format.verbatim ? text : text.normalize('NFC').replace(/\s+/g, ' ').trim();

  const category = tidy(cell('category') || cell('categoryList').replace(/,.*/s, ''));
  const description = cell('description');
  const isHtml = !format.verbatim && HTML.test(description);
  return {
    name: tidy(cell('name')),
    price: cell('localPrice') || cell('price'),
    category: format.categoryNoise ? category.replace(format.categoryNoise, '') : category,
    description: isHtml ? htmlToText(description).replaceAll('\u00a0', ' ').trim() : description,
    size: tidy((columns.size ?? []).map(cellAt).filter(Boolean).join(' / ')),
    onSale: cell('onSale'),
    handle: labelKey(cell('handle')),
    archived: cell('archived'),
    modifier: cell('modifier'),
  };
}

/** In a file split on commas, an unquoted 6,50 or 1,200 falls into two cells. */
export function splitPrice(row: string[], { columns, titles }: Header): string | undefined {
  const column = columns.price?.[0] ?? -1;
  const [whole = '', rest = ''] = row.slice(column);
  const spills =
    row.length > titles.length || !titles[column + 1] || columns.description?.[0] === column + 1;
  const fits = /^\D{0,4}\d+$/.test(whole) && /^(\d{1,3}(\.\d+)?|-) ?[^\d\p{L}]?$/u.test(rest);
  return spills && fits && (rest !== '-' || row.length > titles.length)
    ? `${whole},${rest}`
    : undefined;
}
