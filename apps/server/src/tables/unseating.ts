// Taking back the seating of a ticket or a reservation.
import { Refusal, tableLabel, undoableStep, type Sitting } from '@roq/domain';
import { Billing } from '../bills/billing';
import type { StoreWriter } from '../db/store-writer';
import { holdTables } from '../sittings/place';
import { areFree, returnTo } from './relocate';

/** Takes a party out of the sitting that it was put in at `at`. Others who sit there stay. */
export async function unseat(
  writer: StoreWriter,
  sittingId: string,
  party: { id: string; partySize: number },
  at: string,
): Promise<void> {
  // A ticket and a reservation can be one party, whose sitting the other's undo has taken away.
  if ((await writer.findAll('sitting', [sittingId])).length === 0) return;
  const { sitting, orders } = await Billing.ofSitting(writer, sittingId);
  const where = tableLabel(sitting.table);
  if (
    sitting.joinedIntoId ||
    sitting.steps.some(({ kind, undone }) => kind === 'joined' && !undone)
  )
    throw new Refusal('cannot_undo', `${where} has joined another party. Undo that first.`);
  if (orders.some(({ state }) => state !== 'cancelled'))
    throw new Refusal('cannot_undo', `${where} has an order, so its seating cannot be undone.`);

  const ticketIds = sitting.ticketIds.filter((id) => id !== party.id);
  if (ticketIds.length > 0 || sitting.seatedAt < at) {
    const broughtGuests = ticketIds.length > 0 && ticketIds.length < sitting.ticketIds.length;
    const guests = broughtGuests ? Math.max(1, (sitting.guests ?? 0) - party.partySize) : undefined;
    const tables = await writer.findAll('table', sitting.tableIds);
    await holdTables(writer, sitting, tables, { ticketIds, guests });
    return;
  }
  const ended = await holdTables(writer, sitting, [], { ticketIds, endedAt: writer.at });
  // It never was, and must count in no report and no estimate. A cancelled order still names it.
  if (orders.length === 0) writer.remove('sitting', ended);
  const displacedIds = sitting.steps.flatMap((step) => step.displacedIds ?? []);
  for (const displaced of await writer.findAll('sitting', displacedIds)) {
    await reseat(writer, displaced, sitting.seatedAt);
  }
}

/** Only a party to which nothing has happened since it gave way, at `at`, gets its tables back. */
async function reseat(writer: StoreWriter, { id, steps }: Sitting, at: string): Promise<void> {
  const step = undoableStep(steps);
  const gaveWay = step?.kind === 'set_aside' || step?.kind === 'ended';
  if (!gaveWay || step.at !== at || !(await areFree(writer, step.before.tableIds))) return;
  await returnTo(
    await Billing.ofSitting(writer, id),
    await writer.findAll('table', step.before.tableIds),
    step.stepNo,
  );
}
