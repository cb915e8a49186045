import { z } from 'zod';
import { arrayUpTo, byId, id, listOf, name, paged, partySize, totalCents } from '../schemas/common';
import { orderSchema } from '../schemas/order';
import { queueTicketSchema } from '../schemas/queue';
import { billedSittingSchema, newSittingSchema, tableIds } from '../schemas/sitting';
import { stepNo } from '../schemas/step';
import { seats, tableRangeSchema, tableSchema } from '../schemas/table';
import { resource } from './resource';
import { CREATES, type Route } from './route';

export const tables = {
  ...resource({
    path: '/tables',
    noun: 'a table',
    item: tableSchema,
    create: z.object({ name, seats: seats.optional() }),
    change: z.object({ name, seats }).partial(),
    readers: 'staff',
  }),
  createRange: {
    ...CREATES,
    path: '/tables/range',
    access: 'owner',
    summary: 'Add a run of numbered tables. Names that exist are passed over',
    body: tableRangeSchema,
    response: listOf(tableSchema),
  },
  rotateCode: {
    method: 'POST',
    path: '/tables/:id/rotate-code',
    access: 'owner',
    summary: "Replace a table's code",
    params: byId,
    response: tableSchema,
  },
  move: {
    method: 'POST',
    path: '/tables/:id/move',
    access: 'staff',
    summary: 'Move a party and its open orders to a free table',
    params: byId,
    body: z.object({ toTableId: id }),
    response: z.object({ from: tableSchema, to: tableSchema, orders: z.array(orderSchema) }),
  },
  checkout: {
    method: 'POST',
    path: '/tables/:id/checkout',
    access: 'staff',
    summary: 'Check out every round at a table',
    params: byId,
    body: z.object({
      orderIds: arrayUpTo(id, 1000, 'rounds', 1).describe('The rounds on the bill that was shown.'),
      expectedTotalCents: totalCents.optional().describe("Those rounds' sum."),
    }),
    response: z.object({
      table: tableSchema,
      orders: z.array(orderSchema),
      totalCents: totalCents.describe('What was paid, with its charges.'),
      ticket: queueTicketSchema.nullable().describe('The queue party, with its spend.'),
      ticketBillCents: totalCents.describe("That party's share of its bills. 0 with no party."),
    }),
  },
  free: {
    method: 'POST',
    path: '/tables/:id/free',
    access: 'staff',
    summary: 'End the sitting at a table, if it owes nothing',
    params: byId,
    response: tableSchema,
  },
} as const satisfies Record<string, Route>;

const one = {
  method: 'POST',
  access: 'staff',
  params: byId,
  response: billedSittingSchema,
} as const;

export const sittings = {
  list: {
    method: 'GET',
    path: '/sittings',
    access: 'staff',
    summary: 'The open sittings, with those that are set aside',
    query: paged.extend({
      bills: z.enum(['all', 'none']).optional().describe('`none` leaves each `bills` empty.'),
    }),
    response: listOf(billedSittingSchema),
  },
  get: { ...one, method: 'GET', path: '/sittings/:id', summary: 'A sitting, open or ended' },
  create: {
    ...CREATES,
    path: '/sittings',
    access: 'staff',
    summary: 'Seat walk-ins',
    body: newSittingSchema,
    response: billedSittingSchema,
  },
  update: {
    ...one,
    method: 'PATCH',
    path: '/sittings/:id',
    summary: 'Correct the number of guests, or note that they have seen the bill',
    body: z.object({ guests: partySize.nullable(), billShown: z.boolean() }).partial(),
  },
  move: {
    ...one,
    path: '/sittings/:id/move',
    summary: "Put a party at exactly these tables, each free or the party's own",
    body: z.object({ tableIds }),
  },
  merge: {
    ...one,
    path: '/sittings/:id/merge',
    summary: 'Join this party to another, on one bill. Answers with the joined sitting',
    body: z.object({ intoSittingId: id }),
  },
  leave: {
    ...one,
    path: '/sittings/:id/leave',
    summary: "Free a party's tables. One that owes money needs `setAside`, and stays open",
    body: z.object({ setAside: z.boolean().optional() }),
  },
  undo: {
    ...one,
    path: '/sittings/:id/undo',
    summary: 'Take back the last move, join or leaving. After a checkout, it means "still seated"',
    body: z.object({ stepNo }),
  },
} as const satisfies Record<string, Route>;
