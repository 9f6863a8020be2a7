import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../context/MemberContext';
import type { StocktakeRead } from '../../../services/generated';
import { ProgressCard } from '../../shared/ProgressCard';

export function CountProgress({ stocktake }: { stocktake: StocktakeRead }): ReactNode {
  const { countedCount, uncountedCount } = stocktake;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const totalCount = countedCount + uncountedCount;
  const progress = t('stocktakes.progress', {
    counted: formatNumber(countedCount),
    total: formatNumber(totalCount),
  });
  return <ProgressCard title={progress} completedCount={countedCount} totalCount={totalCount} />;
}
