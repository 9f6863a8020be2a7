import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DashboardRead } from '../services/generated';
import { getDashboardOptions } from '../services/queries';

// No change event marks the start of a new day.
const REFETCH_INTERVAL_MS = 5 * 60_000;

/** Without `branchId`, it covers all of the member's branches. */
export function useDashboard(branchId?: string): UseQueryResult<DashboardRead> {
  return useQuery({
    ...getDashboardOptions({ query: { branchId } }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
