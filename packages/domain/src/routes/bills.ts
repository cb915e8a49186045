import { z } from 'zod';
import {
  billCheckoutSchema,
  billSchema,
  compRequestSchema,
  discountRequestSchema,
  itemizedBillSchema,
  splitRequestSchema,
} from '../schemas/bill';
import { byId, id, listOf, paged, reason } from '../schemas/common';
import type { Route } from './route';

const one = {
  method: 'POST',
  access: 'staff',
  params: byId,
  response: itemizedBillSchema,
} as const;

export const bills = {
  list: {
    method: 'GET',
    path: '/bills',
    access: 'staff',
    summary: 'The open bills, without their lines',
    query: paged,
    response: listOf(billSchema),
  },
  get: { ...one, method: 'GET', path: '/bills/:id', summary: 'A bill, open or closed' },
  discount: {
    ...one,
    path: '/bills/:id/discount',
    summary: "Set a bill's discount. 0 takes it off",
    body: discountRequestSchema,
  },
  comp: {
    ...one,
    path: '/bills/:id/comp',
    summary: 'Put portions on the house',
    body: compRequestSchema,
  },
  split: {
    ...one,
    creates: true,
    path: '/bills/:id/split',
    summary: 'Move portions to a new bill, which is the answer',
    body: splitRequestSchema,
  },
  merge: {
    ...one,
    path: '/bills/:id/merge',
    summary: "Put this bill back into another of the same party's, which is the answer",
    body: z.object({ intoBillId: id }),
  },
  checkout: {
    ...one,
    path: '/bills/:id/checkout',
    summary: 'Close a bill as paid, or write it off',
    body: billCheckoutSchema,
  },
  reopen: {
    ...one,
    path: '/bills/:id/reopen',
    summary: 'Take back a checkout. Staff can for as long as any undo, the owner always',
    body: z.object({ reason }),
  },
} as const satisfies Record<string, Route>;
