import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { QueryFallback } from '../../../components/QueryScreen';
import { SectionTitle } from '../../../components/SectionTitle';
import { Skeleton } from '../../../components/Skeleton';
import { useFormatters } from '../../../context/MemberContext';
import { computeTotalQty } from '../../../domain/items';
import { useVariantStock } from '../../../hooks/stock';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { BranchStockRead, CatalogueItem } from '../../../services/generated';
import { isPositive } from '../../../utils/decimal';
import { joinParts } from '../../../utils/formatters';
import { BranchStockRow } from '../../shared/BranchStockRow';
import { useStockBadge } from '../../shared/ItemRow';
import { RollRow } from '../../shared/RollRow';
import { useDescribeRollLength } from '../useDescribeRollLength';
import { ItemHeading } from './ItemHeading';

const INITIAL_ROLL_COUNT = 10;

export function ItemStockCard({ item }: { item: CatalogueItem }): ReactNode {
  const { t } = useTranslation();
  const { formatQty, formatShortMoney } = useFormatters();
  return (
    <Card>
      <ItemHeading
        item={item}
        caption={joinParts(
          t(`common.pricePer.${item.unit}`, { price: formatShortMoney(item.price) }),
          t('stock.lowAt', { qty: formatQty(item.lowStockThreshold, item.unit) }),
        )}
        badge={useStockBadge(item)}
        qty={formatQty(computeTotalQty(item), item.unit)}
        qtyCaption={t('stock.inStock')}
      />
    </Card>
  );
}

export function RollSection({ item }: { item: CatalogueItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const describeRollLength = useDescribeRollLength();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROLL_COUNT);
  return (
    <>
      <SectionTitle title={t('stock.rolls')} />
      <RowGroup>
        {item.rolls.slice(0, visibleCount).map(roll => (
          <RollRow
            key={roll.id}
            item={item}
            roll={roll}
            valueCaption={describeRollLength(roll)}
            onPress={() => navigation.navigate('RollDetail', { rollId: roll.id })}
          />
        ))}
        {isPositive(item.qty) && <RollRow item={item} />}
      </RowGroup>
      {item.rolls.length > visibleCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}

export function BranchSection({
  item,
  branchId,
}: {
  item: CatalogueItem;
  branchId: string;
}): ReactNode {
  const { variantId, unit } = item;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useVariantStock(variantId);

  function renderRow(stock: BranchStockRead): ReactNode {
    const openBranch = (): void =>
      navigation.push('StockItem', { variantId, branchId: stock.branchId });
    const onPress = stock.branchId === branchId ? undefined : openBranch;
    return <BranchStockRow key={stock.branchId} stock={stock} unit={unit} onPress={onPress} />;
  }

  return (
    <>
      <SectionTitle title={t('common.allBranches')} />
      {query.data ? (
        <RowGroup>{query.data.branches.map(renderRow)}</RowGroup>
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton rowCount={2} />} />
      )}
    </>
  );
}
