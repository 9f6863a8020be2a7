import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ApproverRead } from '../services/generated';
import { listApproversOptions } from '../services/queries';

export function useApprovers(branchId: string): UseQueryResult<ApproverRead[]> {
  return useQuery({ ...listApproversOptions({ query: { branchId } }), select: page => page.items });
}
