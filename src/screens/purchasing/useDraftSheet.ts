import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { useShowToast } from '../../context/ToastContext';
import { summarizeItem } from '../../domain/items';
import { fetchLastCost } from '../../hooks/goodsReceipts';
import { useCodeLookup } from '../../hooks/useCodeLookup';
import type { ItemSummary } from '../../services/generated';
import type { DraftGroup, PurchaseDraft } from './purchaseDraft';

type DraftSheet =
  | { name: 'supplier' | 'item' | 'camera' | 'discard' }
  | { name: 'group'; group: DraftGroup }
  | { name: 'entry'; group: DraftGroup; index: number };

export interface DraftOptions {
  branchId: string;
  /** Whether fabric is entered roll by roll, as on a receipt. */
  entersRolls: boolean;
  /** The roll whose length opens for editing at once. */
  initialRollId?: string;
}

export interface DraftSheetState {
  current: DraftSheet | null;
  open: (sheet: DraftSheet) => void;
  close: () => void;
  openItem: (item: ItemSummary) => void;
  openCode: (code: string) => void;
}

function findInitialSheet(draft: PurchaseDraft, rollId?: string): DraftSheet | null {
  if (!draft.supplier) return { name: 'supplier' };
  if (draft.groups.length === 0) return { name: 'item' };
  for (const group of draft.groups) {
    const index = group.entries.findIndex(({ roll }) => roll !== undefined && roll.id === rollId);
    if (index >= 0) return { name: 'entry', group, index };
  }
  return null;
}

/** Tracks the open sheet of a draft's screen, starting with the first thing that is missing. */
export function useDraftSheet(draft: PurchaseDraft, options: DraftOptions): DraftSheetState {
  const showToast = useShowToast();
  const lookUpCode = useCodeLookup(options.branchId);
  const [current, setCurrent] = useState(() => findInitialSheet(draft, options.initialRollId));

  async function openItem(item: ItemSummary): Promise<void> {
    // A fabric that already has a dye lot starts another group, for another lot.
    const group = draft.groups.find(
      other => other.item.variantId === item.variantId && other.dyeLot === '',
    ) ?? {
      key: generateUuid(),
      item: summarizeItem(item),
      cost: (await fetchLastCost(item.variantId)) ?? '',
      dyeLot: '',
      hasRolls: options.entersRolls && item.unit === 'meter',
      entries: [],
    };
    setCurrent({ name: 'group', group });
  }

  async function openCode(code: string): Promise<void> {
    const lookup = await lookUpCode(code);
    if (lookup.match) await openItem(lookup.match.item);
    else showToast({ tone: 'danger', message: lookup.message });
  }

  return {
    current,
    open: setCurrent,
    close: () => setCurrent(null),
    openItem: item => void openItem(item),
    openCode: code => void openCode(code),
  };
}
