import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../../components/Badge';
import { PagedList } from '../../../components/PagedList';
import { useFormatters } from '../../../context/MemberContext';
import type { StockTarget } from '../../../domain/stockTargets';
import { useStocktakeCounts, useUncountedLines } from '../../../hooks/stocktakes';
import type { StocktakeCountRead } from '../../../services/generated';
import { StockLineRow } from '../../shared/StockLineRow';
import { useDescribeDifference } from '../../shared/useDescribeDifference';

interface ListProps {
  stocktakeId: string;
  header: ReactNode;
}

interface CountListProps extends ListProps {
  onlyDifferences: boolean;
  /** The counts that the server named when it refused to post. */
  outdatedIds?: string[] | null;
  /** Absent once the stocktake is closed. */
  onCount?: (target: StockTarget) => void;
}

export function CountList({
  stocktakeId,
  onlyDifferences,
  header,
  outdatedIds,
  onCount,
}: CountListProps): ReactNode {
  const { t } = useTranslation();
  const tab = onlyDifferences ? 'differences' : 'counted';
  return (
    <PagedList
      query={useStocktakeCounts(stocktakeId, onlyDifferences)}
      header={header}
      renderItem={count => (
        <CountRow
          count={count}
          isOutdated={outdatedIds?.includes(count.id)}
          onPress={onCount && (() => onCount(count))}
        />
      )}
      empty={{
        icon: onlyDifferences ? 'checkmark' : 'barcode-outline',
        tone: onlyDifferences ? 'success' : 'brand',
        title: t(`stocktakes.tabs.${tab}.emptyTitle`),
        message: onCount && t(`stocktakes.tabs.${tab}.emptyMessage`),
      }}
    />
  );
}

interface CountRowProps {
  count: StocktakeCountRead;
  isOutdated?: boolean;
  onPress?: () => void;
}

function CountRow({ count, isOutdated, onPress }: CountRowProps): ReactNode {
  const { unit } = count.item;
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const describeDifference = useDescribeDifference(unit);
  const difference = new Big(count.difference);

  function getBadge(): BadgeProps {
    if (isOutdated) return { tone: 'danger', label: t('stocktakes.countAgain') };
    if (difference.eq(0)) return { tone: 'success', label: t('stocktakes.matches') };
    return { tone: difference.lt(0) ? 'danger' : 'warning', label: describeDifference(difference) };
  }

  return (
    <StockLineRow
      target={count}
      subtitle={
        difference.eq(0)
          ? t('common.byName', { name: count.countedByName })
          : t('stock.recordedQty', { qty: formatQty(count.expectedQty, unit) })
      }
      value={formatQty(count.qty, unit)}
      badge={getBadge()}
      onPress={onPress}
    />
  );
}

interface UncountedListProps extends ListProps {
  onCount: (target: StockTarget) => void;
}

export function UncountedList({ stocktakeId, header, onCount }: UncountedListProps): ReactNode {
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  return (
    <PagedList
      query={useUncountedLines(stocktakeId)}
      header={header}
      renderItem={line => (
        <StockLineRow
          target={line}
          value={formatQty(line.qty, line.item.unit)}
          onPress={() => onCount(line)}
        />
      )}
      empty={{
        icon: 'checkmark-done',
        tone: 'success',
        title: t('stocktakes.tabs.uncounted.emptyTitle'),
        message: t('stocktakes.tabs.uncounted.emptyMessage'),
      }}
    />
  );
}
