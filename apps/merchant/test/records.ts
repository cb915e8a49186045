import type {
  Bill,
  Me,
  Order,
  OrderLine,
  QueueTicket,
  Role,
  Sitting,
  Store,
  StoreStatus,
  Table,
} from '@roq/domain';

const createdAt = '2027-01-08T12:00:00.000Z';
const noCharges = { taxPercent: 0, servicePercent: 0, deliveryFeeCents: 0 };
const today = () => new Date().toISOString().slice(0, 10);

export function aStore(changes: Partial<Store> = {}): Store {
  return {
    id: 'store',
    name: 'Juniper Noodle Bar',
    timeZone: 'UTC',
    currency: 'USD',
    capacity: 20,
    hours: [],
    services: { dineIn: true, takeout: true, delivery: true, reservations: true, queue: true },
    charges: noCharges,
    prepMinutes: 15,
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
    today: today(),
    serviceDate: today(),
    open: true,
    closedReason: null,
    closesAt: null,
    nextOpenAt: null,
    offsets: [{ from: createdAt, minutes: 0 }],
    ...changes,
  };
}

/** All its portions are on the bill `billId`. */
export function aLine({
  billId = 'bill-1',
  ...changes
}: Partial<OrderLine> & { billId?: string } = {}): OrderLine {
  return {
    lineNo: 1,
    itemId: 'dish',
    name: 'Dan dan noodles',
    priceCents: 1250,
    qty: 1,
    note: '',
    options: [],
    station: 'Kitchen',
    state: 'waiting',
    since: createdAt,
    counted: false,
    shares: [{ billId, qty: changes.qty ?? 1, compReason: null }],
    ...changes,
  };
}

export function anOrder(changes: Partial<Order> = {}): Order {
  return {
    id: `order-${changes.number ?? 1}`,
    storeId: 'store',
    version: 1,
    number: '1',
    date: today(),
    serviceDate: today(),
    channel: 'dine_in',
    table: '7',
    tableId: null,
    sittingId: null,
    round: null,
    newcomer: false,
    ticketId: null,
    customerId: 'customer',
    customerName: null,
    phone: null,
    deliveryAddress: null,
    note: '',
    lines: [aLine()],
    removedLines: [],
    totalCents: 1250,
    paid: false,
    state: 'new',
    history: [{ state: 'new', at: createdAt, byMemberId: null }],
    steps: [],
    changes: [],
    pickupCode: 'pickup',
    cancelReason: null,
    writeOffReason: null,
    junk: false,
    createdAt,
    dueAt: null,
    archivedAt: null,
    ...changes,
  };
}

export function aBill(changes: Partial<Bill> = {}): Bill {
  return {
    id: 'bill-1',
    storeId: 'store',
    version: 1,
    state: 'open',
    serviceDate: today(),
    channel: 'dine_in',
    heading: 'Table 7',
    sittingId: null,
    orderId: null,
    splitFromId: null,
    charges: noCharges,
    discount: null,
    subtotalCents: 1250,
    compCents: 0,
    discountCents: 0,
    serviceCents: 0,
    deliveryFeeCents: 0,
    taxCents: 0,
    totalCents: 1250,
    payments: [],
    tipCents: 0,
    coveredCents: 0,
    writeOffReason: null,
    openedAt: createdAt,
    closedAt: null,
    closedOn: null,
    steps: [],
    ...changes,
  };
}

export function aSitting(changes: Partial<Sitting> = {}): Sitting {
  const seatedAt = new Date().toISOString();
  return {
    id: 'sitting-1',
    storeId: 'store',
    version: 1,
    tableIds: ['table-7'],
    formerTableIds: [],
    table: '7',
    seats: null,
    ticketIds: [],
    guests: null,
    serviceDate: today(),
    rounds: 1,
    openedByOrder: false,
    stillSeated: false,
    billShown: false,
    seatedAt,
    lastActiveAt: seatedAt,
    endedAt: null,
    joinedIntoId: null,
    steps: [],
    ...changes,
  };
}

export function aTicket(changes: Partial<QueueTicket> = {}): QueueTicket {
  const takenAt = new Date().toISOString();
  return {
    id: `ticket-${changes.number ?? 1}`,
    storeId: 'store',
    version: 1,
    date: today(),
    serviceDate: today(),
    hour: 12,
    number: 1,
    partySize: 2,
    name: null,
    customerId: 'customer',
    phone: null,
    junk: false,
    state: 'waiting',
    skipReason: null,
    notifiedNear: false,
    note: '',
    heldTableIds: [],
    steps: [],
    calls: 0,
    quotedWaitMinutes: null,
    tableId: null,
    table: null,
    sittingId: null,
    spendCents: null,
    spendSource: null,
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
    seats: null,
    sittingId: null,
    party: null,
    ...changes,
  };
}

/** Only what the Dashboard reads. */
export function aSalesReport(changes: object = {}) {
  return { totalCents: 0, bills: 0, guests: 0, weekBeforeCents: null, ...changes };
}
