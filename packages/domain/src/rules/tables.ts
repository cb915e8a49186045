import type { Order } from '../schemas/order';
import type { Table, TableRange } from '../schemas/table';
import { canCheckOut, oldestFirst } from './orders';
import { HOUR } from './time';

export const SEATING_LASTS = 4 * HOUR;

/** The queue party that the table's next order belongs to. */
export function partyAt(table: Table, now: number): Table['party'] {
  const { party } = table;
  return party && now - Date.parse(party.seatedAt) < SEATING_LASTS ? party : null;
}

export interface TableBill {
  /** The open orders, oldest first. */
  rounds: Order[];
  /** The rounds that hold up a checkout. */
  cooking: Order[];
  totalCents: number;
  party: Table['party'];
  /** Null for a free table. */
  occupiedSince: string | null;
}

export function sumOfTotals(bills: { totalCents: number }[]): number {
  return bills.reduce((sum, { totalCents }) => sum + totalCents, 0);
}

export function billOf(table: Table, openOrders: Order[], now: number): TableBill {
  const rounds = openOrders.filter((order) => order.tableId === table.id).sort(oldestFirst);
  const party = partyAt(table, now);
  const starts = [party?.seatedAt, rounds[0]?.createdAt].filter((start) => start !== undefined);
  return {
    rounds,
    cooking: rounds.filter((order) => !canCheckOut(order)),
    totalCents: sumOfTotals(rounds),
    party,
    occupiedSince: starts.sort()[0] ?? null,
  };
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
