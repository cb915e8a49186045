import type { BillLine, Me, Member, Passkey, Push, Records, Store, TakenOff } from '@roq/domain';
import type { Generated, Kysely } from 'kysely';

export interface StoreRow extends Store {
  revision: number;
  idClock: number;
  deletedAt: string | null;
  /** When the last of a deleted store's records went. */
  emptiedAt: string | null;
  /** The owner has been mailed about the present run of unanswered orders. */
  ownerWasMailed: boolean;
  /** `rounds` counts from when that order became the newest one waiting. */
  lastReminder: { at: string; newestId: string; rounds: number } | null;
}

export interface OutboxRow {
  id: string;
  storeId: string;
  medium: 'push' | 'mail';
  /** An e-mail address, or the `Topic` whose devices get the push. */
  address: string;
  exceptSessionId: string | null;
  title: string;
  body: string;
  data: Push['data'] | null;
  urgent: boolean;
  createdAt: string;
  expiresAt: string;
  dueAt: string | null;
}

export type StoredTally = [key: string, count: number, amount: number][];

export interface Customer {
  id: string;
  name: string | null;
  pushToken: string | null;
}

/** The records that have a column for each field of their schema. */
export const RECORD_TABLES = {
  order: 'orders',
  bill: 'bills',
  sitting: 'sittings',
  ticket: 'queue_tickets',
  table: 'dining_tables',
  menuItem: 'menu_items',
  category: 'categories',
  optionGroup: 'option_groups',
  reservation: 'reservations',
  announcement: 'announcements',
  holiday: 'holidays',
  invite: 'invites',
  display: 'displays',
} as const;
export type RowType = keyof typeof RECORD_TABLES;
export type TableOf<Type extends RowType> = (typeof RECORD_TABLES)[Type];

/** Columns that only the server sees. Each needs a default, or must allow NULL. */
export type PrivateColumns = Record<RowType, unknown> & {
  /** Kept as they stood when it closed. An open bill's lines are read from its orders. */
  bill: { lines: BillLine[] | null };
  menuItem: { restingSince: string | null; countedForReturn: boolean };
};

export type Tables = {
  [Type in RowType as TableOf<Type>]: Records[Type] & PrivateColumns[Type];
} & {
  users: { id: string; email: string; createdAt: string; formerStore: Me['formerStore'] };
  capped_acts: { id: string; counterHash: string; createdAt: string };
  sign_in_codes: {
    id: string;
    email: string;
    codeHash: string;
    longCodeHash: string;
    wrongTries: number;
    /** A newer code was asked for. */
    replaced: boolean;
    used: boolean;
    createdAt: string;
  };
  sessions: { id: string; tokenHash: string; userId: string; lastUsedAt: string };
  devices: { tokenHash: string; id: string; pushToken: string; sessionId: string };
  passkeys: Passkey & { userId: string; credentialId: string; publicKey: string; counter: number };
  passkey_challenges: { id: string; challenge: string; userId: string | null; createdAt: string };
  customers: Customer & { tokenHash: string; lastUsedAt: string };
  stores: Store & { [Column in Exclude<keyof StoreRow, keyof Store>]: Generated<StoreRow[Column]> };
  members: Omit<Member, 'email' | 'pushToken'>;
  media: {
    id: string;
    storeId: string;
    photo: Buffer;
    thumbnail: Buffer;
    unusedSince: string | null;
  };
  deleted_dishes: { id: string; storeId: string; name: string; createdAt: string };
  /** The sums are null from a change to one of the day's records until they are rebuilt. */
  day_sums: {
    storeId: string;
    date: string;
    changedIn: number;
    sales: StoredTally | null;
    queue: StoredTally | null;
    takenOff: TakenOff[] | null;
  };
  request_origins: {
    recordId: string;
    storeId: string;
    network: string;
    drainedIds: string[];
    createdAt: string;
  };
  display_tokens: { tokenHash: string; storeId: string; displayId: string };
  subscriptions: { storeId: string; customerId: string };
  outbox: OutboxRow;
  idempotency_keys: {
    keyHash: string;
    storeId: string | null;
    bodyHash: string;
    response: unknown;
    createdAt: string;
  };
};

export type Db = Kysely<Tables>;
