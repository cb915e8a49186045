// CSV that opens rightly in a spreadsheet, with users' text staying text.
import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';

// Semicolons are quoted too, since some spreadsheets split on them.
const FORMAT = {
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[;\t\r\n]/,
} as const;

/** The byte-order mark is what makes Excel read other scripts rightly. */
export function csvHeader(titles: string[]): string {
  return stringify([titles], { ...FORMAT, bom: true });
}

export function csvRows(rows: unknown[][]): string {
  return stringify(rows, FORMAT);
}

export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  parts: Iterable<string> | AsyncIterable<string>,
): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('Content-Disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(parts, { objectMode: false }));
}
