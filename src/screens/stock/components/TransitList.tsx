import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../../components/PagedList';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useCanManageStock } from '../../../hooks/stock';
import { useTransitLines } from '../../../hooks/transfers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { TransitLineRead } from '../../../services/generated';
import { convertToLatinDigits } from '../../../utils/numberInput';
import { StockLineRow } from '../../shared/StockLineRow';

interface TransitListProps {
  branchId: string;
  search: string;
}

/** The stock on its way to or from a branch. */
export function TransitList({ branchId, search }: TransitListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getBranch } = useMember();
  const { formatQty } = useFormatters();
  const canManage = useCanManageStock(branchId);
  const lines = useTransitLines(branchId, useDebouncedValue(convertToLatinDigits(search)));

  function openLine({ transferId, variantId }: TransitLineRead): void {
    if (canManage) navigation.navigate('TransferDetail', { transferId });
    else navigation.navigate('StockItem', { variantId, branchId });
  }

  function renderLine(line: TransitLineRead): ReactNode {
    const isIncoming = line.toBranch === branchId;
    const direction = isIncoming ? 'incoming' : 'outgoing';
    const otherBranch = getBranch(isIncoming ? line.fromBranch : line.toBranch);
    return (
      <StockLineRow
        target={line}
        subtitle={t(`transfers.otherBranch.${direction}`, { branch: otherBranch.name })}
        value={formatQty(line.qty, line.item.unit)}
        badge={{
          tone: isIncoming ? 'success' : 'warning',
          label: t(`stock.directions.${direction}`),
        }}
        onPress={() => openLine(line)}
      />
    );
  }

  return (
    <PagedList
      query={lines}
      isFiltered={search !== ''}
      renderItem={renderLine}
      empty={{
        icon: 'swap-horizontal-outline',
        title: t('stock.empty.inTransit.title'),
        message: t('stock.empty.inTransit.message'),
      }}
    />
  );
}
