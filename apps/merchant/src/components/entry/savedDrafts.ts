// The unsent orders on this device: one for each table, and one for the counter.
import { HOUR } from '@roq/domain';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { accountStorage, persistIn } from '@/device/storage';
import { onLeavingStore } from '@/state/account';
import { serverNow } from '@/state/clock';
import { isBlank, type Draft } from './draft';

/** Longer than a shift, and shorter than the server remembers an idempotency key. */
const DRAFT_LASTS = 12 * HOUR;

/** The slot of an order that was not begun from a table. Any other slot is a table's id. */
export const COUNTER = 'counter';

type Drafts = Partial<Record<string, { draft: Draft; savedAt: number }>>;

const useDrafts = create<Drafts>()(
  persist(() => ({}), { name: 'orderDrafts', storage: persistIn<Drafts>(accountStorage) }),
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

/** Last night's half-taken order must not greet today's guests. */
export function dropOldDrafts(): void {
  for (const [slot, saved] of Object.entries(useDrafts.getState())) {
    if (saved && (isBlank(saved.draft) || serverNow() - saved.savedAt > DRAFT_LASTS))
      dropDraft(slot);
  }
}

/** A party's unsent round follows it to its new table, unless one is being taken there. */
export function moveDraft(fromTableId: string, toTableId: string): void {
  const draft = savedDraft(fromTableId);
  if (!draft || draft.attempt || savedDraft(toTableId)?.lines.length) return;
  saveDraft(toTableId, { ...draft, tableId: toTableId });
  dropDraft(fromTableId);
}
