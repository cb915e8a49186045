import { z } from 'zod';
import { id, instant, name, note, partySize, storeRecord } from './common';

export const reservationStateSchema = z.enum([
  'pending',
  'accepted',
  'declined',
  'cancelled',
  'seated',
  'no_show',
]);
export type ReservationState = z.infer<typeof reservationStateSchema>;

export const reservationSchema = storeRecord
  .extend({
    customerId: id,
    name,
    partySize,
    at: instant,
    state: reservationStateSchema,
    note,
    phone: z.string().nullable(),
    junk: z.boolean().describe('Dismissed as no real request.'),
    sittingId: id.nullable(),
  })
  .meta({ id: 'Reservation' });
export type Reservation = z.infer<typeof reservationSchema>;

export const newReservationSchema = z.object({
  name,
  partySize,
  at: instant,
  note: note.nullish(),
});

export const reservationTransitionSchema = z.object({
  expectedState: reservationStateSchema,
  next: reservationStateSchema,
  overCapacity: z.boolean().optional().describe('Confirms accepting above capacity.'),
});
