// From a file's bytes to rows of text.
import { execFile } from 'node:child_process';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { LIMITS, Refusal } from '@roq/domain';
import { CsvError, parse } from 'csv-parse';
import { findHeader, TOP_ROWS } from './header';

export interface Sheet {
  /** Only a workbook's sheets have one. */
  name: string | null;
  /** Cells are trimmed, and a row has no empty cells at its end. */
  rows: string[][];
  delimiter?: string;
}

// In a tie the first wins: a comma is the likeliest to be part of a price or a name.
const DELIMITERS = ['\t', ';', '|', ','];
const CHUNK_BYTES = 16 * 1024;
const WORKBOOK_READER = fileURLToPath(new URL('./workbook-reader.js', import.meta.url));
const WORKBOOK_HEAP_MB = 192;
const WORKBOOK_TIMEOUT = 30_000;

const ONLY_THE_MENU = 'Save a copy that holds only the menu, and choose that.';
const REFUSALS = {
  rows: ['too_large', `A menu file can have at most 10,000 rows. ${ONLY_THE_MENU}`],
  columns: [
    'too_large',
    `A menu file can have at most ${LIMITS.menuFileColumns} columns. ${ONLY_THE_MENU}`,
  ],
  unpacked: ['too_large', `A workbook can hold at most 50 MB once unpacked. ${ONLY_THE_MENU}`],
  heavy: ['too_large', `This workbook has too many cells to read. ${ONLY_THE_MENU}`],
  unreadable: [
    'unsupported_media',
    'This file cannot be read. In your spreadsheet, save it as "CSV UTF-8" or as an .xlsx workbook, and choose that.',
  ],
} as const;
type Reason = keyof typeof REFUSALS;

function refusal(reason: Reason): Refusal {
  const [code, message] = REFUSALS[reason];
  return new Refusal(code, message);
}

/** A few kilobytes of workbook can describe gigabytes of cells, so it is read under a cap, apart. */
async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const limits = [LIMITS.menuFileUnpackedBytes, LIMITS.menuFileRows].map(String);
  const reading = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${WORKBOOK_HEAP_MB}`, WORKBOOK_READER, ...limits],
    { env: {}, timeout: WORKBOOK_TIMEOUT, maxBuffer: 2 * LIMITS.menuFileBytes },
  );
  // A reader that dies early also breaks the pipe, and its exit says why.
  reading.child.stdin?.on('error', () => undefined).end(bytes);
  const { stdout } = await reading.catch((error: { code?: unknown; syscall?: string }) => {
    const failedToRun = error.code === 1 || error.syscall !== undefined;
    throw failedToRun ? error : refusal('heavy');
  });
  const sheets = JSON.parse(stdout) as Sheet[] | Reason;
  if (typeof sheets === 'string') throw refusal(sheets);
  if (sheets.some(({ rows }) => rows.some((row) => row.length > LIMITS.menuFileColumns)))
    throw refusal('columns');
  return sheets;
}

/** Without the empty rows that a spreadsheet can leave at the end, which count for no limit. */
function textOf(bytes: Buffer): Buffer {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal('unreadable');
  }
  if (text.includes('\0')) throw refusal('unreadable');
  let end = text.length;
  while (end > 0 && ' \t\r\n,;'.includes(text.charAt(end - 1))) end--;
  const lineEnd = text.slice(end).search(/[\r\n]|$/);
  return Buffer.from(text.slice(0, end + lineEnd));
}

async function* inChunks(text: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < text.length; start += CHUNK_BYTES) {
    yield text.subarray(start, start + CHUNK_BYTES);
    await letOthersRun();
  }
}

/** Fills `rows`, so that those before a fault are there to count. */
async function split(text: Buffer, delimiter: string, rows: string[][]): Promise<void> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    on_record(cells: string[]) {
      const width = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
      if (width > LIMITS.menuFileColumns) throw refusal('columns');
      if (rows.length === LIMITS.menuFileRows) throw refusal('rows');
      rows.push(cells.slice(0, width).map((cell) => cell.trim()));
      return null;
    },
  });
  await pipeline(inChunks(text), parser.resume());
}

/** The one that shows a known header or, failing that, splits the most of the first rows. */
async function delimiterOf(text: Buffer): Promise<string> {
  let best = { delimiter: ',', score: 0 };
  for (const delimiter of DELIMITERS) {
    const rows: string[][] = [];
    // The sample may end inside a quoted cell.
    await split(text.subarray(0, CHUNK_BYTES), delimiter, rows).catch(() => undefined);
    if (findHeader(rows)) return delimiter;
    const score = rows.slice(0, TOP_ROWS).filter((row) => row.length > 1).length;
    if (score > best.score) best = { delimiter, score };
  }
  return best.delimiter;
}

async function readText(bytes: Buffer): Promise<Sheet> {
  const text = textOf(bytes);
  const delimiter = await delimiterOf(text);
  const rows: string[][] = [];
  await split(text, delimiter, rows).catch((error: unknown) => {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal(
      'invalid_request',
      `Row ${rows.length + 1} opens a quotation mark (") that it does not close. Mend it, and try again.`,
    );
  });
  return { name: null, rows, delimiter };
}

/** The sheets that hold anything. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const isZip = bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
  const sheets = isZip ? await readWorkbook(bytes) : [await readText(bytes)];
  return sheets.filter(({ rows }) => rows.some((row) => row.length > 0));
}
