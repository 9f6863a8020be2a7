import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { QueryScreen } from '../../components/QueryScreen';
import { useShowToast } from '../../context/ToastContext';
import { useGoodsReceipt } from '../../hooks/goodsReceipts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheet } from '../../hooks/useSheet';
import type { GoodsReceiptRead } from '../../services/generated';
import { MAX_NAME_LENGTH } from '../../utils/validation';
import { DraftForm } from './components/DraftForm';
import { ReviewCorrectionSheet } from './components/ReviewCorrectionSheet';
import { groupReceiptLines } from './purchaseDraft';
import { usePurchaseDraft } from './usePurchaseDraft';

/** With `rollId`, the screen opens on that roll's length and returns to its caller. */
export function CorrectReceiptScreen({
  route: { params },
}: StaticScreenProps<{ receiptId: string; rollId?: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('purchasing.receipt')} query={useGoodsReceipt(params.receiptId)}>
      {receipt => <CorrectionForm receipt={receipt} rollId={params.rollId} />}
    </QueryScreen>
  );
}

interface CorrectionFormProps {
  receipt: GoodsReceiptRead;
  rollId?: string;
}

function CorrectionForm({ receipt, rollId }: CorrectionFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const review = useSheet<'replacement' | 'removal'>();
  const state = usePurchaseDraft(`receiptCorrection:${receipt.id}`, {
    supplier: receipt.supplier,
    text: receipt.reference,
    groups: groupReceiptLines(receipt.lines),
  });

  function leaveScreen(saved: GoodsReceiptRead): void {
    review.close();
    state.clearStoredCopy();
    showToast({ message: t('corrections.saved') });
    if (!navigation.isFocused()) return;
    if (rollId) navigation.goBack();
    else navigation.popTo('GoodsReceipt', { receiptId: saved.id });
  }

  return (
    <DraftForm
      title={t('purchasing.correctReceipt', { number: receipt.number })}
      subtitle={t('purchasing.correctReceiptHint')}
      branchId={receipt.branchId}
      state={state}
      entersRolls
      initialRollId={rollId}
      textField={{ label: t('purchasing.billNumber'), maxLength: MAX_NAME_LENGTH }}
      submitLabel={t('purchasing.reviewCorrection')}
      onSubmit={() => review.open('replacement')}
      prompt={
        review.name && (
          <ReviewCorrectionSheet
            receipt={receipt}
            replacement={review.name === 'replacement' ? state.draft : null}
            onSaved={leaveScreen}
            onClose={review.close}
          />
        )
      }
    >
      <Button
        variant="danger"
        label={t('purchasing.removeReceipt')}
        onPress={() => review.open('removal')}
      />
    </DraftForm>
  );
}
