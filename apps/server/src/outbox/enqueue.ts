import { DAY, HOUR, isoOf, MINUTE, type Push, type PushKind } from '@roq/domain';
import type { OutboxRow } from '../db/schema';
import type { StoreWriter } from '../db/store-writer';
import { fitPush } from './fit-push';
import type { Topic } from '../db/notices';

/** How long each kind of push is worth delivering. */
export const PUSH_LIFETIMES: Record<PushKind, number> = {
  new_order: 10 * MINUTE,
  order_reminder: MINUTE,
  staff_order: 10 * MINUTE,
  order_cancelled: 30 * MINUTE,
  reservation_request: DAY,
  test: MINUTE,
  order: HOUR,
  queue_near: 15 * MINUTE,
  queue_turn: 15 * MINUTE,
  queue_waiting: 15 * MINUTE,
  reservation: DAY,
  announcement: DAY,
};

export function isUrgent(kind: PushKind): boolean {
  return kind !== 'announcement';
}

export interface PushDraft {
  title: string;
  body: string;
  data: Omit<Push['data'], 'storeId'>;
  /** The device that caused the push, and so does not need it. */
  exceptSessionId?: string;
}

export function asPush({ id, title, body, data, createdAt }: OutboxRow): Push {
  return { id, title, body, data: data as Push['data'], createdAt };
}

function enqueue(
  writer: StoreWriter,
  lifetime: number,
  message: Omit<OutboxRow, 'id' | 'storeId' | 'createdAt' | 'expiresAt'>,
): OutboxRow {
  const expiresAt = isoOf(writer.now + lifetime);
  const row = {
    id: writer.nextId(),
    storeId: writer.store.id,
    createdAt: writer.at,
    expiresAt,
    ...message,
  };
  // A row is for a courier to deliver, or for a customer's inbox. Staff have no inbox.
  if (row.dueAt || !row.address.startsWith('staff:')) writer.transaction.insert('outbox', row);
  writer.transaction.messages.push(row);
  return row;
}

export function pushTo(writer: StoreWriter, address: Topic, draft: PushDraft): OutboxRow {
  const data = { storeId: writer.store.id, ...draft.data };
  const row = enqueue(writer, PUSH_LIFETIMES[data.kind], {
    medium: 'push',
    address,
    exceptSessionId: draft.exceptSessionId ?? null,
    title: draft.title,
    body: fitPush(draft.title, draft.body),
    data,
    urgent: isUrgent(data.kind),
    dueAt: writer.relaysPushes ? writer.at : null,
  });
  const except = draft.exceptSessionId ? (`session:${draft.exceptSessionId}` as const) : undefined;
  writer.transaction.notices.push({ kind: 'push', topic: address, except, push: asPush(row) });
  return row;
}

export function pushToStaff(writer: StoreWriter, draft: PushDraft): void {
  pushTo(writer, `staff:${writer.store.id}`, draft);
}

/** Walk-ins and orders entered by staff have nobody to tell. */
export function pushToCustomer(
  writer: StoreWriter,
  customerId: string | null,
  draft: PushDraft,
): void {
  if (customerId) pushTo(writer, `customer:${customerId}`, draft);
}

export function mailTo(writer: StoreWriter, address: string, subject: string, text: string): void {
  enqueue(writer, DAY, {
    medium: 'mail',
    address,
    exceptSessionId: null,
    title: subject,
    body: text,
    data: null,
    urgent: false,
    dueAt: writer.at,
  });
}
