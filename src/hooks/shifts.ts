import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMember } from '../context/MemberContext';
import {
  type CurrentShiftRead,
  openShift,
  type ShiftCreate,
  type ShiftRead,
} from '../services/generated';
import { getCurrentShiftOptions } from '../services/queries';
import { type ApiMutation, useApiMutation } from './useApiMutation';

/** The member's own open shift in the current branch. */
export function useCurrentShift(): UseQueryResult<CurrentShiftRead> {
  const { branch, hasPermission } = useMember();
  return useQuery({
    ...getCurrentShiftOptions({ query: { branchId: branch.id } }),
    enabled: hasPermission('handle_payments'),
  });
}

export function useOpenShift(): ApiMutation<ShiftCreate, ShiftRead> {
  return useApiMutation(body => openShift({ body }));
}
