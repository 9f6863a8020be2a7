import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '../../../components/QueryScreen';
import { Skeleton } from '../../../components/Skeleton';
import { useFormatters } from '../../../context/MemberContext';
import type { AgingRead } from '../../../services/generated';
import { AmountCard } from '../../shared/AmountCard';
import { buildOverdueBadge } from '../ledgerText';

/** Draws nothing if `query` has failed, since the list below it shows the cause. */
export function TotalOwedCard({ query }: { query: QueryState<AgingRead> }): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  if (!query.data) {
    return query.error || query.isPaused ? null : <Skeleton cardHeights={[100]} rowCount={0} />;
  }
  return (
    <AmountCard
      label={t('customers.totalOwed')}
      amount={formatShortMoney(query.data.total)}
      badge={buildOverdueBadge(query.data.overdueAmount, t, formatShortMoney)}
    />
  );
}
