import { z } from 'zod';
import { byId, id, listOf, name, paged, partySize, totalCents } from '../schemas/common';
import {
  displayBoardSchema,
  displaySchema,
  partySchema,
  queueTicketSchema,
  spendChangeSchema,
  ticketTransitionSchema,
  ticketUndoSchema,
} from '../schemas/queue';
import { outlookSchema } from '../schemas/reservation';
import { CREATES, type Route } from './route';

export const tickets = {
  list: {
    method: 'GET',
    path: '/queue-tickets',
    access: 'staff',
    summary: "This service's tickets, those still in line, and those served in the last 12 hours",
    query: paged,
    response: listOf(queueTicketSchema),
  },
  get: {
    method: 'GET',
    path: '/queue-tickets/:id',
    access: 'staff',
    summary: 'A ticket of any day',
    params: byId,
    response: queueTicketSchema,
  },
  create: {
    ...CREATES,
    path: '/queue-tickets',
    access: 'staff',
    summary: 'Add a walk-in',
    body: partySchema,
    response: queueTicketSchema,
  },
  update: {
    method: 'PATCH',
    path: '/queue-tickets/:id',
    access: 'staff',
    summary: 'Correct a party, or its quote',
    params: byId,
    body: partySchema.partial(),
    response: queueTicketSchema,
  },
  callNext: {
    method: 'POST',
    path: '/queue-tickets/call-next',
    access: 'staff',
    summary: 'Call the first party in line, or the one that a table suits',
    body: z.object({
      maxPartySize: partySize.optional(),
      tableId: id.optional().describe('It is then held for the party that it suits.'),
    }),
    response: queueTicketSchema,
  },
  callAgain: {
    method: 'POST',
    path: '/queue-tickets/:id/call-again',
    access: 'staff',
    summary: 'Call a called ticket once more',
    params: byId,
    body: z.object({ expectedCalls: z.int() }),
    response: queueTicketSchema,
  },
  transition: {
    method: 'POST',
    path: '/queue-tickets/:id/transition',
    access: 'staff',
    summary: 'Call, serve, skip or restore a ticket',
    params: byId,
    body: ticketTransitionSchema,
    response: queueTicketSchema,
  },
  undo: {
    method: 'POST',
    path: '/queue-tickets/:id/undo',
    access: 'staff',
    summary: 'Take back the last call, seating, skip or restore',
    params: byId,
    body: ticketUndoSchema,
    response: queueTicketSchema,
  },
  outlook: {
    method: 'GET',
    path: '/room-outlook',
    access: 'staff',
    summary: "The next bookings and the store's habits, from which waits are estimated",
    response: outlookSchema,
  },
  bill: {
    method: 'GET',
    path: '/queue-tickets/:id/bill',
    access: 'staff',
    summary: 'What the party ordered at its table',
    params: byId,
    response: z.object({ totalCents, orders: z.int() }),
  },
  setSpend: {
    method: 'PUT',
    path: '/queue-tickets/:id/spend',
    access: 'staff',
    summary: "Record, correct or clear a served ticket's spend",
    params: byId,
    body: spendChangeSchema,
    response: queueTicketSchema,
  },
} as const satisfies Record<string, Route>;

export const displays = {
  list: {
    method: 'GET',
    path: '/displays',
    access: 'owner',
    summary: 'List the door displays',
    response: listOf(displaySchema),
  },
  create: {
    ...CREATES,
    path: '/displays',
    access: 'owner',
    summary: 'Add a door display. Only this answer holds its token',
    body: z.object({ name }),
    response: displaySchema.extend({ token: z.string() }),
  },
  remove: {
    method: 'DELETE',
    path: '/displays/:id',
    access: 'owner',
    summary: 'Revoke a door display',
    params: byId,
    response: displaySchema,
  },
  board: {
    method: 'GET',
    path: '/display',
    access: 'display',
    summary: 'The numbers and the code that a door display shows',
    response: displayBoardSchema,
  },
} as const satisfies Record<string, Route>;
