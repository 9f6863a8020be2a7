import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Swatch } from '../../components/Swatch';
import { useFormatters } from '../../context/MemberContext';
import { computeTotalQty, getItemName } from '../../domain/items';
import type { CatalogueItem } from '../../services/generated';
import { joinParts } from '../../utils/formatters';

export function useStockBadge(item: CatalogueItem): BadgeProps | null {
  const { t } = useTranslation();
  if (item.archived) return { label: t('catalogue.archived'), tone: 'neutral' };
  if (computeTotalQty(item).eq(0)) return { label: t('common.outOfStock'), tone: 'danger' };
  return item.isLow ? { label: t('common.lowStock'), tone: 'warning' } : null;
}

interface ItemRowProps {
  item: CatalogueItem;
  hidesPrice?: boolean;
  onPress: () => void;
}

/** A variant with its price and what the branch has of it. */
export function ItemRow({ item, hidesPrice = false, onPress }: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatQty, formatShortMoney } = useFormatters();
  return (
    <ListRow
      leading={<Swatch item={item} />}
      title={getItemName(item)}
      subtitle={joinParts(
        !hidesPrice && t(`common.pricePer.${item.unit}`, { price: formatShortMoney(item.price) }),
        item.rolls.length > 0 && t('common.rollCount', { count: item.rolls.length }),
      )}
      value={formatQty(computeTotalQty(item), item.unit)}
      badge={useStockBadge(item)}
      onPress={onPress}
    />
  );
}
