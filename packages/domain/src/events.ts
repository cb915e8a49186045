// What travels on the WebSocket at /events. Events carry whole records, after their commit.
import { z } from 'zod';
import type { Invite, Member } from './schemas/account';
import type { Announcement } from './schemas/announcement';
import { id } from './schemas/common';
import type {
  CustomerOrder,
  CustomerTicket,
  PublicMenuItem,
  publicStoreSchema,
} from './schemas/customer';
import type { Category, MenuItem, OptionGroup } from './schemas/menu';
import type { Order } from './schemas/order';
import type { Push } from './schemas/push';
import type { Display, DisplayBoard, QueueTicket } from './schemas/queue';
import type { Reservation } from './schemas/reservation';
import type { Holiday, Store } from './schemas/store';
import type { Table } from './schemas/table';

/** A store's records, by the name that their events use. */
export interface Records {
  order: Order;
  ticket: QueueTicket;
  table: Table;
  menuItem: MenuItem;
  category: Category;
  optionGroup: OptionGroup;
  reservation: Reservation;
  announcement: Announcement;
  holiday: Holiday;
  member: Member;
  invite: Invite;
  display: Display;
}
export type RecordType = keyof Records;

type EventsOf<Data> = { [Type in keyof Data]: { type: Type; data: Data[Type] } }[keyof Data];
type Removal = { type: RecordType; id: string };

export type MerchantEvent = EventsOf<Records & { store: Store; removed: Removal; push: Push }>;

export type CustomerEvent = EventsOf<{
  order: CustomerOrder;
  ticket: CustomerTicket;
  reservation: Reservation;
  menuItem: PublicMenuItem;
  category: Category;
  optionGroup: OptionGroup;
  store: z.infer<typeof publicStoreSchema>;
  removed: Removal;
  push: Push;
}>;

export type DisplayEvent = EventsOf<{ board: DisplayBoard }>;

/**
 * `ready` answers the hello, and comes again whenever events may have been missed: refetch on it.
 * `pong` answers `{type: "ping"}`.
 */
export type LinkEvent = { type: 'ready' } | { type: 'pong' };

/** The first message. A customer also names the store to follow. */
export const socketHelloSchema = z.object({ token: z.string().max(200), storeId: id.optional() });

/** Close codes after which reconnecting with the same hello is pointless. */
export const SOCKET_CLOSE = { badHello: 4400, unauthorized: 4401, noStore: 4403 } as const;
