import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BreakdownCard } from '../../../components/BreakdownCard';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryFallback } from '../../../components/QueryScreen';
import { SectionTitle } from '../../../components/SectionTitle';
import { Skeleton } from '../../../components/Skeleton';
import { useBranchSales, useTopItems } from '../../../hooks/reports';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRankingParts } from '../useRankingParts';
import type { ReportScope } from '../useReportScope';
import { BreakdownFallback } from './BreakdownContent';
import { TopItemRow } from './TopItemRow';

const TOP_ITEM_COUNT = 3;

const REPORT_LINKS = [
  { route: 'Exceptions', name: 'exceptions', icon: 'alert-circle-outline' },
  { route: 'ProfitReport', name: 'profit', icon: 'calculator-outline' },
  { route: 'StaffReport', name: 'staff', icon: 'trophy-outline' },
  { route: 'PaymentReport', name: 'payments', icon: 'card-outline' },
  { route: 'ExpenseReport', name: 'expenses', icon: 'wallet-outline' },
  { route: 'TaxReport', name: 'taxes', icon: 'document-text-outline' },
  { route: 'WriteOffs', name: 'writeOffs', icon: 'trash-outline' },
  { route: 'StockValue', name: 'stockValue', icon: 'layers-outline' },
  { route: 'SlowRolls', name: 'slowRolls', icon: 'hourglass-outline' },
] as const;

export function BranchSection({ scope }: { scope: ReportScope }): ReactNode {
  const { t } = useTranslation();
  const ranking = useBranchSales(scope.query);
  const parts = useRankingParts(scope, ranking.data, 'branchId');
  if (parts?.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('reports.names.branches')} />
      {parts ? <BreakdownCard parts={parts} /> : <BreakdownFallback query={ranking} />}
    </>
  );
}

export function TopItemsSection({ scope }: { scope: ReportScope }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const products = useTopItems({ ...scope.query, limit: TOP_ITEM_COUNT });
  if (products.data?.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('reports.names.topItems')}
        action={{
          label: t('reports.seeAll'),
          onPress: () => navigation.navigate('TopItems', scope.query),
        }}
      />
      {products.data ? (
        <RowGroup>
          {products.data.map(product => (
            <TopItemRow key={product.id} product={product} orderBy="revenue" scope={scope} />
          ))}
        </RowGroup>
      ) : (
        <QueryFallback query={products} skeleton={<Skeleton rowCount={TOP_ITEM_COUNT} />} />
      )}
    </>
  );
}

export function ReportLinks({ scope }: { scope: ReportScope }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionTitle title={t('reports.more')} />
      <RowGroup>
        {REPORT_LINKS.map(({ route, name, icon }) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(`reports.names.${name}`)}
            subtitle={t(`reports.hints.${name}`)}
            onPress={() => navigation.navigate(route, scope.query)}
          />
        ))}
      </RowGroup>
    </>
  );
}
