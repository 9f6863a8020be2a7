import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/MemberContext';
import { useTaxTotals } from '../../hooks/reports';
import { isPositive } from '../../utils/decimal';
import { BreakdownContent } from './components/BreakdownContent';
import { ReportFrame } from './components/ReportFrame';
import { buildTaxesExport } from './export/definitions';
import { type ReportScreenProps, useReportScope } from './useReportScope';

export function TaxReportScreen({ route }: ReportScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatShortMoney } = useFormatters();
  const scope = useReportScope(route.params);
  const totals = useTaxTotals(scope.query);
  return (
    <ReportFrame
      title={t('reports.names.taxes')}
      scope={scope}
      query={totals}
      csv={buildTaxesExport(scope.query)}
    >
      <BreakdownContent
        query={totals}
        totalLabel={t('reports.figures.taxTotal')}
        parts={totals.data?.map(({ percent, taxableValue, tax }) => {
          const label = isPositive(percent) ? formatPercent(percent) : t('reports.untaxed');
          return {
            label,
            amount: tax,
            caption: t('reports.taxableSales', { amount: formatShortMoney(taxableValue) }),
            onPress: () => scope.openSlips({ subtitle: label, filter: { taxPercent: percent } }),
          };
        })}
      />
    </ReportFrame>
  );
}
