// Seating a party, so that it never inherits another's bill unasked.
import {
  MINUTE,
  Refusal,
  tableLabel,
  type OccupiedChoice,
  type QueueTicket,
  type SeatingFields,
  type Sitting,
  type Table,
} from '@roq/domain';
import { Billing, type SittingBilling } from '../bills/billing';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import { openSitting } from '../sittings/place';
import { claimFromHolders } from '../tickets/holds';
import { stillOwes, vacate } from './leaving';
import { findTables, relocate } from './relocate';

/** Long enough that two hosts cannot give one table away twice. */
const JUST_SEATED = 10 * MINUTE;
const ASK = 'Is this the same party, or a new one?';

interface Seating {
  tableIds: string[];
  guests?: number | null;
  /** It must be served already. */
  ticket?: QueueTicket;
  occupied?: OccupiedChoice;
}

/** The tables that a request names or, if it is silent, those of `keptIds` that still exist. */
export function tablesChosen(
  reader: StoreReader,
  { tableId, tableIds }: SeatingFields,
  keptIds: string[] = [],
): Promise<Table[]> {
  if (!tableIds && tableId === undefined) return reader.findAll('table', keptIds);
  return findTables(reader, tableIds ?? (tableId ? [tableId] : []));
}

function requireUncontested(present: SittingBilling): void {
  const { writer, sitting } = present;
  if (present.owedCents > 0) throw stillOwes(present, ASK);
  if (present.hasClosedBill || writer.now - Date.parse(sitting.seatedAt) >= JUST_SEATED) return;
  throw new Refusal('table_occupied', `${tableLabel(sitting.table)} has just been taken. ${ASK}`, {
    sittingId: sitting.id,
    owedCents: 0,
  });
}

/** A second ticket brings guests of its own. Otherwise these are the people who were there. */
function guestsAfter({ guests, ticketIds }: Sitting, seating: Seating): number | null {
  if (!seating.guests) return guests;
  const more = seating.ticket && ticketIds.length > 0;
  return more ? (guests ?? 0) + seating.guests : Math.max(guests ?? 0, seating.guests);
}

export async function seatParty(writer: StoreWriter, seating: Seating): Promise<Sitting> {
  const { tableIds, ticket, occupied } = seating;
  const tables = await findTables(writer, tableIds);
  await claimFromHolders(writer, tables, occupied !== undefined);
  const presentIds = new Set(tables.flatMap(({ sittingId }) => sittingId ?? []));
  const present = await Promise.all([...presentIds].map((id) => Billing.ofSitting(writer, id)));
  const joined = occupied === 'join' ? present[0] : undefined;
  if (joined && present.length > 1) {
    throw new Refusal('table_occupied', 'Two parties sit at those tables. Join them first.');
  }
  if (!occupied) present.forEach(requireUncontested);
  if (!joined) for (const billing of present) await vacate(billing);

  const seated = writer.step('seated', 'Seated in place of the party before');
  const steps = present.length > 0 ? [{ ...seated, displacedIds: [...presentIds] }] : [];
  const billing =
    joined ?? (await Billing.ofSitting(writer, openSitting(writer, tables, { steps }).id));
  const { sitting } = billing;
  const all = await findTables(writer, [...new Set([...sitting.tableIds, ...tableIds])]);
  await relocate(billing, all, {
    ticketIds: ticket ? [...sitting.ticketIds, ticket.id] : sitting.ticketIds,
    guests: guestsAfter(sitting, seating),
    openedByOrder: false,
    stillSeated: billing.hasClosedBill && billing.openBills.length === 0,
    lastActiveAt: writer.at,
  });
  if (joined) await joined.settle();
  return writer.latest(sitting);
}
