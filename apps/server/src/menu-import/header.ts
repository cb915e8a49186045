// Finds the row that names the columns, and which column holds what.
import {
  COLUMN_ROLES,
  parseMoney,
  searchKey,
  type ColumnChoice,
  type MenuPreview,
} from '@roq/domain';
import { FORMATS, OWN_SHEET, type Format, type Role } from './formats';

/** How far down a header is looked for. */
export const TOP_ROWS = 30;
const LONGEST_TITLE = 200;

export interface Header {
  format: Format;
  /** Its place among the rows, from 0, or -1 for a sheet that has none. */
  index: number;
  titles: string[];
  /** From 0. A size joins all of its columns, and anything else reads the first. */
  columns: Partial<Record<Role, number[]>>;
}

/** "Price (€):", "Price [Harbour]" and "PRICE " all give "price", and "ItemName" "item name". */
function titleKey(title: string): string {
  return searchKey(title.slice(0, LONGEST_TITLE).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/\(.*\)|\[.*\]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

function columnsTitled(keys: string[], title: string): number[] {
  const fits = (key: string): boolean =>
    title.endsWith('*') ? key.startsWith(title.slice(0, -1)) : key === title;
  return keys.flatMap((key, column) => (fits(key) ? column : []));
}

export function findHeader(rows: string[][]): Header | undefined {
  for (const [index, titles] of rows.slice(0, TOP_ROWS).entries()) {
    const keys = titles.map(titleKey);
    for (const format of FORMATS) {
      if (!format.marks.every((mark) => keys.includes(mark))) continue;
      const columns: Header['columns'] = Object.fromEntries(
        Object.entries(format.columns).map(([role, known]) => [
          role,
          known.flatMap((title) => columnsTitled(keys, title)),
        ]),
      );
      if (columns.name?.length && columns.price?.length) return { format, index, titles, columns };
    }
  }
  return undefined;
}

function isPrice(cell: string, currency: string): boolean {
  return cell !== '' && cell.length < LONGEST_TITLE && parseMoney(cell, currency).ok;
}

/** For titles that no format knows: the first of the widest rows, unless a price is in it. */
export function unknownHeader(rows: string[][], currency: string): Header {
  const widths = rows.slice(0, TOP_ROWS).map((row) => row.filter(Boolean).length);
  const widest = widths.indexOf(Math.max(...widths));
  const titles = rows[widest] ?? [];
  const isDish = titles.some((cell) => isPrice(cell, currency));
  return {
    format: OWN_SHEET,
    index: isDish ? -1 : widest,
    titles: isDish ? [] : titles,
    columns: {},
  };
}

export function columnChoiceOf({ columns }: Header): ColumnChoice {
  const chosen = COLUMN_ROLES.flatMap((role) =>
    (columns[role] ?? []).slice(0, 1).map((column) => [role, column + 1]),
  );
  return Object.fromEntries(chosen);
}

export function withColumnChoice(header: Header, choice: ColumnChoice): Header {
  const found = columnChoiceOf(header);
  const columns = { ...header.columns };
  for (const role of COLUMN_ROLES) {
    const column = choice[role];
    if (column === found[role]) continue;
    columns[role] = column ? [column - 1] : [];
    if (role === 'price') delete columns.localPrice;
    if (role === 'category') delete columns.categoryList;
  }
  return { ...header, columns };
}

function firstRows(rows: string[][], { index }: Header): string[][] {
  return rows.slice(index + 1, index + 1 + TOP_ROWS).filter((row) => row.length > 1);
}

export function describeColumns(rows: string[][], header: Header): MenuPreview['columns'] {
  const first = firstRows(rows, header);
  const length = Math.max(1, header.titles.length, ...first.map((row) => row.length));
  return Array.from({ length }, (_, column) => ({
    title: header.titles[column]?.slice(0, LONGEST_TITLE) ?? '',
    sample: first.find((row) => row[column])?.[column]?.slice(0, LONGEST_TITLE) ?? '',
  }));
}

/** For the owner to confirm. Of two columns of amounts one may be the cost, so neither is offered. */
export function guessColumns(columns: MenuPreview['columns'], currency: string): ColumnChoice {
  const holding = (amounts: boolean): number[] =>
    columns.flatMap(({ sample }, at) =>
      sample && isPrice(sample, currency) === amounts ? at + 1 : [],
    );
  const [prices, [name]] = [holding(true), holding(false)];
  return { name, price: prices.length === 1 ? prices[0] : undefined };
}

/** What the owner should know about the file as a whole. */
export function headerNotes({ format, titles, columns }: Header): string[] {
  const notes: string[] = [];
  if (format.absent && columnsTitled(titles.map(titleKey), format.absent.title).length > 0)
    notes.push(format.absent.note);
  for (const [first = 0, ...others] of [columns.price ?? [], columns.localPrice ?? []]) {
    if (others.length > 0)
      notes.push(`Several columns hold prices, and "${titles[first]}" was read. Check that.`);
  }
  return notes;
}
