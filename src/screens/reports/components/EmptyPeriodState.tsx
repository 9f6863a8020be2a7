import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from '../../../components/EmptyState';
import type { Measure } from '../trend';

interface EmptyPeriodStateProps extends Partial<EmptyStateProps> {
  /** What the report counts. A period without meters or without pieces may still have sales. */
  measure?: Measure;
}

export function EmptyPeriodState({ measure, ...props }: EmptyPeriodStateProps): ReactNode {
  const { t } = useTranslation();
  const titleKey = measure === 'meters' || measure === 'pieces' ? measure : 'sales';
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t(`reports.empty.${titleKey}`)}
      message={t('reports.empty.periodHint')}
      {...props}
    />
  );
}
