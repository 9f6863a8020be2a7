import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStaffSales } from '../../hooks/reports';
import { BreakdownContent } from './components/BreakdownContent';
import { ReportFrame } from './components/ReportFrame';
import { buildStaffExport } from './export/definitions';
import { useRankingParts } from './useRankingParts';
import { type ReportScreenProps, useReportScope } from './useReportScope';

export function StaffReportScreen({ route }: ReportScreenProps): ReactNode {
  const { t } = useTranslation();
  const scope = useReportScope(route.params);
  const ranking = useStaffSales(scope.query);
  const parts = useRankingParts(scope, ranking.data, 'createdBy');
  return (
    <ReportFrame
      title={t('reports.names.staff')}
      scope={scope}
      query={ranking}
      csv={buildStaffExport(scope.query)}
    >
      <BreakdownContent
        query={ranking}
        totalLabel={t('reports.figures.revenue')}
        parts={parts}
        hint={t('reports.staffHint')}
      />
    </ReportFrame>
  );
}
