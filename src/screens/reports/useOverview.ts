import type { QueryState } from '../../components/QueryScreen';
import { type ReportQuery, useDailySales, useSummaryReport } from '../../hooks/reports';
import type { DaySales, SummaryRead } from '../../services/generated';
import { getPreviousRange } from './trend';

export type OverviewQuery = QueryState<{
  summary: SummaryRead;
  days: DaySales[];
  previousDays: DaySales[];
}>;

/** Combines the three queries behind the trend and the margins, so that they retry together. */
export function useOverview(query: ReportQuery): OverviewQuery {
  const summary = useSummaryReport(query);
  const days = useDailySales(query);
  const previousDays = useDailySales({ ...query, ...getPreviousRange(query) });
  const results = [summary, days, previousDays];
  return {
    data:
      summary.data && days.data && previousDays.data
        ? { summary: summary.data, days: days.data, previousDays: previousDays.data }
        : undefined,
    error: summary.error ?? days.error ?? previousDays.error,
    isPaused: results.some(result => result.isPaused),
    refetch: () => Promise.all(results.map(result => result.refetch())),
  };
}
