import {
  maxPriceCents,
  nameKey,
  narrow,
  PAUSABLE,
  Refusal,
  requireAmountWithin,
  SOCKET_CLOSE,
  storeSchema,
  type newStoreSchema,
  type Store,
  type storeChangeSchema,
} from '@roq/domain';
import type { z } from 'zod';
import type { AccountCaller } from '../http/callers';
import { newId } from '../db/ids';
import { withoutUndefined } from '../db/sql';
import type { StoreWriter } from '../db/store-writer';
import type { Transaction } from '../db/transaction';
import { withdrawUnsent } from '../outbox/withdraw';
import { newCode } from '../secrets';
import type { Services } from '../services';
import { addMember, membersOf, noteFormerStore } from '../staff/members';
import { checkedZoneName } from '../zones';
import { reprice } from './currency';

export async function createStore(
  { database }: Services,
  transaction: Transaction,
  { user }: AccountCaller,
  { currency = 'USD', queueNotifyAhead = 3, ...fields }: z.infer<typeof newStoreSchema>,
  at: string,
): Promise<Store> {
  const store: Store = {
    ...fields,
    id: newId(),
    timeZone: checkedZoneName(fields.timeZone),
    currency,
    queueNotifyAhead,
    services: { dineIn: false, takeout: false, delivery: false, reservations: false, queue: false },
    charges: { taxPercent: 0, servicePercent: 0, deliveryFeeCents: 0 },
    prepMinutes: 15,
    queueCode: newCode(),
    pausedUntil: null,
    pauseCovers: [...PAUSABLE],
    createdAt: at,
    version: 1,
  };
  transaction.insert('stores', store);
  await addMember(await database.lockStore(transaction, store.id), user.id, 'owner');
  return store;
}

export async function changeStore(
  writer: StoreWriter,
  { services, charges, timeZone, ...changes }: z.infer<typeof storeChangeSchema>,
): Promise<Store> {
  const { store } = writer;
  if (changes.currency && changes.currency !== store.currency)
    await reprice(writer, changes.currency);
  const mostFee = maxPriceCents(changes.currency ?? store.currency);
  requireAmountWithin('deliveryFeeCents', charges?.deliveryFeeCents, mostFee);
  return writer.updateStore({
    ...changes,
    timeZone: timeZone && checkedZoneName(timeZone),
    services: services && { ...store.services, ...withoutUndefined(services) },
    charges: charges && { ...writer.store.charges, ...withoutUndefined(charges) },
  });
}

/** Ends every way into the store, and leaves its records to `purge.ts`. The accounts stay. */
export async function deleteStore(
  writer: StoreWriter,
  { user }: AccountCaller,
  typedName: string,
): Promise<Store> {
  const { transaction, db, store, at } = writer;
  if (nameKey(typedName) !== nameKey(store.name)) {
    throw new Refusal('name_mismatch', "That is not the store's name, so nothing was deleted.");
  }
  const others = (await membersOf(writer))
    .map(({ userId }) => userId)
    .filter((id) => id !== user.id);
  noteFormerStore(writer, others, { name: store.name, reason: 'deleted' });
  transaction.write(
    db.updateTable('stores').set({ name: '', deletedAt: at }).where('id', '=', store.id),
  );
  withdrawUnsent(writer);
  for (const table of ['members', 'invites', 'displays'] as const) {
    transaction.write(db.deleteFrom(table).where('storeId', '=', store.id));
  }
  for (const audience of ['staff', 'displays'] as const) {
    const code = audience === 'staff' ? SOCKET_CLOSE.noStore : SOCKET_CLOSE.unauthorized;
    transaction.notices.push({ kind: 'close', topic: `${audience}:${store.id}`, code });
  }
  return narrow(storeSchema, store);
}
