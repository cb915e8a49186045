import { useFocusEffect } from 'expo-router';
import type { Draft } from './draft';
import { dropOldDrafts, savedDraft, saveDraft, useSavedDraft } from './savedDrafts';

export type EditDraft = (change: (draft: Draft) => Draft) => void;

export interface OpenDraft {
  slot: string;
  draft: Draft;
  /** Does nothing while an attempt awaits its verdict. */
  edit: EditDraft;
}

/** `fresh` stands in until the first change is saved. */
export function useDraft(slot: string, fresh: Draft): OpenDraft {
  useFocusEffect(dropOldDrafts);
  return {
    slot,
    draft: useSavedDraft(slot) ?? fresh,
    edit: (change) => {
      const current = savedDraft(slot) ?? fresh;
      if (!current.attempt) saveDraft(slot, change(current));
    },
  };
}
