import { type ReactNode, useState } from 'react';

import { RowGroup } from '../../../components/Card';
import { QueryFallback } from '../../../components/QueryScreen';
import { Skeleton } from '../../../components/Skeleton';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { buildSeries, getPreviousRange, type Measure } from '../trend';
import type { OverviewQuery } from '../useOverview';
import type { ReportScope } from '../useReportScope';
import { MarginCards, WriteOffCostRow } from './MarginCards';
import { BranchSection, ReportLinks, TopItemsSection } from './OverviewSections';
import { TrendCard } from './TrendCard';

interface OverviewProps {
  scope: ReportScope;
  overview: OverviewQuery;
}

/** The content of the first screen. The sections load after the trend and margins above them. */
export function Overview({ scope, overview }: OverviewProps): ReactNode {
  const { query, range } = scope;
  const navigation = useAppNavigation();
  const [measure, setMeasure] = useState<Measure>('revenue');

  if (!overview.data) {
    const skeleton = <Skeleton cardHeights={[360, 88]} rowCount={3} />;
    return <QueryFallback query={overview} skeleton={skeleton} />;
  }
  const { summary, days, previousDays } = overview.data;
  return (
    <>
      <TrendCard
        key={`${range.startDate}/${range.endDate}`}
        current={buildSeries(range, days, measure)}
        previous={buildSeries(getPreviousRange(range), previousDays, measure)}
        measure={measure}
        onMeasureChange={setMeasure}
        onOpenSlips={pointRange => scope.openSlips({ range: pointRange })}
      />
      <MarginCards summary={summary} onPress={() => navigation.navigate('ProfitReport', query)} />
      <RowGroup>
        <WriteOffCostRow
          summary={summary}
          onPress={() => navigation.navigate('WriteOffs', query)}
        />
      </RowGroup>
      {scope.coversSeveralBranches && <BranchSection scope={scope} />}
      <TopItemsSection scope={scope} />
      <ReportLinks scope={scope} />
    </>
  );
}
