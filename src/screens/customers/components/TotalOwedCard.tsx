import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '../../../components/QueryScreen';
import { Skeleton } from '../../../components/Skeleton';
import type { AgingRead } from '../../../services/generated';
import { BalanceCard } from './BalanceCard';

/** Draws nothing if `query` has failed, since the list below it shows the cause. */
export function TotalOwedCard({ query }: { query: QueryState<AgingRead> }): ReactNode {
  const { t } = useTranslation();
  if (!query.data) {
    return query.error || query.isPaused ? null : <Skeleton cardHeights={[100]} rowCount={0} />;
  }
  return (
    <BalanceCard
      label={t('customers.totalOwed')}
      amount={query.data.total}
      overdueAmount={query.data.overdueAmount}
    />
  );
}
