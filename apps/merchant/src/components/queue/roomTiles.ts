// What each table says to the host, and what a tap on it is for.
import {
  countOf,
  linesIn,
  MINUTE,
  tableOffers,
  usualMealMinutes,
  withoutTable,
  type QueueTicket,
  type Reservation,
  type Room,
} from '@roq/domain';
import type { FloorTable, SeatedParty } from '@/api/floor';
import { keepingOf, type Keeping, type Stand } from '@/api/room';
import type { Tile } from '@/components/tables/GridTile';

export type TableUse =
  | { kind: 'seated'; party: SeatedParty }
  | Keeping
  | { kind: 'offered'; ticket: QueueTicket }
  | { kind: 'free' };

type KnownRoom = Pick<Stand, 'parties' | 'now'> & { room: Room<Reservation> };

/** The party that each free table suits, by the table's id. */
export function offersIn({ room, parties, now }: KnownRoom): Map<string, QueueTicket> {
  return tableOffers(room, withoutTable(parties), now);
}

export function usesOf(floor: FloorTable[], stand: KnownRoom): (FloorTable & { use: TableUse })[] {
  const offers = offersIn(stand);
  function whatFor({ table, party }: FloorTable): TableUse {
    if (party) return { kind: 'seated', party };
    const ticket = offers.get(table.id);
    return keepingOf(table, stand) ?? (ticket ? { kind: 'offered', ticket } : { kind: 'free' });
  }
  return floor.map((place) => ({ ...place, use: whatFor(place) }));
}

/** With no order after this long, the store is not taking the party's orders here. */
const ORDERING_MINUTES = 15;
const FREE_SOON_MINUTES = 5;

function stageOf({ sitting, orders }: SeatedParty, minutes: number, usual: number): string {
  if (sitting.stillSeated) return 'Paid';
  if (sitting.billShown) return 'Bill shown';
  if (orders.some((order) => linesIn(order, 'waiting').length > 0)) return 'Cooking';
  if (minutes >= usual - FREE_SOON_MINUTES) return 'Free soon';
  return sitting.rounds === 0 && minutes < ORDERING_MINUTES ? 'Ordering' : 'Eating';
}

interface Wording {
  labelOf: (ticket: QueueTicket) => string;
  time: (at: string) => string;
  /** The date of a party from an earlier service, or else null. */
  leftOverFrom: (party: SeatedParty) => string | null;
}

export function tileWords(
  { table, use }: FloorTable & { use: TableUse },
  { room, now }: KnownRoom,
  { labelOf, time, leftOverFrom }: Wording,
): Pick<Tile, 'corner' | 'figure' | 'status' | 'tone'> {
  const corner = table.seats ? countOf(table.seats, 'seat') : undefined;
  switch (use.kind) {
    case 'seated': {
      const { guests, seats, seatedAt } = use.party.sitting;
      // `now` is the end of the present minute.
      const minutes = Math.max(0, Math.ceil((now - Date.parse(seatedAt)) / MINUTE) - 1);
      const status = stageOf(use.party, minutes, usualMealMinutes(room.mealLengths, guests));
      return {
        corner: guests && seats ? `${guests}/${seats}` : corner,
        figure: leftOverFrom(use.party) ?? `${minutes} min`,
        status,
        tone: status === 'Cooking' ? 'progress' : 'quiet',
      };
    }
    case 'held':
      return { corner, figure: `No. ${labelOf(use.ticket)}`, status: 'Seat them', tone: 'accent' };
    case 'offered': {
      const verb = use.ticket.state === 'called' ? 'Seat' : 'Call';
      return { corner, figure: 'Free', status: `${verb} No. ${labelOf(use.ticket)}`, tone: 'good' };
    }
    case 'booked': {
      const { at, partySize } = use.booking;
      return { corner, figure: time(at), status: `Booked · ${partySize}`, tone: 'free' };
    }
    case 'free':
      return { corner, figure: 'Free', status: 'Seat guests', tone: 'free' };
  }
}
