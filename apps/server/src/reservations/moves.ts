// A reservation's steps from state to state, and back.
import {
  alreadyUpdated,
  jointName,
  Refusal,
  RESERVATION_MOVES,
  RESERVATION_STATE_LABELS,
  tableLabel,
  type Reservation,
  type ReservationMove,
  type ReservationState,
} from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import { stepToUndo, withUndo } from '../orders/undoing';
import { seatParty, tablesChosen } from '../tables/seating';
import { unseat } from '../tables/unseating';
import { requireCapacity } from './capacity';
import { tellGuest } from './pushes';

/** The states of which the customer is told. */
const ANSWERS: ReservationState[] = ['accepted', 'declined', 'cancelled'];

function requireMove(
  writer: StoreWriter,
  { state, at }: Reservation,
  next: ReservationState,
): void {
  if (!RESERVATION_MOVES[state].includes(next)) {
    const [from, to] = [state, next].map((each) => RESERVATION_STATE_LABELS[each].toLowerCase());
    throw new Refusal(
      'invalid_transition',
      `This reservation is ${from}, so it cannot become ${to}.`,
    );
  }
  if (next === 'accepted' && at < writer.at) {
    throw new Refusal('invalid_transition', 'That time has passed, so it cannot be accepted.');
  }
}

export async function moveReservation(
  writer: StoreWriter,
  reservation: Reservation,
  { next, overCapacity, ...seating }: ReservationMove,
): Promise<Reservation> {
  const { state, tableId, partySize, steps } = reservation;
  requireMove(writer, reservation, next);
  if (next === 'accepted' && !overCapacity) await requireCapacity(writer, reservation);

  const tables =
    next === 'seated' ? await tablesChosen(writer, seating, tableId ? [tableId] : []) : [];
  const tableIds = tables.map(({ id }) => id);
  const sitting =
    tables[0] &&
    (await seatParty(writer, { tableIds, guests: partySize, occupied: seating.occupied }));
  const text = sitting
    ? `Seated at ${tableLabel(jointName(tables))}`
    : RESERVATION_STATE_LABELS[next];
  const step = { ...writer.step('advanced', text), ...(writer.actor && { before: { state } }) };
  const moved = writer.update('reservation', reservation, {
    state: next,
    sittingId: sitting?.id,
    steps: [...steps, step],
  });
  if (ANSWERS.includes(next)) tellGuest(writer, moved);
  return moved;
}

export async function undoReservation(
  writer: StoreWriter,
  id: string,
  seen: { expectedState: ReservationState; stepNo?: number },
): Promise<Reservation> {
  const reservation = await writer.find('reservation', id);
  if (reservation.state !== seen.expectedState) throw alreadyUpdated(reservation);
  const { before, stepNo, at } = stepToUndo(writer, reservation, seen.stepNo);
  const steps = withUndo(writer, reservation.steps, stepNo);
  if (reservation.sittingId) await unseat(writer, reservation.sittingId, reservation, at);
  const changes = { ...before, sittingId: null, junk: false, steps };
  const undone = writer.update('reservation', reservation, changes);
  if (ANSWERS.includes(reservation.state)) tellGuest(writer, undone);
  return undone;
}
