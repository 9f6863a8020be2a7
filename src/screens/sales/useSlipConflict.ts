import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../context/ToastContext';
import { useSlipDrafts } from '../../hooks/slipDrafts';
import { useStoredSlip } from '../../hooks/slips';
import type { SlipRead } from '../../services/generated';

/**
 * Returns the open draft's slip if another phone has edited it since. If it was paid or cancelled,
 * the draft is dropped, and the lines that were added to it start a new one.
 */
export function useSlipConflict(): SlipRead | null {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const drafts = useSlipDrafts();
  const { draft } = drafts;
  const slip = useStoredSlip(draft);

  const dropDraft = useEffectEvent((closedSlip: SlipRead) => {
    const hasMovedLines = drafts.finish(closedSlip);
    showToast({
      tone: 'danger',
      message: t(hasMovedLines ? 'sales.closedLinesMoved' : 'sales.alreadyClosed', {
        number: closedSlip.number,
      }),
    });
  });
  useEffect(() => {
    if (isFocused && slip && slip.status !== 'pending') dropDraft(slip);
  }, [isFocused, slip]);

  return slip && draft?.revision && slip.revision > draft.revision ? slip : null;
}
