// The wait, from playing the room forward: each table that frees goes to the party that it suits.
// Nobody knows which meals will run long or who will give up, so it is played several times, and
// the median is quoted. All times here are minutes from now.
import { usualMealMinutes, type MealLengths } from './habits';
import { isStillExpected, partyForTable, seatsOf, tableSizes, type Room } from './room';
import { MINUTE } from './time';

/** A prime, so that each draw goes through its whole range over the plays. */
const PLAYS = 17;
/** The shape of a log-logistic curve: four meals in five last 0.7 to 1.4 times the median. */
const MEAL_SHAPE = 6;
const MEDIAN_OVER_MEAN = Math.sin(Math.PI / MEAL_SHAPE) / (Math.PI / MEAL_SHAPE);
/** Past this many usual meals, a party is about to go, or has gone and nobody freed its table. */
const OVERDUE = 1.5;
/** Parties like those that joined in this long are expected again, and compete for large tables. */
const ARRIVALS_REPEAT_AFTER = 45;
const MOST_TABLES_JOINED = 4;
const GOLDEN_RATIO = (Math.sqrt(5) + 1) / 2;

export interface WaitingParty {
  partySize: number;
  takenAt: string;
}

interface Party {
  partySize: number;
  /** When it joined the line, or will. */
  at: number;
  /** Its index in today's line, if it is there already. */
  place?: number;
  booked?: true;
}

interface Scene {
  tables: { seats: number; guests: number | null; eaten: number | null; bookings: Party[] }[];
  sizes: number[];
  /** In order of time. */
  parties: Party[];
  mealLengths: MealLengths;
  patience: number;
}

/** Numbers between 0 and 1, spread evenly and not at random: the same room gives the same quote. */
function drawsOf(play: number): () => number {
  let count = 0;
  return () => {
    const stride = 1 + (++count % (PLAYS - 1));
    return 0.01 + 0.98 * ((count * count * GOLDEN_RATIO + (play * stride) / PLAYS) % 1);
  };
}

function chanceOfStaying(joined: number, until: number, patience: number): number {
  return Math.exp((Math.min(joined, 0) ** 2 - (until - joined) ** 2) / patience ** 2);
}

/** The median of the plays, each counting by the chance that the party is still there to be called. */
function quoteFrom(calls: number[], joined: number, patience: number): number {
  const rising = calls.sort((a, b) => a - b);
  const weight = (call: number): number => chanceOfStaying(joined, call, patience);
  let half = rising.reduce((sum, call) => sum + weight(call), 0) / 2;
  const minutes = rising.find((call) => (half -= weight(call)) <= 0) ?? 0;
  return minutes && Math.max(1, Math.round(minutes));
}

/** By halving, since a large room spends most of a play here. */
function putBack<Table extends { freeAt: number }>(soonestLast: Table[], table: Table): void {
  let [low, high] = [0, soonestLast.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((soonestLast[middle] as Table).freeAt < table.freeAt) high = middle;
    else low = middle + 1;
  }
  soonestLast.splice(low, 0, table);
}

/** When each place in the line is called, in one way that the evening could go. */
function playForward(scene: Scene, draw: () => number): number[] {
  const { sizes, parties, mealLengths, patience } = scene;
  const mealLeft = (guests: number | null, eaten = 0): number => {
    const middle = usualMealMinutes(mealLengths, guests) * MEDIAN_OVER_MEAN;
    const share = Math.min(eaten / middle, OVERDUE);
    const luck = draw();
    return middle * (((share ** MEAL_SHAPE + luck) / (1 - luck)) ** (1 / MEAL_SHAPE) - share);
  };

  const soonestLast = scene.tables
    .map(({ seats, guests, eaten, bookings }) => ({
      seats,
      bookings,
      freeAt: eaten === null ? 0 : mealLeft(guests, eaten),
    }))
    .sort((a, b) => a.freeAt - b.freeAt || a.seats - b.seats)
    .reverse();
  const line: Party[] = [];
  const calledAt: number[] = [];
  let uncalled = parties.filter(({ place }) => place !== undefined).length;

  for (let arrived = 0, table; uncalled > 0 && (table = soonestLast.pop());) {
    const now = table.freeAt;
    for (let party; (party = parties[arrived]) && party.at <= now; arrived++) {
      if (party.booked) line.unshift(party);
      else line.push(party);
    }
    const booking = table.bookings[0];
    const party = partyForTable(table, line, sizes);
    if (booking && booking.at <= now + usualMealMinutes(mealLengths, table.seats)) {
      table.bookings = table.bookings.slice(1);
      table.freeAt = Math.max(now, booking.at) + mealLeft(booking.partySize);
    } else if (party) {
      line.splice(line.indexOf(party), 1);
      const stayed = party.booked || draw() < chanceOfStaying(party.at, now, patience);
      if (stayed) table.freeAt += mealLeft(party.partySize);
      if (party.place !== undefined) {
        calledAt[party.place] = now;
        uncalled--;
      }
    } else {
      const { seats } = table;
      const next = parties.find(({ at, partySize }) => at > now && partySize <= seats);
      if (!next) continue;
      table.freeAt = next.at;
    }
    putBack(soonestLast, table);
  }
  return calledAt;
}

/** A party too large for any table, as the shares that the largest tables would take. */
function splitOverTables(partySize: number, largestFirst: number[]): number[] {
  const shares: number[] = [];
  let standing = partySize;
  for (const seats of largestFirst) {
    shares.push(Math.min(standing, seats));
    if ((standing -= seats) <= 0) return shares;
  }
  return [];
}

/** The minutes that each party in line has still to wait. Null for one that the room cannot seat. */
export function estimateWaits(
  room: Room,
  waiting: WaitingParty[],
  patience: number,
  now: number,
): (number | null)[] {
  const fromNow = (instant: string): number => (Date.parse(instant) - now) / MINUTE;
  const expected = room.bookings.filter((booking) => isStillExpected(booking, now));
  const bookedAt = (id: string | null): Party[] =>
    expected
      .filter(({ tableId }) => tableId === id)
      .map(({ partySize, at }) => ({ partySize, at: fromNow(at), booked: true }));

  const largest = room.tables
    .map(seatsOf)
    .sort((a, b) => b - a)
    .slice(0, MOST_TABLES_JOINED);
  const inLine = waiting.flatMap(({ partySize, takenAt }, place): Party[] => {
    const at = Math.min(0, fromNow(takenAt));
    return splitOverTables(partySize, largest).map((share) => ({ partySize: share, at, place }));
  });
  const toCome = inLine
    .filter(({ at }) => at > -ARRIVALS_REPEAT_AFTER && at < 0)
    .map(({ partySize, at }): Party => ({ partySize, at: at + ARRIVALS_REPEAT_AFTER }))
    .concat(bookedAt(null))
    .sort((a, b) => a.at - b.at);
  const scene: Scene = {
    tables: room.tables.map(({ id, seats, party }) => ({
      seats: seatsOf({ seats }),
      guests: party?.guests ?? seats,
      eaten: party && Math.max(0, (now - party.since) / MINUTE),
      bookings: bookedAt(id),
    })),
    sizes: tableSizes(room.tables),
    parties: [...inLine, ...toCome],
    mealLengths: room.mealLengths,
    patience,
  };

  const plays = Array.from({ length: PLAYS }, (_, play) => playForward(scene, drawsOf(play)));
  return waiting.map(({ takenAt }, place) => {
    const calls = plays.map((calledAt) => calledAt[place]).filter((call) => call !== undefined);
    return calls.length > 0 ? quoteFrom(calls, fromNow(takenAt), patience) : null;
  });
}
