// One way to a quote for the server and for the host's screen, so that the two agree.
import type { QueueTicket } from '../schemas/queue';
import { estimateWaitMinutes } from './queue-pace';
import { tableSizes, type Room, type RoomTable } from './room';
import { isoOf } from './time';
import { estimateWaits, type WaitingParty } from './wait-estimate';

/** What waits are estimated from: the room where its tables have seats, or else the calls' pace. */
export type Forecast = { room: Room; patienceMinutes: number } | { pace: number | null };

export interface Parties {
  called: (WaitingParty & Pick<QueueTicket, 'heldTableIds'>)[];
  /** In the line's order. */
  waiting: WaitingParty[];
}

/** Those who still need a table. A party that was called for none is first to get one. */
export function withoutTable<Called extends Pick<QueueTicket, 'heldTableIds'>, Waiting>(parties: {
  called: Called[];
  waiting: Waiting[];
}): (Called | Waiting)[] {
  return [...parties.called.filter((party) => party.heldTableIds.length === 0), ...parties.waiting];
}

/** The minutes that each waiting party has still to wait; null with too little to go on. */
export function waitsOf(forecast: Forecast, parties: Parties, now: number): (number | null)[] {
  const { waiting } = parties;
  if ('pace' in forecast)
    return waiting.map((_, ahead) => estimateWaitMinutes(ahead + 1, forecast.pace));
  const line = withoutTable(parties);
  return estimateWaits(forecast.room, line, forecast.patienceMinutes, now).slice(
    line.length - waiting.length,
  );
}

/** What to tell a party that joins the line now. */
export function waitOfNewParty(
  forecast: Forecast,
  { called, waiting }: Parties,
  partySize: number,
  now: number,
): number | null {
  const joined = [...waiting, { partySize, takenAt: isoOf(now) }];
  return waitsOf(forecast, { called, waiting: joined }, now).at(-1) ?? null;
}

const MOST_BANDS = 5;

/** The sizes of party that share a wait, one for each size of table: 1-2, 3-4, 5-6. */
export function sizeBands(tables: Pick<RoomTable, 'seats'>[]): { from: number; to: number }[] {
  return tableSizes(tables)
    .filter(Number.isFinite)
    .map((to, index, sizes) => ({ from: (sizes[index - 1] ?? 0) + 1, to }))
    .slice(0, MOST_BANDS);
}
