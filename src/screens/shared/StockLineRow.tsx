import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Swatch } from '../../components/Swatch';
import { getItemName } from '../../domain/items';
import type { StockTarget } from '../../domain/stockTargets';
import { joinParts } from '../../utils/formatters';

interface StockLineRowProps extends Omit<ListRowProps, 'title'> {
  target: StockTarget;
}

/** A row that names a roll or an item. `subtitle` follows the roll's number. */
export function StockLineRow({ target, subtitle, ...rowProps }: StockLineRowProps): ReactNode {
  const { item, roll } = target;
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Swatch item={item} />}
      title={getItemName(item)}
      subtitle={joinParts(roll && t('common.roll', { rollNo: roll.rollNo }), subtitle)}
      {...rowProps}
    />
  );
}
