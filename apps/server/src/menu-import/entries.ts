// Sorts a sheet's rows into dishes' rows, headings and what is left out, and fills in what a row
// leaves to those above it.
import { nameKey, type ImportProblem, type MenuPreview } from '@roq/domain';
import { cellsOf, splitPrice, yesOrNo, type Cells } from './cells';
import type { Header } from './header';
import type { Sheet } from './sheets';

export interface Entry extends Cells {
  row: number;
  priceIsSplit?: boolean;
}

interface Line {
  row: number;
  values: string[];
  afterGap: boolean;
  /** What it says, if it says only one thing. */
  lone: string | undefined;
}

const TOTAL = /^(grand |sub ?)?(total|sum)s?:?$/i;

/** A row of dashes is as good as an empty one. */
function isBlank(values: string[] = []): boolean {
  return values.every((value) => /^[-–—=_*#:.~+|`\s]*$/.test(value));
}

function loneText(values: string[], { columns }: Header): string | undefined {
  const read = Object.values(columns).flatMap(([column = -1]) => values[column] || []);
  const [only, ...others] = read.length > 0 ? read : values.filter(Boolean);
  return others.length === 0 ? only : undefined;
}

/** Set off by capitals, a colon or dashes. */
function isEmphatic(text: string): boolean {
  return /^[-–—=*#]|:$/.test(text) || (text === text.toUpperCase() && text !== text.toLowerCase());
}

/** "--- Soups ---" and "Soups:" are the category "Soups". */
function headingName(text: string): string {
  return text
    .slice(0, 200)
    .normalize('NFC')
    .replace(/^[-–—=*#\s]+|[-–—=*#:\s]+$/g, '')
    .replace(/\s+/g, ' ');
}

export class EntryReader {
  readonly problems: ImportProblem[] = [];
  readonly headings: MenuPreview['headings'] = [];
  private readonly lines: Line[];
  private readonly hasCategories: boolean;
  /** How the sheet sets its headings off. */
  private readonly style: 'emphatic' | 'gaps' | 'plain';
  private readonly byHandle = new Map<string, Entry>();
  private previous?: Entry;
  private category = '';

  constructor(
    private readonly sheet: Sheet,
    private readonly header: Header,
  ) {
    const { rows } = sheet;
    this.lines = rows.flatMap((values, index) =>
      index <= header.index || isBlank(values)
        ? []
        : {
            row: index + 1,
            values,
            afterGap: isBlank(rows[index - 1]),
            lone: loneText(values, header),
          },
    );
    const column = header.columns.category?.[0] ?? -1;
    this.hasCategories = this.lines.some(({ values }) => values[column]);
    const [first, ...later] = this.lines.filter(({ lone }) => lone);
    const gapped = 2 * later.filter(({ afterGap }) => afterGap).length >= later.length;
    this.style = isEmphatic(first?.lone ?? '') ? 'emphatic' : gapped ? 'gaps' : 'plain';
  }

  *entries(): Generator<Entry> {
    for (const [at, line] of this.lines.entries()) {
      const { row, values } = line;
      const cells = cellsOf(values, this.header);
      const next = this.lines[at + 1];
      const reason = this.whyLeftOut(cells, line, next);
      if (reason) this.problems.push({ row, kind: 'left_out', message: `${reason} Left out.` });
      else if (this.isHeading(cells, line, next)) {
        this.category = headingName(line.lone ?? '');
        this.headings.push({ row, name: this.category });
        this.previous = undefined;
      } else yield this.filledIn({ ...cells, row }, values);
    }
  }

  private whyLeftOut(cells: Cells, line: Line, next: Line | undefined): string | undefined {
    const { format, titles, columns } = this.header;
    const name = cells.name.slice(0, 60) || 'This row';
    if (yesOrNo(cells.archived)) return `${name} is archived.`;
    if (yesOrNo(cells.modifier)) return `${name} is a modifier, not a dish.`;
    const repeats = ([column = -1]: number[] = []): boolean =>
      Boolean(titles[column]) && line.values[column] === titles[column];
    if (repeats(columns.name) && repeats(columns.price)) return 'The column titles come again.';
    const label = line.values.find(Boolean) ?? '';
    const endsBlock = !next || next.afterGap || next.lone !== undefined;
    if (!format.verbatim && endsBlock && TOTAL.test(label)) return 'This is a total, not a dish.';
    return undefined;
  }

  /**
   * A name with no price may also be a dish. It is a heading only with dishes under it, and where
   * it starts the list, follows a gap, or looks like the sheet's other headings.
   */
  private isHeading(cells: Cells, line: Line, next: Line | undefined): boolean {
    if (!this.header.format.handMade || !line.lone || cells.price || cells.size) return false;
    if (cells.category) return true;
    if (cells.description || this.hasCategories || !next || next.lone) return false;
    if (!this.previous || line.afterGap) return true;
    if (this.headings.length === 0) return false;
    return this.style === 'plain' || (isEmphatic(line.lone) && this.style === 'emphatic');
  }

  private filledIn(entry: Entry, values: string[]): Entry {
    const above = entry.handle ? this.byHandle.get(entry.handle) : this.previous;
    if (above && !entry.name && entry.size) {
      entry.name = above.name;
      entry.category ||= above.category;
    }
    if (this.header.format.handMade) this.category = entry.category ||= this.category;
    const split = this.sheet.delimiter === ',' && splitPrice(values, this.header);
    if (split) Object.assign(entry, { price: split, description: '', priceIsSplit: true });
    if (entry.handle && nameKey(entry.name)) this.byHandle.set(entry.handle, entry);
    return (this.previous = entry);
  }
}
