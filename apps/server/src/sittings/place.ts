// Which tables a sitting holds. A table and its sitting name each other, and change together here.
import {
  hasSeats,
  jointName,
  seatsOfAll,
  type Sitting,
  type SittingStep,
  type Table,
} from '@roq/domain';
import type { Fields, StoreWriter } from '../db/store-writer';

type Changes = Partial<Fields<'sitting'>>;

function placeOf(tables: Table[]): Pick<Sitting, 'tableIds' | 'table' | 'seats'> {
  const seats = seatsOfAll(tables);
  return {
    tableIds: tables.map(({ id }) => id),
    table: jointName(tables),
    seats: hasSeats(tables) && Number.isFinite(seats) ? seats : null,
  };
}

/** The tables must be free. */
export function openSitting(writer: StoreWriter, tables: Table[], changes: Changes): Sitting {
  const sitting = writer.insert('sitting', {
    ...placeOf(tables),
    formerTableIds: [],
    ticketIds: [],
    guests: null,
    serviceDate: writer.serviceDate,
    rounds: 0,
    openedByOrder: false,
    stillSeated: false,
    billShown: false,
    seatedAt: writer.at,
    lastActiveAt: writer.at,
    endedAt: null,
    joinedIntoId: null,
    steps: [],
    ...changes,
  });
  for (const table of tables) writer.update('table', table, { sittingId: sitting.id });
  return sitting;
}

/** Puts a sitting at exactly these tables, which must be free or its own. */
export async function holdTables(
  writer: StoreWriter,
  given: Sitting,
  tables: Table[],
  changes: Changes = {},
): Promise<Sitting> {
  const sitting = writer.latest(given);
  // With no table, it keeps the name of the last, by which staff know it.
  const place = tables.length > 0 ? placeOf(tables) : { tableIds: [] as string[] };
  const leftIds = sitting.tableIds.filter((id) => !place.tableIds.includes(id));
  const [left, [ticket]] = await Promise.all([
    writer.findAll('table', leftIds),
    writer.findAll('ticket', (changes.ticketIds ?? sitting.ticketIds).slice(0, 1)),
  ]);
  const party = ticket && {
    ticketId: ticket.id,
    number: ticket.number,
    partySize: ticket.partySize,
    seatedAt: sitting.seatedAt,
  };
  for (const table of left) writer.update('table', table, { sittingId: null, party: null });
  for (const table of tables) {
    writer.update('table', table, { sittingId: sitting.id, party: party ?? null });
  }
  const formerTableIds = [...new Set([...sitting.formerTableIds, ...leftIds])];
  return writer.update('sitting', sitting, { ...place, formerTableIds, ...changes });
}

/** A sitting's steps with one more, which an undo can take back to the present tables. */
export function withStep(sitting: Sitting, step: SittingStep): SittingStep[] {
  return [...sitting.steps, { before: { tableIds: sitting.tableIds }, ...step }];
}

export function endSitting(writer: StoreWriter, given: Sitting): Promise<Sitting> {
  const sitting = writer.latest(given);
  const steps = withStep(sitting, writer.step('ended', 'Left'));
  return holdTables(writer, sitting, [], { endedAt: writer.at, steps });
}

/** Counts one more round, and answers with what an order holds as that round. */
export function nextRound(writer: StoreWriter, given: Sitting): Partial<Fields<'order'>> {
  const sitting = writer.latest(given);
  const round = sitting.rounds + 1;
  writer.update('sitting', sitting, { rounds: round, lastActiveAt: writer.at, billShown: false });
  return {
    sittingId: sitting.id,
    round,
    table: sitting.table,
    tableId: sitting.tableIds[0] ?? null,
    ticketId: sitting.ticketIds[0] ?? null,
    serviceDate: sitting.serviceDate,
  };
}
