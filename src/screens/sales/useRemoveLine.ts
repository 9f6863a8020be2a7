import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../context/ToastContext';
import { type DraftLine, upsertLine } from '../../domain/slipDraft';
import { useSlipDrafts } from '../../hooks/slipDrafts';

/** Returns the function that takes a line off the open draft, with a toast to undo it. */
export function useRemoveLine(): (line: DraftLine) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const drafts = useSlipDrafts();
  return line => {
    drafts.update(({ lines }) => ({ lines: lines.filter(({ id }) => id !== line.id) }));
    const draftId = drafts.getOpenDraft()?.id;

    function restoreLine(): void {
      // The toast outlives a slip that is sent or held at once.
      if (drafts.getOpenDraft()?.id !== draftId) return;
      drafts.update(({ lines }) => ({ lines: upsertLine(lines, line) }));
    }

    showToast({
      message: t('sales.lineRemoved'),
      action: { label: t('common.undo'), onPress: restoreLine },
    });
  };
}
