// The unsent orders on this device. One that was begun at a table belongs to its party.
import { HOUR, MINUTE, portionsOf, type Sitting } from '@roq/domain';
import { hashKey } from '@tanstack/react-query';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { shownList } from '@/api/lists';
import { accountStorage, persistIn } from '@/device/storage';
import { randomKey } from '@/lib/randomKey';
import { onLeavingStore } from '@/state/account';
import { serverNow } from '@/state/clock';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { emptyDraft, isBlank, NO_SEAT, type Draft, type Seat } from './draft';

/** Longer than a shift, and shorter than the server remembers an idempotency key. */
const DRAFT_LASTS = 12 * HOUR;
/** Nothing says when guests who never ordered have left a free table. */
const FREE_TABLE_DRAFT_LASTS = 30 * MINUTE;

/** The slot of an order that was not begun from a table, or from another order. */
export const COUNTER = 'counter';
const SEATED = 'seated:';

type Saved = { draft: Draft; savedAt: number };
type Drafts = Partial<Record<string, Saved>>;

function entriesOf(drafts: Drafts): [slot: string, saved: Saved][] {
  return Object.entries(drafts).filter((entry): entry is [string, Saved] => Boolean(entry[1]));
}

/** The first release kept a draft under its table's id, with no party, phone or time. */
function upgrade(stored: unknown): Drafts {
  return Object.fromEntries(
    entriesOf(stored as Drafts).map(([slot, { draft, savedAt }]) => [
      slot === COUNTER ? slot : SEATED + slot,
      { draft: { ...emptyDraft(draft.channel), ...draft }, savedAt },
    ]),
  );
}

const useDrafts = create<Drafts>()(
  persist(() => ({}), {
    name: 'orderDrafts',
    storage: persistIn<Drafts>(accountStorage),
    version: 1,
    migrate: upgrade,
  }),
);

onLeavingStore(() => useDrafts.setState({}, true));

export function useSavedDraft(slot: string): Draft | undefined {
  return useDrafts((drafts) => drafts[slot]?.draft);
}

export function savedDraft(slot: string): Draft | undefined {
  return useDrafts.getState()[slot]?.draft;
}

export function saveDraft(slot: string, draft: Draft): void {
  useDrafts.setState({ [slot]: { draft, savedAt: serverNow() } });
}

export function dropDraft(slot: string): void {
  useDrafts.setState({ [slot]: undefined });
}

function hasLapsed({ draft, savedAt }: Saved, slot: string): boolean {
  const atFreeTable = slot.startsWith(SEATED) && !draft.sittingId && !draft.attempt;
  return serverNow() - savedAt > (atFreeTable ? FREE_TABLE_DRAFT_LASTS : DRAFT_LASTS);
}

/** Last night's half-taken order must not greet today's guests. */
export function dropOldDrafts(): void {
  for (const [slot, saved] of entriesOf(useDrafts.getState())) {
    if (isBlank(saved.draft) || hasLapsed(saved, slot)) dropDraft(slot);
  }
}

function draftAt(drafts: Drafts, { sittingId, tableId }: Seat): [string, Saved] | undefined {
  return entriesOf(drafts).find(([slot, saved]) => {
    const { draft } = saved;
    const same = draft.sittingId === sittingId && (sittingId !== null || draft.tableId === tableId);
    return slot.startsWith(SEATED) && same && !isBlank(draft) && !hasLapsed(saved, slot);
  });
}

/** The slot of the round that was begun for a party, or at a free table. Otherwise a new one. */
export function slotAt(seat: Seat): string {
  return draftAt(useDrafts.getState(), seat)?.[0] ?? SEATED + randomKey();
}

export function useUnsentPortions(seat: Seat): number {
  return useDrafts((drafts) => portionsOf(draftAt(drafts, seat)?.[1].draft.lines ?? []));
}

/** Where a draft belongs now, if that has changed. A party that has left takes its draft along. */
function newSeatOf(saved: Saved, slot: string, sittings: Sitting[]): Partial<Seat> | undefined {
  const { sittingId, tableId, attempt } = saved.draft;
  if (sittingId) {
    if (sittings.some(({ id }) => id === sittingId)) return undefined;
    const joined = sittings.find(({ steps }) =>
      steps.some(({ before, undone }) => !undone && before?.joined?.sittingId === sittingId),
    );
    return joined && { sittingId: joined.id };
  }
  const party = sittings.find(({ tableIds }) => tableId !== null && tableIds.includes(tableId));
  if (!party) return undefined;
  // Guests who were shown to the table are not the ones who had sat down there by themselves.
  const same = attempt !== null || (party.openedByOrder && !hasLapsed(saved, slot));
  return same ? { sittingId: party.id } : NO_SEAT;
}

function followParties(): void {
  const sittings = shownList('sitting');
  if (!sittings) return;
  for (const [slot, saved] of entriesOf(useDrafts.getState())) {
    const seat = newSeatOf(saved, slot, sittings);
    if (seat) useDrafts.setState({ [slot]: { ...saved, draft: { ...saved.draft, ...seat } } });
  }
}

const SITTINGS = hashKey(keys.list('sitting'));
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'updated' && query.queryHash === SITTINGS) followParties();
});
followParties();
