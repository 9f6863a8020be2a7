import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { Swatch } from '../../components/Swatch';
import type { CodeMatch } from '../../domain/catalogue';
import { getItemName } from '../../domain/items';
import { getTargetId, type StockTarget } from '../../domain/stockTargets';
import type { CatalogueItem, CatalogueRoll } from '../../services/generated';
import { isPositive } from '../../utils/decimal';
import { RollRow } from './RollRow';

interface RollPickerSheetProps {
  item: CatalogueItem;
  /** Makes the rolls a multiple choice, which a Done button ends. */
  isSelected?: (target: StockTarget) => boolean;
  onPick: (match: CodeMatch) => void;
  onClose: () => void;
}

/** Lists a fabric's rolls, and its meters that are on no roll. */
export function RollPickerSheet({
  item,
  isSelected,
  onPick,
  onClose,
}: RollPickerSheetProps): ReactNode {
  const { t } = useTranslation();

  function renderRow(roll?: CatalogueRoll): ReactNode {
    return (
      <RollRow
        key={getTargetId({ item, roll })}
        item={item}
        roll={roll}
        badge={isSelected?.({ item, roll }) && { tone: 'success', label: t('stock.added') }}
        onPress={() => onPick({ item, roll })}
      />
    );
  }

  return (
    <Sheet
      title={getItemName(item)}
      subtitle={t(isSelected ? 'stock.whichRolls' : 'sales.whichRoll')}
      leading={<Swatch item={item} size={48} />}
      footer={isSelected && <Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <RowGroup>
        {item.rolls.map(renderRow)}
        {isPositive(item.qty) && renderRow()}
      </RowGroup>
    </Sheet>
  );
}
