import type Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useAdjustStock } from '../../../hooks/stock';
import { QtySheet } from '../../shared/QtySheet';
import { type AdjustmentSheetProps, buildAdjustmentTarget } from '../adjustments';

export function AddPiecesSheet({ branchId, stock, onClose }: AdjustmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const showToast = useShowToast();
  const adjustment = useAdjustStock();

  async function addPieces(qty: Big): Promise<void> {
    const target = buildAdjustmentTarget(branchId, stock);
    await adjustment.mutateAsync({ ...target, reason: 'opening', qtyChange: qty.toFixed() });
    showToast({ message: t('stock.piecesAdded') });
  }

  return (
    <QtySheet
      target={stock}
      subtitle={t('stock.recordedQty', { qty: formatQty(stock.qty, 'piece') })}
      describeQty={qty => t('stock.newTotal', { qty: formatQty(qty.plus(stock.qty), 'piece') })}
      submitLabel={t('stock.addToStock')}
      onSubmit={addPieces}
      onClose={onClose}
    >
      <AppText preset="caption" color="textSecondary">
        {t('stock.addHint')}
      </AppText>
    </QtySheet>
  );
}
