import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useFormatters, useMember } from '../../context/MemberContext';
import type { BranchStockRead, Unit } from '../../services/generated';
import { isPositive } from '../../utils/decimal';
import { joinParts } from '../../utils/formatters';

interface BranchStockRowProps {
  stock: BranchStockRead;
  unit: Unit;
  onPress?: () => void;
}

/** What one branch has of an item, and what is in transit to and from it. */
export function BranchStockRow({ stock, unit, onPress }: BranchStockRowProps): ReactNode {
  const { branchId, rolls, totalQty, incomingQty, outgoingQty, isLow } = stock;
  const { t } = useTranslation();
  const { getBranch } = useMember();
  const { formatQty } = useFormatters();
  return (
    <ListRow
      icon="storefront-outline"
      tone={isPositive(totalQty) ? 'brand' : 'neutral'}
      title={getBranch(branchId).name}
      subtitle={joinParts(
        rolls.length > 0 && t('common.rollCount', { count: rolls.length }),
        isPositive(incomingQty) && t('stock.incomingQty', { qty: formatQty(incomingQty, unit) }),
        isPositive(outgoingQty) && t('stock.outgoingQty', { qty: formatQty(outgoingQty, unit) }),
      )}
      value={formatQty(totalQty, unit)}
      badge={isLow && isPositive(totalQty) && { tone: 'warning', label: t('common.lowStock') }}
      onPress={onPress}
    />
  );
}
