// Runs as a process of its own: a workbook comes in on stdin, and its sheets leave as JSON.
// Plain JavaScript, so that Node runs it alike from the source and from the bundle.
import process from 'node:process';
import { buffer } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

const [mostBytes, mostRows] = process.argv.slice(2).map(Number);

function textOf(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '';
  // A spreadsheet shows 15 digits, and hides the binary noise beyond them.
  return String(typeof cell === 'number' ? Number(cell.toPrecision(15)) : (cell ?? ''));
}

function unpackedBytes(bytes) {
  let total = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => void (total += originalSize) });
  return total;
}

async function read(bytes) {
  if (unpackedBytes(bytes) > mostBytes) return 'unpacked';
  const sheets = await readWorkbook(bytes);
  if (sheets.reduce((rows, { data }) => rows + data.length, 0) > mostRows) return 'rows';
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) =>
      row.slice(0, row.findLastIndex((cell) => cell !== null) + 1).map(textOf),
    ),
  }));
}

const answer = await read(await buffer(process.stdin)).catch(() => 'unreadable');
process.stdout.write(JSON.stringify(answer));
