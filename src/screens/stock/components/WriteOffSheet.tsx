import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { Swatch } from '../../../components/Swatch';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { getItemName } from '../../../domain/items';
import { useAdjustStock } from '../../../hooks/stock';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { joinParts } from '../../../utils/formatters';
import { formatNumberInput } from '../../../utils/numberInput';
import { noteSchema, positiveMetersSchema, positivePiecesSchema } from '../../../utils/validation';
import { type AdjustmentSheetProps, buildAdjustmentTarget } from '../adjustments';

interface WriteOffSheetProps extends AdjustmentSheetProps {
  reason: 'damage' | 'sample' | 'end_piece';
}

export function WriteOffSheet({ branchId, stock, reason, onClose }: WriteOffSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const showToast = useShowToast();
  const adjustment = useAdjustStock();
  const { unit } = stock.item;
  const isFabric = unit === 'meter';
  const availableText = formatQty(stock.qty, unit);
  const qtySchema = isFabric ? positiveMetersSchema : positivePiecesSchema;
  const form = useValidatedForm(object({ qty: qtySchema, note: noteSchema }), {
    qty: reason === 'end_piece' ? formatNumberInput(stock.qty) : '',
    note: '',
  });

  async function writeOffQty({ qty, note }: { qty: string; note: string }): Promise<boolean> {
    if (new Big(qty).gt(stock.qty)) {
      form.setError('qty', { message: t('sales.onlyLeft', { qty: availableText }) });
      return false;
    }
    const target = buildAdjustmentTarget(branchId, stock);
    await adjustment.mutateAsync({ ...target, reason, qtyChange: `-${qty}`, note });
    showToast({ message: t('stock.writtenOff', { qty: formatQty(qty, unit) }) });
    return true;
  }

  return (
    <FormSheet
      isDestructive
      title={getItemName(stock.item)}
      subtitle={joinParts(
        t(`stock.reasons.${reason}.title`),
        t('sales.qtyLeft', { qty: availableText }),
      )}
      leading={<Swatch item={stock.item} />}
      form={form}
      submitLabel={t('stock.writeOff')}
      onSubmit={writeOffQty}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="qty"
        next="note"
        kind={isFabric ? 'decimal' : 'integer'}
        autoFocus
        label={t(isFabric ? 'stock.length' : 'stock.pieceCount')}
        suffix={isFabric ? t('common.meterSymbol') : undefined}
      />
      <FormField
        form={form}
        name="note"
        label={t('common.note')}
        placeholder={t('common.optional')}
      />
    </FormSheet>
  );
}
