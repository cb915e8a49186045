import type { RecordType } from '@roq/domain';

/** The key of every query. */
export const keys = {
  me: ['me'],
  status: ['status'],
  serverWarnings: ['serverWarnings'],
  unanswered: ['unanswered'],
  bookedDays: ['bookedDays'],
  testAlerts: ['testAlerts'],
  passkeys: ['passkeys'],
  list: (type: RecordType) => ['list', type],
  record: (type: RecordType, id: string) => ['record', type, id],
  itemized: (type: 'bill' | 'sitting', id: string | undefined) => ['itemized', type, id],
  cancellation: (id: string) => ['cancellation', id],
  ticketBill: (id: string) => ['ticketBill', id],
  displayBoard: (token: string) => ['displayBoard', token],
  outlook: ['outlook'],
  usualSpend: ['usualSpend'],
  spendReport: (from: string, to: string) => ['spendReport', from, to],
  salesReport: (from: string, to: string, takenOff = 'all') => ['salesReport', from, to, takenOff],
  reservations: (date: string) => ['reservations', date],
  history: (date: string, channel: string | undefined) => ['history', date, channel],
} as const;
