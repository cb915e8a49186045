import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  notFound,
  planImport,
  Refusal,
  type ImportProblem,
  type MenuPreview,
  type PreviewQuery,
  type WholeMenu,
} from '@roq/domain';
import { DishCollector } from './dishes';
import { EntryReader } from './entries';
import {
  columnChoiceOf,
  describeColumns,
  findHeader,
  guessColumns,
  headerNotes,
  unknownHeader,
  withColumnChoice,
} from './header';
import { readSheets, type Sheet } from './sheets';

const ROWS_PER_TURN = 100;

function sheetToRead(sheets: Sheet[], asked: string | undefined): Sheet {
  const sheet = asked
    ? sheets.find(({ name }) => name === asked)
    : (sheets.find(({ rows }) => findHeader(rows)) ?? sheets[0]);
  if (!sheet)
    throw asked ? notFound('sheet') : new Refusal('invalid_request', 'This file is empty.');
  if (sheet.rows.some((row) => row.length > 1)) return sheet;
  throw new Refusal(
    'invalid_request',
    'This has only one column. Put a tab or a semicolon between each name and its price.',
  );
}

export async function previewMenu(
  bytes: Buffer,
  query: PreviewQuery,
  menu: WholeMenu,
  currency: string,
): Promise<MenuPreview> {
  const sheets = await readSheets(bytes);
  const sheet = sheetToRead(sheets, query.sheet);
  const known = findHeader(sheet.rows);
  const found = known ?? unknownHeader(sheet.rows, currency);
  const columns = describeColumns(sheet.rows, found);
  const file = { columns, sheet: sheet.name, sheets: sheets.flatMap(({ name }) => name ?? []) };
  const note = (message: string): ImportProblem => ({
    row: Math.max(found.index + 1, 1),
    kind: 'note',
    message,
  });
  if (!known && !query.name) {
    const problems = [note('Say which column holds the name, and which the price.')];
    const chosenColumns = guessColumns(columns, currency);
    return {
      dishes: [],
      problems,
      priceChanges: [],
      headings: [],
      format: null,
      chosenColumns,
      ...file,
    };
  }

  const header = query.name ? withColumnChoice(found, query) : found;
  const reader = new EntryReader(sheet, header);
  const collector = new DishCollector(menu, currency);
  let read = 0;
  for (const entry of reader.entries()) {
    collector.add(entry);
    if (++read % ROWS_PER_TURN === 0) await letOthersRun();
  }
  const dishes = collector.dishes();
  const notes = headerNotes(header);
  const unread = file.sheets.filter((name) => name !== sheet.name);
  if (unread.length > 0)
    notes.push(`Only the sheet "${sheet.name}" was read, and not: ${unread.join(', ')}.`);

  return {
    dishes,
    problems: [...notes.map(note), ...reader.problems, ...collector.problems].sort(
      (a, b) => a.row - b.row,
    ),
    priceChanges: planImport(dishes, menu).flatMap(
      ({ incoming: { name, category }, priceChanges }) =>
        priceChanges.map((change) => ({ name, category, ...change })),
    ),
    headings: reader.headings,
    format: header.format.name,
    chosenColumns: columnChoiceOf(header),
    ...file,
  };
}
