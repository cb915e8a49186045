import { z } from 'zod';
import { id, instant, name, note, partySize, phone, storeRecord } from './common';
import { seatingFields } from './seating';
import { stepNo, stepSchema } from './step';

const reservationStateSchema = z.enum([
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
    customerId: id.nullable().describe('Null for a booking that staff took.'),
    name,
    partySize,
    at: instant,
    state: reservationStateSchema,
    note,
    phone: z.string().nullable(),
    junk: z.boolean().describe('Dismissed as no real request.'),
    tableId: id.nullable().describe('The table that is kept for it.'),
    sittingId: id.nullable(),
    steps: z.array(
      stepSchema.extend({ before: z.object({ state: reservationStateSchema }).optional() }),
    ),
  })
  .meta({ id: 'Reservation' });
export type Reservation = z.infer<typeof reservationSchema>;

export const newReservationSchema = z.object({
  name,
  partySize,
  at: instant,
  note: note.nullish(),
});

const overCapacity = z.boolean().optional().describe('Confirms going above capacity.');

export const bookingSchema = newReservationSchema.extend({
  phone: phone.nullish(),
  tableId: id.nullish(),
  overCapacity,
});
export type BookingFields = z.infer<typeof bookingSchema>;

export const reservationTransitionSchema = z.object({
  expectedState: reservationStateSchema,
  next: reservationStateSchema,
  overCapacity,
  ...seatingFields.shape,
});
export type ReservationMove = Omit<z.infer<typeof reservationTransitionSchema>, 'expectedState'>;

export const reservationUndoSchema = z.object({ expectedState: reservationStateSchema, stepNo });

export const outlookSchema = z
  .object({
    mealLengths: z
      .tuple([z.int(), z.int(), z.int()])
      .describe('The usual minutes at table of parties of 1-2, of 3-4, and of 5 or more.'),
    patienceMinutes: z.int().describe('The wait by which two parties in three would have left.'),
    bookings: z.array(reservationSchema).describe('Accepted and due soon, the earliest first.'),
  })
  .meta({ id: 'RoomOutlook' });
export type RoomOutlook = z.infer<typeof outlookSchema>;
