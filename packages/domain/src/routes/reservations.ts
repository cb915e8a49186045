import { z } from 'zod';
import { byId, date, listOf, paged } from '../schemas/common';
import { reservationSchema, reservationTransitionSchema } from '../schemas/reservation';
import type { Route } from './route';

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
