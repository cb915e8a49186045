import { z } from 'zod';
import { LIMITS } from '../limits';
import { itemizedBillSchema } from '../schemas/bill';
import {
  arrayUpTo,
  byId,
  id,
  instant,
  lineNo,
  listOf,
  paged,
  phone,
  scannedCode,
  text,
} from '../schemas/common';
import { lineStateSchema } from '../schemas/line';
import {
  addLinesSchema,
  lineChangeSchema,
  lineRemovalSchema,
  orderCheckoutSchema,
  orderSchema,
  orderStateSchema,
  orderTransitionSchema,
  staffOrderRequestSchema,
} from '../schemas/order';
import { stepNo } from '../schemas/step';
import { CREATES, type Route } from './route';

const change = { method: 'POST', access: 'staff', params: byId, response: orderSchema } as const;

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
    summary: 'Remove some or all of a line, until it is paid',
    params: byId,
    body: lineRemovalSchema,
    response: orderSchema,
  },
  update: {
    ...change,
    method: 'PATCH',
    path: '/orders/:id',
    summary: "Change an order's promised time or phone number",
    body: z.object({ dueAt: instant, phone: phone.nullable() }).partial(),
  },
  addLines: {
    ...change,
    path: '/orders/:id/add-lines',
    summary: 'Add lines to an open order, even after closing time',
    body: addLinesSchema,
  },
  changeLine: {
    ...change,
    method: 'PATCH',
    path: '/orders/:id/lines/:lineNo',
    summary: "Change a line's quantity, note or options. A lower quantity is kept as a removal",
    params: byId.extend({ lineNo: z.coerce.number<number>().pipe(lineNo) }),
    body: lineChangeSchema,
  },
  markLines: {
    ...change,
    path: '/orders/:id/mark-lines',
    summary: "Hold, fire, tick or serve lines. The order's state follows them",
    body: z.object({
      lineNos: arrayUpTo(lineNo, LIMITS.linesPerOrder, 'lines', 1),
      state: lineStateSchema,
      expectedStates: arrayUpTo(lineStateSchema, 4, 'states')
        .optional()
        .describe('409 if a line is in neither one of these nor the new state.'),
    }),
  },
  acknowledge: {
    ...change,
    path: '/orders/:id/seen',
    summary: 'Say that a station has seen these changes',
    body: z.object({ changeIds: arrayUpTo(id, 1000, 'changes', 1) }),
  },
  move: {
    ...change,
    path: '/orders/:id/move',
    summary: 'Move one round to another table, and to its party',
    body: z.object({ toTableId: id }),
  },
  newParty: {
    ...change,
    path: '/orders/:id/new-party',
    summary: "Start a new sitting with a newcomer's round, and set the old one aside",
  },
  undo: {
    ...change,
    path: '/orders/:id/undo',
    summary: 'Take back the last step. For a checkout, that reopens the bill',
    body: z.object({ expectedState: orderStateSchema, stepNo }),
  },
  bill: {
    method: 'GET',
    path: '/orders/:id/bill',
    access: 'staff',
    summary: 'The first bill that an order is on. A cancelled order has none',
    params: byId,
    response: itemizedBillSchema,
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
