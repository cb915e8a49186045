import type { Reservation, ReservationState } from '../schemas/reservation';
import { HOUR } from './time';

export const RESERVATION_MOVES: Record<ReservationState, ReservationState[]> = {
  pending: ['accepted', 'declined', 'cancelled'],
  accepted: ['seated', 'no_show', 'cancelled'],
  declined: [],
  cancelled: [],
  seated: [],
  no_show: [],
};

export const RESERVATION_STATE_LABELS: Record<ReservationState, string> = {
  pending: 'Pending',
  accepted: 'Accepted',
  declined: 'Declined',
  cancelled: 'Cancelled',
  seated: 'Seated',
  no_show: 'No-show',
};

/** The states whose guests count as booked. */
export const BOOKED_STATES: ReservationState[] = ['accepted', 'seated'];

export function exceedsCapacity(
  { partySize }: Pick<Reservation, 'partySize'>,
  day: { bookedGuests: number; capacity: number },
): boolean {
  return day.bookedGuests + partySize > day.capacity;
}

/** Whether it can still be changed. */
export function isUpcoming({ state }: Pick<Reservation, 'state'>): boolean {
  return RESERVATION_MOVES[state].length > 0;
}

/** The guests booked within an hour of an instant, either way. */
export function guestsAround(reservations: Reservation[], instant: number): number {
  return reservations
    .filter(({ state }) => BOOKED_STATES.includes(state))
    .filter(({ at }) => Math.abs(Date.parse(at) - instant) <= HOUR)
    .reduce((sum, { partySize }) => sum + partySize, 0);
}
