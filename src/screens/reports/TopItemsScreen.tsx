import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/CardList';
import { ChipGroup } from '../../components/Chip';
import { QueryFallback } from '../../components/QueryScreen';
import { useTopItems } from '../../hooks/reports';
import type { TopItemsOrder } from '../../services/generated';
import { EmptyPeriodState } from './components/EmptyPeriodState';
import { ReportFrame } from './components/ReportFrame';
import { TopItemRow } from './components/TopItemRow';
import { buildTopItemsExport } from './export/definitions';
import { type ReportScreenProps, useReportScope } from './useReportScope';

const ORDERS: TopItemsOrder[] = ['revenue', 'meters', 'pieces'];

export function TopItemsScreen({ route }: ReportScreenProps): ReactNode {
  const { t } = useTranslation();
  const scope = useReportScope(route.params);
  const [orderBy, setOrderBy] = useState<TopItemsOrder>('revenue');
  const query = { ...scope.query, orderBy };
  const products = useTopItems(query);
  return (
    <ReportFrame
      title={t('reports.names.topItems')}
      scope={scope}
      query={products}
      csv={buildTopItemsExport(query)}
      toolbar={
        <ChipGroup
          options={ORDERS.map(value => ({ value, label: t(`reports.measures.${value}`) }))}
          value={orderBy}
          onChange={setOrderBy}
        />
      }
    >
      <CardList
        items={products.data ?? []}
        getKey={product => product.id}
        renderItem={product => <TopItemRow product={product} orderBy={orderBy} scope={scope} />}
        empty={
          products.data ? (
            <EmptyPeriodState measure={orderBy} />
          ) : (
            <QueryFallback query={products} />
          )
        }
      />
    </ReportFrame>
  );
}
