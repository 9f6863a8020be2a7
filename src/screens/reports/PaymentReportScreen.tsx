import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/MemberContext';
import { useMethodSales } from '../../hooks/reports';
import { sumDecimals } from '../../utils/decimal';
import { BreakdownContent } from './components/BreakdownContent';
import { ReportFrame } from './components/ReportFrame';
import { buildPaymentsExport } from './export/definitions';
import { type ReportScreenProps, useReportScope } from './useReportScope';

export function PaymentReportScreen({ route }: ReportScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const scope = useReportScope(route.params);
  const sales = useMethodSales(scope.query);
  const usedMethods = sales.data?.filter(({ amount }) => Number(amount) !== 0);
  const total = sumDecimals(usedMethods?.map(({ amount }) => amount) ?? []);

  function describeShare(amount: string): string | undefined {
    if (total.lte(0)) return undefined;
    const percent = formatPercent(new Big(amount).times(100).div(total).round(1));
    return t('reports.shareOfTotal', { percent });
  }

  return (
    <ReportFrame
      title={t('reports.names.payments')}
      scope={scope}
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
            caption: describeShare(amount),
            onPress: () => scope.openSlips({ subtitle: label, filter: { method } }),
          };
        })}
      />
    </ReportFrame>
  );
}
