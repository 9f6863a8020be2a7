import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../context/ToastContext';
import type { PricedDraft } from '../../domain/draftPricing';
import type { SlipDraft } from '../../domain/slipDraft';
import { useSendDraft } from '../../hooks/outbox';
import { useSlipDrafts } from '../../hooks/slipDrafts';
import { useSaveDraft } from '../../hooks/slips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';

type Destination = 'cashier' | 'payment';

export interface DraftSubmission {
  submit: (destination: Destination) => void;
  runningDestination: Destination | null;
  /** Why the server refused the draft. It is cleared by the next edit. */
  error: unknown;
}

/** Sends the open draft to the cashier's queue, or stores it and goes on to its payment. */
export function useDraftSubmission(priced: PricedDraft): DraftSubmission {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const drafts = useSlipDrafts();
  const sendDraft = useSendDraft();
  const saveDraft = useSaveDraft();
  const [attempt, setAttempt] = useState<{ draft: SlipDraft; destination: Destination } | null>(
    null,
  );

  /** What is sent is what is shown: a line whose item the catalogue lacks has no row. */
  function omitHiddenLines(draft: SlipDraft): SlipDraft {
    return { ...draft, lines: priced.rows.map(row => row.line) };
  }

  async function sendToCashier(draft: SlipDraft): Promise<void> {
    const quotedTotal = priced.total.toFixed(2);
    const slip = await sendDraft(omitHiddenLines(draft), quotedTotal);
    drafts.finish(draft);
    // After Back, `replace` would remove the screen that is then in front, such as Home.
    if (!navigation.isFocused()) return;
    navigation.replace('SlipSent', {
      quotedTotal,
      stored: slip && { number: slip.number, total: slip.total },
    });
  }

  async function openPayment(draft: SlipDraft): Promise<void> {
    if (!isOnline) return showToast({ tone: 'danger', message: t('sales.paymentNeedsConnection') });
    const slip = await saveDraft.mutateAsync(omitHiddenLines(draft));
    const isEditedSinceSave = drafts.getOpenDraft() !== draft;
    drafts.markStored(slip);
    if (isEditedSinceSave || !navigation.isFocused()) return;
    navigation.navigate('Payment', { slipId: draft.id, exchangeCredit: draft.exchangeCredit });
  }

  const action = useAsyncAction(async (destination: Destination) => {
    const { draft } = drafts;
    if (!draft) return;
    setAttempt({ draft, destination });
    await (destination === 'cashier' ? sendToCashier(draft) : openPayment(draft));
  });

  return {
    submit: action.run,
    runningDestination: action.isRunning && attempt ? attempt.destination : null,
    error: attempt?.draft === drafts.draft ? action.error : null,
  };
}
