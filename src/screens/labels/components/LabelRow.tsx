import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { Swatch } from '../../../components/Swatch';
import { useFormatters } from '../../../context/MemberContext';
import { getItemName } from '../../../domain/items';
import type { LabelEntry } from '../../../domain/labels';
import { joinParts } from '../../../utils/formatters';

interface LabelRowProps {
  entry: LabelEntry;
  onPress: () => void;
}

export function LabelRow({ entry: { item, roll, copyCount }, onPress }: LabelRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMeters, formatNumber } = useFormatters();
  return (
    <ListRow
      leading={<Swatch item={item} />}
      title={getItemName(item)}
      subtitle={
        roll
          ? joinParts(t('common.roll', { rollNo: roll.rollNo }), formatMeters(roll.remainingMeters))
          : t('labels.priceTag')
      }
      badge={{ label: t('labels.copyCount', { copies: formatNumber(copyCount) }) }}
      onPress={onPress}
    />
  );
}
