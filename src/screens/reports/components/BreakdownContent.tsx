import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { BreakdownCard, type BreakdownPart } from '../../../components/BreakdownCard';
import type { EmptyStateProps } from '../../../components/EmptyState';
import { QueryFallback, type QueryState } from '../../../components/QueryScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Skeleton } from '../../../components/Skeleton';
import { useFormatters } from '../../../context/MemberContext';
import { sumDecimals } from '../../../utils/decimal';
import { EmptyPeriodState } from './EmptyPeriodState';

interface BreakdownContentProps {
  query: QueryState<unknown>;
  totalLabel: string;
  /** Undefined until `query` has data. A part's default caption is its share of the total. */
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
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const total = sumDecimals(parts?.map(part => part.amount) ?? []);

  function addShareCaption(part: BreakdownPart): BreakdownPart {
    if (part.caption || total.lte(0)) return part;
    const percent = formatPercent(new Big(part.amount).times(100).div(total).round(1));
    return { ...part, caption: t('reports.shareOfTotal', { percent }) };
  }

  return (
    <ScrollContent isRefreshable>
      {!parts && <BreakdownFallback query={query} />}
      {parts?.length === 0 && <EmptyPeriodState {...empty} />}
      {parts && parts.length > 0 && (
        <>
          <BreakdownCard totalLabel={totalLabel} parts={parts.map(addShareCaption)} />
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
