import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../../components/Badge';
import { useFormatters } from '../../../context/MemberContext';
import type { TransferLineRead } from '../../../services/generated';
import { isPositive } from '../../../utils/decimal';
import { StockLineRow } from '../../shared/StockLineRow';

interface TransferLineRowProps {
  line: TransferLineRead;
  /** Whether the server named this line when it refused to send the transfer. */
  isRefused?: boolean;
  onPress?: () => void;
}

export function TransferLineRow({
  line,
  isRefused = false,
  onPress,
}: TransferLineRowProps): ReactNode {
  const { item, qty, receivedQty } = line;
  const { t } = useTranslation();
  const { formatQty } = useFormatters();

  function getBadge(): BadgeProps | null {
    if (isRefused) return { tone: 'danger', label: t('errors.stock_changed') };
    if (receivedQty === null) return null;
    if (!isPositive(receivedQty)) return { tone: 'danger', label: t('transfers.missing') };
    const shortQty = new Big(qty).minus(receivedQty);
    if (shortQty.eq(0)) return { tone: 'success', label: t('transfers.arrived') };
    return {
      tone: 'warning',
      label: t('stock.difference.short', { qty: formatQty(shortQty, item.unit) }),
    };
  }

  return (
    <StockLineRow
      target={line}
      value={formatQty(qty, item.unit)}
      badge={getBadge()}
      onPress={onPress}
    />
  );
}
