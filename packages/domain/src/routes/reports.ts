import { z } from 'zod';
import {
  historyPageSchema,
  historyQuerySchema,
  reportRangeSchema,
  spendReportSchema,
} from '../schemas/report';
import { salesQuerySchema, salesReportSchema } from '../schemas/sales';
import type { Route } from './route';

const ofDays = { method: 'GET', access: 'staff', query: reportRangeSchema } as const;
const csvOfDays = { ...ofDays, produces: 'text/csv', response: z.string() } as const;

export const reports = {
  sales: {
    ...ofDays,
    path: '/reports/sales',
    summary: 'The takings, what sold and what was taken off bills. Staff get today only',
    query: salesQuerySchema,
    response: salesReportSchema,
  },
  salesCsv: {
    ...csvOfDays,
    path: '/reports/sales.csv',
    summary: 'A row for each line of the paid bills. Staff get today only',
  },
  billsCsv: {
    ...csvOfDays,
    path: '/reports/bills.csv',
    summary: 'A row for each closed bill. Staff get today only',
  },
  queueSpend: {
    ...ofDays,
    path: '/reports/queue-spend',
    summary: "The queue's spend and waits. Staff get today only",
    response: spendReportSchema,
  },
  queueSpendCsv: {
    ...csvOfDays,
    path: '/reports/queue-spend.csv',
    summary: 'A row for each ticket. Staff get today only',
  },
  usualSpend: {
    method: 'GET',
    path: '/reports/usual-spend',
    access: 'staff',
    summary: 'The median spend a guest of recent parties; null with too few',
    response: z.object({ perGuestCents: z.int().nullable() }),
  },
  history: {
    method: 'GET',
    path: '/history',
    access: 'staff',
    summary: "A day's archived orders and finished tickets, newest first",
    query: historyQuerySchema,
    response: historyPageSchema,
  },
} as const satisfies Record<string, Route>;
