import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../context/ToastContext';
import { useReceiveGoods } from '../../../hooks/goodsReceipts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { hasErrorCode } from '../../../services/apiErrors';
import { MAX_NAME_LENGTH } from '../../../utils/validation';
import { buildReceiptLines, type PurchaseDraft } from '../purchaseDraft';
import { useCostConfirmation } from '../useCostConfirmation';
import { getReceiptEntryName, usePurchaseDraft } from '../usePurchaseDraft';
import { DraftForm } from './DraftForm';

interface GoodsReceiptFormProps {
  subtitle: string;
  branchId: string;
  poId?: string;
  initialDraft: PurchaseDraft;
}

export function GoodsReceiptForm({
  subtitle,
  branchId,
  poId,
  initialDraft,
}: GoodsReceiptFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const receiveGoods = useReceiveGoods();
  const confirmation = useCostConfirmation();
  const state = usePurchaseDraft(getReceiptEntryName(poId ?? branchId), initialDraft);

  async function saveReceipt(supplierId: string, acceptUnusualCosts: boolean): Promise<void> {
    try {
      await receiveGoods.mutateAsync({
        id: state.id,
        branchId,
        poId,
        supplierId,
        acceptUnusualCosts,
        reference: state.draft.text,
        lines: buildReceiptLines(state.draft.groups),
      });
      showToast({ message: t('purchasing.received') });
    } catch (error) {
      // An earlier attempt went through, and its response was lost.
      if (!hasErrorCode(error, 'duplicate_record')) throw error;
      showToast({ tone: 'danger', message: t('purchasing.alreadyReceived') });
    }
    state.clearStoredCopy();
    if (navigation.isFocused()) navigation.replace('GoodsReceipt', { receiptId: state.id });
  }

  return (
    <DraftForm
      title={t('purchasing.receiveGoods')}
      subtitle={subtitle}
      branchId={branchId}
      state={state}
      entersRolls
      hasFixedSupplier={poId !== undefined}
      textField={{ label: t('purchasing.billNumber'), maxLength: MAX_NAME_LENGTH }}
      submitLabel={t('purchasing.saveReceipt')}
      onSubmit={({ id }) => confirmation.trySave(isAccepted => saveReceipt(id, isAccepted))}
      prompt={confirmation.prompt}
    />
  );
}
