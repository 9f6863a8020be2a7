import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { TotalLine } from '../../../components/TotalLine';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { listUnitQuantities } from '../../../domain/stockTargets';
import { useSaveTransfer } from '../../../hooks/transfers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { TransferDraftState } from '../useTransferDraft';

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

  async function storeDraft({ isSending }: { isSending: boolean }): Promise<void> {
    if (!toBranch) return onAskDestination();
    const lines = draft.lines.map(({ item: { variantId }, roll, qty }) =>
      roll ? { variantId, rollId: roll.id } : { variantId, qty },
    );
    const { id } = await saveTransfer.mutateAsync({ fromBranch, toBranch, note, lines });
    if (navigation.isFocused()) navigation.popTo('TransferDetail', { transferId: id, isSending });
    draft.clear();
    if (!isSending) showToast({ message: t('transfers.draftSaved') });
  }

  const saving = useAsyncAction(() => storeDraft({ isSending: false }));
  const sending = useAsyncAction(() => storeDraft({ isSending: true }));
  return (
    <>
      <TotalLine
        label={t('common.itemCount', { count: draft.lines.length })}
        value={formatQtyTotals(listUnitQuantities(draft.lines))}
      />
      <ErrorBanner error={saveTransfer.error} />
      <Row gap="sm">
        <Button
          fills
          variant="secondary"
          label={t('transfers.saveDraft')}
          isLoading={saving.isRunning}
          isDisabled={sending.isRunning}
          onPress={saving.run}
        />
        <Button
          fills
          icon="paper-plane-outline"
          label={t('transfers.send')}
          isLoading={sending.isRunning}
          isDisabled={saving.isRunning}
          onPress={sending.run}
        />
      </Row>
    </>
  );
}
