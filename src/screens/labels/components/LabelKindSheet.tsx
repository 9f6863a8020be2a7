import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type SelectOption, SelectSheet } from '../../../components/SelectField';
import { useFormatters } from '../../../context/MemberContext';
import { getItemName } from '../../../domain/items';
import type { CatalogueItem } from '../../../services/generated';

interface LabelKindSheetProps {
  item: CatalogueItem;
  /** Receives the variant's id or the ids of rolls. */
  onPick: (ids: string[]) => void;
  onClose: () => void;
}

/** Asks whether a fabric needs its price tag, or labels for all of its rolls or one. */
export function LabelKindSheet({ item, onPick, onClose }: LabelKindSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMeters } = useFormatters();
  const options: SelectOption<string[]>[] = [
    { icon: 'pricetag-outline', label: t('labels.priceTag'), value: [item.variantId] },
    {
      icon: 'layers-outline',
      label: t('labels.allRolls'),
      subtitle: t('labels.labelCount', { count: item.rolls.length }),
      value: item.rolls.map(roll => roll.id),
    },
    ...item.rolls.map(({ id, rollNo, remainingMeters }) => ({
      icon: 'barcode-outline' as const,
      label: t('common.roll', { rollNo }),
      subtitle: formatMeters(remainingMeters),
      value: [id],
    })),
  ];
  return (
    <SelectSheet
      title={getItemName(item)}
      options={options}
      value={[]}
      onChange={onPick}
      onClose={onClose}
    />
  );
}
