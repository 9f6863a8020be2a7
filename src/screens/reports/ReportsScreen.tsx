import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '../../components/ScrollContent';
import { Overview } from './components/Overview';
import { type ExportChoice, ReportFrame } from './components/ReportFrame';
import {
  buildBranchesExport,
  buildDailySalesExport,
  buildProfitExport,
  buildRegisterExport,
} from './export/definitions';
import { useOverview } from './useOverview';
import { useReportScope } from './useReportScope';

const EXPORTS = [
  { name: 'register', icon: 'receipt-outline', buildExport: buildRegisterExport },
  { name: 'dailySales', icon: 'trending-up-outline', buildExport: buildDailySalesExport },
  { name: 'profit', icon: 'calculator-outline', buildExport: buildProfitExport },
  { name: 'branches', icon: 'storefront-outline', buildExport: buildBranchesExport },
] as const;

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const scope = useReportScope();
  const overview = useOverview(scope.query);
  const choices = EXPORTS.filter(
    ({ name }) => name !== 'branches' || scope.coversSeveralBranches,
  ).map(({ name, icon, buildExport }): ExportChoice => ({
    icon,
    title: t(`reports.names.${name}`),
    subtitle: t(`reports.hints.${name}`),
    report: buildExport(scope.query),
  }));
  return (
    <ReportFrame title={t('reports.title')} scope={scope} query={overview} csv={choices}>
      <ScrollContent isRefreshable>
        <Overview scope={scope} overview={overview} />
      </ScrollContent>
    </ReportFrame>
  );
}
