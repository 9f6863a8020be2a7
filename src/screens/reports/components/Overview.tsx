import { type ReactNode, useState } from 'react';

import { RowGroup } from '../../../components/Card';
import { QueryFallback } from '../../../components/QueryScreen';
import { Skeleton } from '../../../components/Skeleton';
import { useDailySales, useSummaryReport } from '../../../hooks/reports';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { hasErrorCode } from '../../../services/apiErrors';
import { buildSeries, getPreviousRange, type Measure } from '../trend';
import type { ReportScope } from '../useReportScope';
import { MarginCards, WriteOffCostRow } from './MarginCards';
import { BranchSection, ReportLinks, TopItemsSection } from './OverviewSections';
import { TrendCard } from './TrendCard';

/** The content of the first screen. The sections load after the trend and margins above them. */
export function Overview({ scope }: { scope: ReportScope }): ReactNode {
  const { query, range } = scope;
  const navigation = useAppNavigation();
  const [measure, setMeasure] = useState<Measure>('revenue');
  const previousRange = getPreviousRange(range);
  const summary = useSummaryReport(query);
  const days = useDailySales(query);
  const previousDays = useDailySales({ ...query, ...previousRange });

  const isRefused = hasErrorCode(summary.error, 'not_allowed');
  if (!summary.data || !days.data || !previousDays.data || isRefused) {
    const failed = [summary, days, previousDays].find(({ error, isPaused }) => error ?? isPaused);
    return (
      <QueryFallback
        query={failed ?? summary}
        skeleton={<Skeleton cardHeights={[360, 88]} rowCount={3} />}
      />
    );
  }
  return (
    <>
      <TrendCard
        key={`${range.startDate}/${range.endDate}`}
        current={buildSeries(range, days.data, measure)}
        previous={buildSeries(previousRange, previousDays.data, measure)}
        measure={measure}
        onMeasureChange={setMeasure}
        onOpenSlips={pointRange => scope.openSlips({ range: pointRange })}
      />
      <MarginCards
        summary={summary.data}
        onPress={() => navigation.navigate('ProfitReport', query)}
      />
      <RowGroup>
        <WriteOffCostRow
          summary={summary.data}
          onPress={() => navigation.navigate('WriteOffs', query)}
        />
      </RowGroup>
      {scope.coversSeveralBranches && <BranchSection scope={scope} />}
      <TopItemsSection scope={scope} />
      <ReportLinks scope={scope} />
    </>
  );
}
