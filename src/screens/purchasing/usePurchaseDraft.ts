import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { useSavedEntry } from '../../hooks/useSavedEntry';
import type { PurchaseDraft } from './purchaseDraft';

export interface DraftState {
  /** Stays the same across restarts, so that the server can refuse a second copy. */
  id: string;
  draft: PurchaseDraft;
  /** Whether the screen opened on a draft that was left unfinished. */
  isRestored: boolean;
  update: (changes: Partial<PurchaseDraft>) => void;
  reset: () => void;
  clearStoredCopy: () => void;
}

/** Names the stored receipt of a purchase order or, without an order, of a branch. */
export function getReceiptEntryName(orderOrBranchId: string): string {
  return `goodsReceipt:${orderOrBranchId}`;
}

/** A draft that is stored under `entryName` on every change, so that it survives a restart. */
export function usePurchaseDraft(entryName: string, initialDraft: PurchaseDraft): DraftState {
  const savedEntry = useSavedEntry<{ id: string; draft: PurchaseDraft }>(entryName);
  const [id, setId] = useState(() => savedEntry.value?.id ?? generateUuid());
  const [isRestored, setIsRestored] = useState(savedEntry.value !== undefined);
  const [editedDraft, setEditedDraft] = useState(savedEntry.value?.draft);
  const draft = editedDraft ?? initialDraft;
  return {
    id,
    draft,
    isRestored,
    clearStoredCopy: savedEntry.clear,
    update: changes => {
      const nextDraft = { ...draft, ...changes };
      setEditedDraft(nextDraft);
      if (nextDraft.groups.length > 0) savedEntry.save({ id, draft: nextDraft });
      else savedEntry.clear();
    },
    reset: () => {
      savedEntry.clear();
      setId(generateUuid());
      setEditedDraft(undefined);
      setIsRestored(false);
    },
  };
}
