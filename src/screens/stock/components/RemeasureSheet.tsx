import type Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useAdjustStock } from '../../../hooks/stock';
import { useExpectedQty } from '../../../hooks/useExpectedQty';
import { QtySheet } from '../../shared/QtySheet';
import { useDescribeDifference } from '../../shared/useDescribeDifference';
import { type AdjustmentSheetProps, buildAdjustmentTarget } from '../adjustments';

export function RemeasureSheet({ branchId, stock, onClose }: AdjustmentSheetProps): ReactNode {
  const { unit } = stock.item;
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const showToast = useShowToast();
  const describeDifference = useDescribeDifference(unit);
  const adjustment = useAdjustStock();
  const expectedQty = useExpectedQty(stock.qty, adjustment.error);

  async function saveQty(qty: Big): Promise<void> {
    if (qty.eq(expectedQty)) return showToast({ message: t('stock.difference.none') });
    await adjustment.mutateAsync({
      ...buildAdjustmentTarget(branchId, stock),
      reason: 'remeasure',
      qtyChange: qty.minus(expectedQty).toFixed(),
      expectedQty,
    });
    showToast({ message: t('stock.corrected', { qty: formatQty(qty, unit) }) });
  }

  return (
    <QtySheet
      allowsZero
      target={stock}
      subtitle={t('stock.recordedQty', { qty: formatQty(expectedQty, unit) })}
      describeQty={qty => describeDifference(qty.minus(expectedQty))}
      submitLabel={t(`stock.saveMeasurement.${unit}`)}
      onSubmit={saveQty}
      onClose={onClose}
    />
  );
}
