import { z } from 'zod';
import { listOf, text } from '../schemas/common';
import { erasureSchema, guestSchema, guestSearchSchema } from '../schemas/guest';
import { dismissalSchema, unansweredSchema } from '../schemas/unanswered';
import type { Route } from './route';

export const unanswered = {
  list: {
    method: 'GET',
    path: '/unanswered',
    access: 'staff',
    summary: "Customers' new orders, waiting tickets and requests to reserve, up to 500 of each",
    response: listOf(unansweredSchema),
  },
  dismiss: {
    method: 'POST',
    path: '/unanswered/dismiss',
    access: 'staff',
    summary: 'Dismiss them as junk. One that has been answered since is left as it is',
    body: dismissalSchema,
    response: z.object({ dismissed: z.int() }),
  },
} as const satisfies Record<string, Route>;

export const guests = {
  search: {
    method: 'GET',
    path: '/guests',
    access: 'owner',
    summary: 'The 50 latest customers with this in their name, phone or address',
    query: guestSearchSchema,
    response: listOf(guestSchema),
  },
  erase: {
    method: 'POST',
    path: '/guests/erase',
    access: 'owner',
    summary: "Erase one customer's name, phone and address from their closed records",
    body: z.object({ key: text(64) }),
    response: erasureSchema,
  },
} as const satisfies Record<string, Route>;
