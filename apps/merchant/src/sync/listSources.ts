import {
  bySort,
  byStartDate,
  byTableName,
  isListed,
  latestFirst,
  lineOrder,
  oldestFirst,
  serviceDateAt,
  type Page,
  type QueueTicket,
  type Records,
  type RecordType,
} from '@roq/domain';
import { useAccount } from '@/state/account';
import { serverNow, useClock, zoneOf } from '@/state/clock';
import type { ListRules } from './changeLog';
import { api } from './client';

interface ListSource<T> extends ListRules<T> {
  readPage: (request: { query: { cursor?: string }; signal: AbortSignal }) => Promise<Page<T>>;
  /** Polled behind the socket, in case an event is lost. */
  polled?: true;
}

const collator = new Intl.Collator(undefined, { numeric: true });

function byName(a: { name: string }, b: { name: string }): number {
  return collator.compare(a.name, b.name);
}

function byId(a: { id: string }, b: { id: string }): number {
  return a.id < b.id ? -1 : 1;
}

function isListedNow(ticket: QueueTicket): boolean {
  const now = serverNow();
  const hours = useAccount.getState().me?.store?.hours ?? [];
  const serviceDate = serviceDateAt({ hours, zone: zoneOf(useClock.getState()) }, now);
  return isListed(ticket, { serviceDate, now });
}

/** For each kind of record, the one list that the app keeps whole and current. */
export const listSources: { [Type in RecordType]: ListSource<Records[Type]> } = {
  order: {
    readPage: api.orders.list,
    holds: ({ archivedAt }) => archivedAt === null,
    order: oldestFirst,
    polled: true,
  },
  bill: {
    readPage: api.bills.list,
    holds: ({ state }) => state === 'open',
    order: byId,
    polled: true,
  },
  sitting: {
    readPage: ({ query, signal }) =>
      api.sittings.list({ query: { ...query, bills: 'none' }, signal }),
    holds: ({ endedAt }) => endedAt === null,
    order: byId,
    polled: true,
  },
  ticket: { readPage: api.tickets.list, holds: isListedNow, order: lineOrder, polled: true },
  table: { readPage: api.tables.list, order: byTableName },
  menuItem: { readPage: api.menuItems.list, order: bySort },
  category: { readPage: api.categories.list, order: bySort },
  optionGroup: { readPage: api.optionGroups.list, order: byName },
  reservation: {
    readPage: api.reservations.pending,
    holds: ({ state }) => state === 'pending',
    order: (a, b) => a.at.localeCompare(b.at),
  },
  announcement: { readPage: api.announcements.list, order: latestFirst },
  holiday: { readPage: api.holidays.list, order: byStartDate },
  member: { readPage: api.members.list, holds: ({ active }) => active },
  invite: { readPage: api.invites.list, holds: ({ used }) => !used },
  display: { readPage: api.displays.list },
};
