// Making a reservation, by a customer's request or by phone, and changing its details.
import {
  isBookable,
  isoOf,
  isUpcoming,
  Refusal,
  RESERVATION_STATE_LABELS,
  type BookingFields,
  type Calendar,
  type Reservation,
} from '@roq/domain';
import type { Customer } from '../db/schema';
import type { StoreWriter } from '../db/store-writer';
import { calendarOf, requireOpen, storeClosed } from '../stores/opening';
import { requireCapacity } from './capacity';
import { tellGuest, tellStaffOfRequest } from './pushes';

function requireBookable({ now }: StoreWriter, calendar: Calendar, at: string): void {
  if (Date.parse(at) < now) throw new Refusal('invalid_request', 'at: That time has passed.');
  if (!isBookable(calendar, Date.parse(at))) throw storeClosed('closed_day');
}

async function book(
  writer: StoreWriter,
  booking: BookingFields,
  customer?: Customer,
): Promise<Reservation> {
  const { name, partySize, at, note, phone, tableId, overCapacity } = booking;
  const calendar = await calendarOf(writer);
  requireBookable(writer, calendar, at);
  requireOpen(writer, calendar, 'reservations', customer ? 'customer' : 'staff');
  if (tableId) await writer.find('table', tableId);
  if (!customer && !overCapacity) await requireCapacity(writer, booking);
  return writer.insert('reservation', {
    name,
    partySize,
    at: isoOf(Date.parse(at)),
    note: note ?? '',
    phone: phone || null,
    tableId: tableId ?? null,
    customerId: customer?.id ?? null,
    state: customer ? 'pending' : 'accepted',
    junk: false,
    sittingId: null,
    steps: customer ? [] : [writer.step('advanced', 'Booked')],
  });
}

export async function requestReservation(
  writer: StoreWriter,
  request: BookingFields,
  customer: Customer,
): Promise<Reservation> {
  const reservation = await book(writer, request, customer);
  tellStaffOfRequest(writer, reservation);
  return reservation;
}

export function enterBooking(writer: StoreWriter, booking: BookingFields): Promise<Reservation> {
  return book(writer, booking);
}

export async function changeBooking(
  writer: StoreWriter,
  id: string,
  { overCapacity, note, phone, ...changes }: Partial<BookingFields>,
): Promise<Reservation> {
  const before = await writer.find('reservation', id);
  if (!isUpcoming(before)) {
    const state = RESERVATION_STATE_LABELS[before.state].toLowerCase();
    throw new Refusal('invalid_transition', `This reservation is ${state}, so it cannot change.`);
  }
  const at = isoOf(Date.parse(changes.at ?? before.at));
  const partySize = changes.partySize ?? before.partySize;
  if (at !== before.at) requireBookable(writer, await calendarOf(writer), at);
  if (changes.tableId) await writer.find('table', changes.tableId);
  if (before.state === 'accepted' && !overCapacity)
    await requireCapacity(writer, { at, partySize }, before);

  const changed = writer.update('reservation', before, {
    ...changes,
    at,
    note: note === null ? '' : note,
    phone: phone === '' ? null : phone,
  });
  if (at !== before.at || partySize !== before.partySize) tellGuest(writer, changed, 'changed');
  return changed;
}
