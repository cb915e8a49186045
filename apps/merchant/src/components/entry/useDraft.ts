import { useEffect } from 'react';
import { emptyDraft, type Draft } from './draft';
import { COUNTER, dropOldDrafts, savedDraft, saveDraft, useSavedDraft } from './savedDrafts';

export type EditDraft = (change: (draft: Draft) => Draft) => void;

export interface OpenDraft {
  slot: string;
  draft: Draft;
  /** Does nothing while an attempt awaits its verdict. */
  edit: EditDraft;
}

export function useDraft(channel: Draft['channel'], tableId: string | undefined): OpenDraft {
  useEffect(dropOldDrafts, []);
  const slot = tableId ?? COUNTER;
  const fresh = emptyDraft(channel, tableId);
  return {
    slot,
    draft: useSavedDraft(slot) ?? fresh,
    edit: (change) => {
      const current = savedDraft(slot) ?? fresh;
      if (!current.attempt) saveDraft(slot, change(current));
    },
  };
}
