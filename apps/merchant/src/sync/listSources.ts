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
  /** A function of its own, so that the client is not loaded until a list is asked for. */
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
    readPage: (request) => api.orders.list(request),
    holds: ({ archivedAt }) => archivedAt === null,
    order: oldestFirst,
    polled: true,
  },
  bill: {
    readPage: (request) => api.bills.list(request),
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
  ticket: {
    readPage: (request) => api.tickets.list(request),
    holds: isListedNow,
    order: lineOrder,
    polled: true,
  },
  table: { readPage: (request) => api.tables.list(request), order: byTableName },
  menuItem: { readPage: (request) => api.menuItems.list(request), order: bySort },
  category: { readPage: (request) => api.categories.list(request), order: bySort },
  optionGroup: { readPage: (request) => api.optionGroups.list(request), order: byName },
  reservation: {
    readPage: (request) => api.reservations.pending(request),
    holds: ({ state }) => state === 'pending',
    order: (a, b) => a.at.localeCompare(b.at),
  },
  announcement: { readPage: (request) => api.announcements.list(request), order: latestFirst },
  holiday: { readPage: (request) => api.holidays.list(request), order: byStartDate },
  member: { readPage: (request) => api.members.list(request), holds: ({ active }) => active },
  invite: { readPage: (request) => api.invites.list(request), holds: ({ used }) => !used },
  display: { readPage: (request) => api.displays.list(request) },
};
