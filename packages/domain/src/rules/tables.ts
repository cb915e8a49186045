import type { Sitting } from '../schemas/sitting';
import type { Table, TableRange } from '../schemas/table';
import type { ServiceMoment } from './queue';
import { HOUR } from './time';

/** A sitting that owes nothing ends by itself after this long. */
export const SITTING_IDLES_FOR = 4 * HOUR;
const LEFT_OVER_AFTER = 3 * HOUR;

/** Whether an order at its table must be from another party. */
export function isLeftOver(
  sitting: Sitting,
  owes: boolean,
  { now, serviceDate }: ServiceMoment,
): boolean {
  const idle = now - Date.parse(sitting.lastActiveAt);
  if (!owes && idle >= SITTING_IDLES_FOR) return true;
  return sitting.serviceDate < serviceDate && idle >= LEFT_OVER_AFTER;
}

export function isSetAside({ endedAt, tableIds }: Sitting): boolean {
  return endedAt === null && tableIds.length === 0;
}

/** "4", or "13+14" for tables that one party has. */
export function jointName(tables: Pick<Table, 'name'>[]): string {
  return tables.map(({ name }) => name).join('+');
}

/** "Patio" gives "Patio 1"; a single letter gives "A1". */
export function tableNames({ prefix = '', from, to }: TableRange): string[] {
  const start = prefix.length > 1 ? `${prefix} ` : prefix;
  return Array.from({ length: to - from + 1 }, (_, index) => `${start}${from + index}`);
}

/** By name, with "2" before "10". */
export function byTableName(a: Pick<Table, 'name'>, b: Pick<Table, 'name'>): number {
  const key = ({ name }: typeof a): string =>
    name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(8, '0'));
  return key(a) < key(b) ? -1 : 1;
}
