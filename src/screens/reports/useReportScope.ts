import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { useFormatters, useMember } from '../../context/MemberContext';
import type { ReportQuery } from '../../hooks/reports';
import type { SlipFilter } from '../../hooks/slips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { buildDateRange, type DateRange } from '../../utils/dates';
import { useBranchFilter } from '../shared/useBranchFilter';

const DEFAULT_RANGE_DAYS = 30;

/** A report opens with the period and branch of the screen that led to it. */
export type ReportScreenProps = StaticScreenProps<ReportQuery>;

interface SlipSelection {
  subtitle?: string;
  filter?: SlipFilter;
  range?: DateRange;
}

export interface ReportScope {
  query: ReportQuery;
  range: DateRange;
  setRange: (range: DateRange) => void;
  branchFilter: ReturnType<typeof useBranchFilter>;
  coversSeveralBranches: boolean;
  /** Opens the scope's settled slips, narrowed by `selection`. */
  openSlips: (selection?: SlipSelection) => void;
}

/** The period and branch that a report covers. */
export function useReportScope(initialQuery?: ReportQuery): ReportScope {
  const navigation = useAppNavigation();
  const { ownBranches } = useMember();
  const { getToday } = useFormatters();
  const { branchId: initialBranchId, ...initialRange }: ReportQuery =
    initialQuery ?? buildDateRange(getToday(), DEFAULT_RANGE_DAYS);
  const [range, setRange] = useState(initialRange);
  const branchFilter = useBranchFilter(initialBranchId);
  const { branchId, headerProps } = branchFilter;
  return {
    query: { ...range, branchId },
    range,
    setRange,
    branchFilter,
    coversSeveralBranches: !branchId && ownBranches.length > 1,
    openSlips: selection =>
      navigation.navigate('Slips', {
        subtitle: headerProps.subtitle ?? '',
        range,
        ...selection,
        filter: { branchId, status: 'settled', ...selection?.filter },
      }),
  };
}
