import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { type CorrectionEffect, CorrectionEffects } from '../../../components/Corrections';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { useFormatters } from '../../../context/MemberContext';
import { getItemName } from '../../../domain/items';
import { useCorrectReceipt } from '../../../hooks/goodsReceipts';
import { useSupplier } from '../../../hooks/suppliers';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { GoodsReceiptRead } from '../../../services/generated';
import { makeRequired, noteSchema } from '../../../utils/validation';
import {
  buildReceiptLines,
  type DraftGroup,
  groupReceiptLines,
  type PurchaseDraft,
  sumCost,
  sumQty,
} from '../purchaseDraft';
import { useCostConfirmation } from '../useCostConfirmation';
import { usePayableEffects } from '../usePayableEffects';

const schema = object({ reason: makeRequired(noteSchema) });

interface ReviewCorrectionSheetProps {
  receipt: GoodsReceiptRead;
  /** Null reverses the receipt without a replacement. */
  replacement: PurchaseDraft | null;
  onSaved: (receipt: GoodsReceiptRead) => void;
  onClose: () => void;
}

export function ReviewCorrectionSheet(props: ReviewCorrectionSheetProps): ReactNode {
  const { receipt, replacement, onSaved, onClose } = props;
  const { t } = useTranslation();
  const correctReceipt = useCorrectReceipt(receipt.id);
  const confirmation = useCostConfirmation();
  const form = useValidatedForm(schema, { reason: '' });
  const supplierId = replacement?.supplier?.id ?? receipt.supplierId;
  const newGroups = replacement?.groups ?? [];
  const itemEffects = useItemEffects(groupReceiptLines(receipt.lines), newGroups);
  const payableEffects = usePayableEffects(
    { supplier: receipt.supplier, amount: receipt.total },
    { supplier: useSupplier(supplierId).data ?? receipt.supplier, amount: sumCost(newGroups) },
  );
  const billNumberEffect = {
    label: t('purchasing.billNumber'),
    before: receipt.reference || '–',
    after: (replacement?.text ?? receipt.reference) || '–',
  };

  async function saveCorrection(reason: string, acceptUnusualCosts: boolean): Promise<void> {
    const content = replacement && {
      supplierId,
      acceptUnusualCosts,
      reference: replacement.text,
      lines: buildReceiptLines(newGroups),
    };
    onSaved(await correctReceipt.mutateAsync({ reason, replacement: content }));
  }

  return (
    <FormSheet
      title={t(replacement ? 'purchasing.reviewCorrection' : 'purchasing.removeReceipt')}
      subtitle={t('purchasing.receiptNumber', { number: receipt.number })}
      form={form}
      submitLabel={t('corrections.save')}
      isDestructive={!replacement}
      onSubmit={({ reason }) =>
        confirmation.trySave(isAccepted => saveCorrection(reason, isAccepted))
      }
      onClose={onClose}
    >
      <FormField form={form} name="reason" label={t('corrections.reason')} />
      <CorrectionEffects effects={[...payableEffects, ...itemEffects, billNumberEffect]} />
      {confirmation.prompt}
    </FormSheet>
  );
}

function useItemEffects(oldGroups: DraftGroup[], newGroups: DraftGroup[]): CorrectionEffect[] {
  const { t } = useTranslation();
  const { formatQty, formatShortMoney } = useFormatters();
  const items = new Map([...oldGroups, ...newGroups].map(({ item }) => [item.variantId, item]));
  const qtyEffects = [...items.values()].map(item => {
    const formatItemQty = (groups: DraftGroup[]): string =>
      formatQty(sumQty(groups.filter(group => group.item.variantId === item.variantId)), item.unit);
    return {
      label: t('purchasing.qtyEffect', { name: getItemName(item) }),
      before: formatItemQty(oldGroups),
      after: formatItemQty(newGroups),
    };
  });
  const costEffects = oldGroups.map(({ key, item, cost }) => ({
    label: t('purchasing.costEffect', { name: getItemName(item) }),
    before: formatShortMoney(cost),
    after: formatShortMoney(newGroups.find(group => group.key === key)?.cost ?? cost),
  }));
  return [...qtyEffects, ...costEffects];
}
