import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { BreakdownCard, type BreakdownPart } from '../../../components/BreakdownCard';
import { EmptyState, type EmptyStateProps } from '../../../components/EmptyState';
import { QueryFallback, type QueryState } from '../../../components/QueryScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Skeleton } from '../../../components/Skeleton';

interface BreakdownContentProps {
  query: QueryState<unknown>;
  totalLabel: string;
  /** Undefined until `query` has data. */
  parts: BreakdownPart[] | undefined;
  hint?: string;
  /** By default it says that the period has no sales. */
  empty?: Partial<EmptyStateProps>;
}

/** The content of a report that splits one total into parts. */
export function BreakdownContent({
  query,
  totalLabel,
  parts,
  hint,
  empty,
}: BreakdownContentProps): ReactNode {
  return (
    <ScrollContent isRefreshable>
      {!parts && <BreakdownFallback query={query} />}
      {parts?.length === 0 && <EmptyPeriodState {...empty} />}
      {parts && parts.length > 0 && (
        <>
          <BreakdownCard totalLabel={totalLabel} parts={parts} />
          {hint ? (
            <AppText preset="caption" color="textSecondary" align="center">
              {hint}
            </AppText>
          ) : null}
        </>
      )}
    </ScrollContent>
  );
}

export function BreakdownFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  return <QueryFallback query={query} skeleton={<Skeleton cardHeights={[240]} rowCount={0} />} />;
}

export function EmptyPeriodState(props: Partial<EmptyStateProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t('reports.empty.sales')}
      message={t('reports.empty.periodHint')}
      {...props}
    />
  );
}
