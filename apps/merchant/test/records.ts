import type { Me, Order, QueueTicket, Role, Store, StoreStatus, Table } from '@roq/domain';

const createdAt = '2027-01-08T12:00:00.000Z';

export function aStore(changes: Partial<Store> = {}): Store {
  return {
    id: 'store',
    name: 'Juniper Noodle Bar',
    timeZone: 'UTC',
    currency: 'USD',
    capacity: 20,
    hours: [],
    services: { dineIn: true, takeout: true, delivery: true, reservations: true, queue: true },
    queueNotifyAhead: 3,
    queueCode: 'code',
    pausedUntil: null,
    pauseCovers: ['orders'],
    createdAt,
    version: 1,
    ...changes,
  };
}

export function aMe(role: Role = 'owner'): Me {
  const email = 'ana@example.com';
  const member = { id: 'member', storeId: 'store', userId: 'user', version: 1 };
  return {
    user: { id: 'user', email },
    member: { ...member, email, role, pushToken: null, active: true },
    store: aStore(),
    invites: [],
  };
}

export function aStatus(changes: Partial<StoreStatus> = {}): StoreStatus {
  const now = new Date().toISOString();
  return {
    now,
    today: now.slice(0, 10),
    open: true,
    closedReason: null,
    closesAt: null,
    nextOpenAt: null,
    offsets: [{ from: createdAt, minutes: 0 }],
    ...changes,
  };
}

export function anOrder(changes: Partial<Order> = {}): Order {
  const line = { lineNo: 1, itemId: 'dish', name: 'Dan dan noodles', priceCents: 1250, qty: 1 };
  return {
    id: `order-${changes.number ?? 1}`,
    storeId: 'store',
    version: 1,
    number: '1',
    date: '2027-01-08',
    channel: 'dine_in',
    table: '7',
    tableId: null,
    round: null,
    ticketId: null,
    customerId: 'customer',
    customerName: null,
    customerPushToken: null,
    deliveryAddress: null,
    note: '',
    lines: [{ ...line, note: '', options: [] }],
    removedLines: [],
    totalCents: 1250,
    state: 'new',
    history: [{ state: 'new', at: createdAt, byMemberId: null }],
    pickupCode: 'pickup',
    cancelReason: null,
    writeOffReason: null,
    createdAt,
    archivedAt: null,
    ...changes,
  };
}

export function aTicket(changes: Partial<QueueTicket> = {}): QueueTicket {
  const takenAt = new Date().toISOString();
  return {
    id: `ticket-${changes.number ?? 1}`,
    storeId: 'store',
    version: 1,
    date: takenAt.slice(0, 10),
    hour: 12,
    number: 1,
    partySize: 2,
    name: null,
    customerId: 'customer',
    customerPushToken: null,
    state: 'waiting',
    skipReason: null,
    notifiedNear: false,
    calls: 0,
    quotedWaitMinutes: null,
    tableId: null,
    table: null,
    spendCents: null,
    spendHistory: [],
    takenAt,
    firstCalledAt: null,
    calledAt: null,
    closedAt: null,
    ...changes,
  };
}

export function aTable(changes: Partial<Table> = {}): Table {
  return {
    id: 'table-7',
    storeId: 'store',
    version: 1,
    name: '7',
    code: 'CODE',
    party: null,
    ...changes,
  };
}
