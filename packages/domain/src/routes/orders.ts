import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  arrayUpTo,
  byId,
  id,
  listOf,
  name,
  paged,
  reason,
  scannedCode,
  text,
  totalCents,
} from '../schemas/common';
import {
  orderCheckoutSchema,
  orderSchema,
  orderTransitionSchema,
  staffOrderRequestSchema,
} from '../schemas/order';
import { queueTicketSchema } from '../schemas/queue';
import { tableRangeSchema, tableSchema } from '../schemas/table';
import { resource } from './resource';
import { CREATES, type Route } from './route';

export const orders = {
  list: {
    method: 'GET',
    path: '/orders',
    access: 'staff',
    summary: 'The orders that are not archived, oldest first',
    query: paged,
    response: listOf(orderSchema),
  },
  findByNumber: {
    method: 'GET',
    path: '/orders/search',
    access: 'staff',
    summary: "Orders with a number: open ones first, then the last week's",
    query: z.object({ number: text(20) }),
    response: listOf(orderSchema),
  },
  get: {
    method: 'GET',
    path: '/orders/:id',
    access: 'staff',
    summary: 'An order',
    params: byId,
    response: orderSchema,
  },
  create: {
    ...CREATES,
    path: '/orders',
    access: 'staff',
    summary: 'Enter an order. It starts as accepted',
    body: staffOrderRequestSchema,
    response: orderSchema,
  },
  transition: {
    method: 'POST',
    path: '/orders/:id/transition',
    access: 'staff',
    summary: 'Move an order one step on, or cancel it',
    params: byId,
    body: orderTransitionSchema,
    response: orderSchema,
  },
  checkout: {
    method: 'POST',
    path: '/orders/:id/checkout',
    access: 'staff',
    summary: 'Complete and archive an order, or write it off',
    params: byId,
    body: orderCheckoutSchema,
    response: orderSchema,
  },
  removeLine: {
    method: 'POST',
    path: '/orders/:id/remove-line',
    access: 'staff',
    summary: 'Remove a line before the order is ready',
    params: byId,
    body: z.object({ lineNo: z.int().min(1).max(LIMITS.linesPerOrder), reason }),
    response: orderSchema,
  },
  scan: {
    method: 'POST',
    path: '/orders/scan',
    access: 'staff',
    summary: 'Find an order by its pickup code',
    body: z.object({ code: scannedCode }),
    response: orderSchema,
  },
} as const satisfies Record<string, Route>;

export const tables = {
  ...resource({
    path: '/tables',
    noun: 'a table',
    item: tableSchema,
    create: z.object({ name }),
    change: z.object({ name }),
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
      expectedTotalCents: totalCents.optional(),
    }),
    response: z.object({
      table: tableSchema,
      orders: z.array(orderSchema),
      totalCents,
      ticket: queueTicketSchema.nullable().describe('The queue party, whose spend can follow.'),
      ticketBillCents: totalCents.describe(
        "All of that party's orders, which its spend stands in for. 0 with no party.",
      ),
    }),
  },
  free: {
    method: 'POST',
    path: '/tables/:id/free',
    access: 'staff',
    summary: "End a queue party's link to a table",
    params: byId,
    response: tableSchema,
  },
} as const satisfies Record<string, Route>;
