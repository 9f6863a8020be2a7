import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Swatch } from '../../../components/Swatch';
import { useFormatters } from '../../../context/MemberContext';
import { getItemName } from '../../../domain/items';
import type { CatalogueItem } from '../../../services/generated';
import { RollRow } from '../../shared/RollRow';

interface LabelKindSheetProps {
  item: CatalogueItem;
  /** Receives the variant's id or the ids of rolls. */
  onPick: (ids: string[]) => void;
  onClose: () => void;
}

/** Asks whether a fabric needs its price tag, or labels for all of its rolls or one. */
export function LabelKindSheet({ item, onPick, onClose }: LabelKindSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();

  function pickIds(ids: string[]): void {
    onClose();
    onPick(ids);
  }

  return (
    <Sheet
      title={getItemName(item)}
      subtitle={t('labels.whichLabel')}
      leading={<Swatch item={item} size={48} />}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          icon="pricetag-outline"
          title={t('labels.priceTag')}
          subtitle={t('common.pricePer.meter', { price: formatShortMoney(item.price) })}
          onPress={() => pickIds([item.variantId])}
        />
        {item.rolls.length > 1 && (
          <ListRow
            icon="layers-outline"
            title={t('labels.allRolls')}
            subtitle={t('labels.labelCount', { count: item.rolls.length })}
            onPress={() => pickIds(item.rolls.map(roll => roll.id))}
          />
        )}
      </RowGroup>
      <RowGroup>
        {item.rolls.map(roll => (
          <RollRow key={roll.id} item={item} roll={roll} onPress={() => pickIds([roll.id])} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
