import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../../components/Badge';
import { SwipeRow } from '../../../components/SwipeRow';
import { useFormatters } from '../../../context/MemberContext';
import { type DraftRow, sumLineQty } from '../../../domain/draftPricing';
import { useSlipDrafts } from '../../../hooks/slipDrafts';
import { useRemoveLine } from '../useRemoveLine';
import { LineRow } from './LineRow';

interface DraftLineRowProps {
  row: DraftRow;
  /** Whether the server named this line when it refused the slip. */
  isRefused: boolean;
  onEdit: () => void;
}

export function DraftLineRow({ row, isRefused, onEdit }: DraftLineRowProps): ReactNode {
  const { line, item, lineTotal } = row;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const removeLine = useRemoveLine();
  const lines = useSlipDrafts().draft?.lines ?? [];
  const stockQty = line.rollId
    ? item.rolls.find(({ id }) => id === line.rollId)?.remainingMeters
    : item.qty;
  const qtyLeft = new Big(stockQty ?? 0).minus(sumLineQty(lines, line.variantId, line.rollId));
  const isLow = item.unit === 'piece' && qtyLeft.lte(item.lowStockThreshold);
  const lowBadge: BadgeProps = {
    tone: 'warning',
    label: t('sales.qtyLeft', { qty: formatNumber(qtyLeft) }),
  };
  return (
    <SwipeRow
      actions={[
        { label: t('common.edit'), icon: 'create-outline', tone: 'brand', onPress: onEdit },
        {
          label: t('common.remove'),
          icon: 'trash-outline',
          tone: 'danger',
          onPress: () => removeLine(line),
        },
      ]}
    >
      <LineRow
        line={{ ...item, ...line, unitPrice: item.price, lineTotal: lineTotal.toFixed(2) }}
        isShort={isRefused || qtyLeft.lt(0)}
        badge={isLow ? lowBadge : undefined}
        onPress={onEdit}
      />
    </SwipeRow>
  );
}
