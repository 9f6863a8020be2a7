import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExpenseSummary } from '../../hooks/expenses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { listExpenseParts } from '../shared/expenseParts';
import { BreakdownContent } from './components/BreakdownContent';
import { ReportFrame } from './components/ReportFrame';
import { buildExpensesExport } from './export/definitions';
import { type ReportScreenProps, useReportScope } from './useReportScope';

export function ExpenseReportScreen({ route }: ReportScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scope = useReportScope(route.params);
  const summary = useExpenseSummary(scope.query);
  const listParams = { range: scope.range, branchId: scope.query.branchId };
  return (
    <ReportFrame
      title={t('reports.names.expenses')}
      scope={scope}
      query={summary}
      csv={buildExpensesExport(scope.query)}
    >
      <BreakdownContent
        query={summary}
        totalLabel={t('expenses.spent')}
        parts={
          summary.data &&
          listExpenseParts(summary.data, t, category =>
            navigation.navigate('Expenses', { ...listParams, category }),
          )
        }
        empty={{
          icon: 'wallet-outline',
          title: t('expenses.none'),
          message: t('expenses.noneHint'),
          actions: [
            {
              label: t('expenses.title'),
              variant: 'secondary',
              onPress: () => navigation.navigate('Expenses', listParams),
            },
          ],
        }}
      />
    </ReportFrame>
  );
}
