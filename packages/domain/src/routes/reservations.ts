import { z } from 'zod';
import { byId, date, listOf, paged } from '../schemas/common';
import {
  bookingSchema,
  reservationSchema,
  reservationTransitionSchema,
  reservationUndoSchema,
} from '../schemas/reservation';
import { CREATES, type Route } from './route';

export const reservations = {
  list: {
    method: 'GET',
    path: '/reservations',
    access: 'staff',
    summary: "A day's reservations, with the guests booked",
    query: paged.extend({ date: date.optional().describe('Today when left out.') }),
    response: listOf(reservationSchema).extend({ date, bookedGuests: z.int(), capacity: z.int() }),
  },
  pending: {
    method: 'GET',
    path: '/reservations/pending',
    access: 'staff',
    summary: 'Requests that await an answer, from today on',
    query: paged,
    response: listOf(reservationSchema),
  },
  create: {
    ...CREATES,
    path: '/reservations',
    access: 'staff',
    summary: 'Enter a booking, which is accepted at once',
    body: bookingSchema,
    response: reservationSchema,
  },
  update: {
    method: 'PATCH',
    path: '/reservations/:id',
    access: 'staff',
    summary: 'Change a pending or accepted reservation',
    params: byId,
    body: bookingSchema.partial(),
    response: reservationSchema,
  },
  undo: {
    method: 'POST',
    path: '/reservations/:id/undo',
    access: 'staff',
    summary: "Take back staff's last change of a reservation's state",
    params: byId,
    body: reservationUndoSchema,
    response: reservationSchema,
  },
  transition: {
    method: 'POST',
    path: '/reservations/:id/transition',
    access: 'staff',
    summary: 'Accept, decline, seat or cancel a reservation, or mark a no-show',
    params: byId,
    body: reservationTransitionSchema,
    response: reservationSchema,
  },
} as const satisfies Record<string, Route>;
