// What travels on the WebSocket at /events. Events carry whole records, after their commit.
import { z } from 'zod';
import type { Records, RecordType } from './records';
import { id } from './schemas/common';
import type {
  CustomerOrder,
  CustomerReservation,
  CustomerTicket,
  PublicMenuItem,
  publicStoreSchema,
} from './schemas/customer';
import type { Category, OptionGroup } from './schemas/menu';
import type { Push } from './schemas/push';
import type { DisplayBoard } from './schemas/queue';
import type { Store } from './schemas/store';

type EventsOf<Data> = { [Type in keyof Data]: { type: Type; data: Data[Type] } }[keyof Data];
type Removal = { type: RecordType; id: string };

export type MerchantEvent = EventsOf<Records & { store: Store; removed: Removal; push: Push }>;

export type CustomerEvent = EventsOf<{
  order: CustomerOrder;
  ticket: CustomerTicket;
  reservation: CustomerReservation;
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
