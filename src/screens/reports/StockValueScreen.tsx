import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters, useMember } from '../../context/MemberContext';
import { useStockValues } from '../../hooks/reports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinParts } from '../../utils/formatters';
import { BreakdownContent } from './components/BreakdownContent';
import { ReportFrame } from './components/ReportFrame';
import { buildStockValueExport } from './export/definitions';
import { type ReportScreenProps, useReportScope } from './useReportScope';

export function StockValueScreen({ route }: ReportScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getBranch } = useMember();
  const { formatQty } = useFormatters();
  const scope = useReportScope(route.params);
  const values = useStockValues(scope.query.branchId);
  return (
    <ReportFrame
      isSnapshot
      title={t('reports.names.stockValue')}
      scope={scope}
      query={values}
      csv={buildStockValueExport(scope.query.branchId)}
    >
      <BreakdownContent
        query={values}
        totalLabel={t('reports.stockAtCost')}
        parts={values.data?.map(({ branchId, meters, pieces, cost }) => ({
          label: getBranch(branchId).name,
          amount: cost,
          caption: joinParts(formatQty(meters, 'meter'), formatQty(pieces, 'piece')),
          onPress: () => navigation.navigate('Stock', { filter: 'all', branchId }),
        }))}
        hint={scope.coversSeveralBranches ? t('reports.stockHint') : undefined}
        empty={{
          icon: 'layers-outline',
          title: t('reports.empty.stock'),
          message: t('reports.empty.stockHint'),
          actions: [
            {
              label: t('purchasing.title'),
              variant: 'secondary',
              onPress: () => navigation.navigate('Purchases'),
            },
          ],
        }}
      />
    </ReportFrame>
  );
}
