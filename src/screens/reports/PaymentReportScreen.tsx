import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMethodSales } from '../../hooks/reports';
import { BreakdownContent } from './components/BreakdownContent';
import { ReportFrame } from './components/ReportFrame';
import { buildPaymentsExport } from './export/definitions';
import { type ReportScreenProps, useReportScope } from './useReportScope';

export function PaymentReportScreen({ route }: ReportScreenProps): ReactNode {
  const { t } = useTranslation();
  const scope = useReportScope(route.params);
  const sales = useMethodSales(scope.query);
  const usedMethods = sales.data?.filter(({ amount }) => Number(amount) !== 0);

  return (
    <ReportFrame
      title={t('reports.names.payments')}
      scope={scope}
      query={sales}
      csv={buildPaymentsExport(scope.query)}
    >
      <BreakdownContent
        query={sales}
        totalLabel={t('reports.figures.grossSales')}
        parts={usedMethods?.map(({ method, amount }) => {
          const label = t(`common.methods.${method}`);
          return {
            label,
            amount,
            onPress: () => scope.openSlips({ subtitle: label, filter: { method } }),
          };
        })}
      />
    </ReportFrame>
  );
}
