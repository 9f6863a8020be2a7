import { useTranslation } from 'react-i18next';

import type { BreakdownPart } from '../../components/BreakdownCard';
import { useFormatters } from '../../context/MemberContext';
import type { RankedSales } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import type { ReportScope } from './useReportScope';

/** Turns `ranking` into bars. Each opens the slips whose `filterKey` is its row's id. */
export function useRankingParts(
  scope: ReportScope,
  ranking: RankedSales[] | undefined,
  filterKey: 'branchId' | 'createdBy',
): BreakdownPart[] | undefined {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  return ranking?.map(({ id, name, revenue, grossProfit, slipCount }) => ({
    label: name,
    amount: revenue,
    caption: joinParts(
      t('sales.slipCount', { count: slipCount }),
      t('reports.grossProfitOf', { amount: formatShortMoney(grossProfit) }),
    ),
    onPress: () => scope.openSlips({ subtitle: name, filter: { [filterKey]: id } }),
  }));
}
