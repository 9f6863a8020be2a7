import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../context/MemberContext';
import type { LabelEntry } from '../../../domain/labels';
import { StockLineRow } from '../../shared/StockLineRow';

interface LabelRowProps {
  entry: LabelEntry;
  onPress: () => void;
}

export function LabelRow({ entry, onPress }: LabelRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMeters, formatNumber } = useFormatters();
  return (
    <StockLineRow
      target={entry}
      subtitle={entry.roll ? formatMeters(entry.roll.remainingMeters) : t('labels.priceTag')}
      badge={{ label: t('labels.copyCount', { copies: formatNumber(entry.copyCount) }) }}
      onPress={onPress}
    />
  );
}
