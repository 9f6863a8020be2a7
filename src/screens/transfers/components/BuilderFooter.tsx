import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { listUnitQuantities } from '../../../domain/stockTargets';
import { useSaveTransfer } from '../../../hooks/transfers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { TransferDraftState } from '../useTransferDraft';
import { TotalLine } from '../../../components/TotalLine';

interface BuilderFooterProps {
  fromBranch: string;
  transferId?: string;
  draft: TransferDraftState;
  onAskDestination: () => void;
}

/** Stores the draft and opens it. Its own screen confirms the sending. */
export function BuilderFooter({
  fromBranch,
  transferId,
  draft,
  onAskDestination,
}: BuilderFooterProps): ReactNode {
  const { toBranch, note } = draft;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatQtyTotals } = useFormatters();
  const showToast = useShowToast();
  const saveTransfer = useSaveTransfer(transferId);
  const submission = useAsyncAction(async (isSending: boolean) => {
    if (!toBranch) return onAskDestination();
    const lines = draft.lines.map(({ item: { variantId }, roll, qty }) =>
      roll ? { variantId, rollId: roll.id } : { variantId, qty },
    );
    const { id } = await saveTransfer.mutateAsync({ fromBranch, toBranch, note, lines });
    if (navigation.isFocused()) navigation.popTo('TransferDetail', { transferId: id, isSending });
    draft.clear();
    if (!isSending) showToast({ message: t('transfers.draftSaved') });
  });
  return (
    <>
      <TotalLine
        label={t('common.itemCount', { count: draft.lines.length })}
        value={formatQtyTotals(listUnitQuantities(draft.lines))}
      />
      <ErrorBanner error={submission.error} />
      <Row gap="sm">
        <Button
          fills
          variant="secondary"
          label={t('transfers.saveDraft')}
          isDisabled={submission.isRunning}
          onPress={() => submission.run(false)}
        />
        <Button
          fills
          icon="paper-plane-outline"
          label={t('transfers.send')}
          isLoading={submission.isRunning}
          onPress={() => submission.run(true)}
        />
      </Row>
    </>
  );
}
