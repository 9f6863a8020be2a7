import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMember } from '../context/MemberContext';
import {
  approveShift,
  type CashMovementCorrection,
  type CashMovementCreate,
  type CashMovementRead,
  closeShift,
  correctCashMovement,
  createCashMovement,
  type CurrentShiftRead,
  type GetReconciliationData,
  type ListShiftsData,
  openShift,
  type ReconciliationRead,
  type ShiftApproval,
  type ShiftClosing,
  type ShiftCreate,
  type ShiftDetailRead,
  type ShiftRead,
} from '../services/generated';
import {
  getCashMovementOptions,
  getCurrentShiftOptions,
  getReconciliationOptions,
  getShiftOptions,
  getShiftQueryKey,
  listShiftsInfiniteOptions,
} from '../services/queries';
import { type PagedQuery, usePagedQuery } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useCacheRecord } from './useCacheRecord';

/** The member's own open shift in `branchId`, by default the current branch. */
export function useCurrentShift(branchId?: string): UseQueryResult<CurrentShiftRead> {
  const { branch, hasPermission } = useMember();
  return useQuery({
    ...getCurrentShiftOptions({ query: { branchId: branchId ?? branch.id } }),
    enabled: hasPermission('handle_payments'),
  });
}

export function useShifts(query: ListShiftsData['query']): PagedQuery<ShiftRead> {
  return usePagedQuery(listShiftsInfiniteOptions({ query }));
}

export function useShift(id: string): UseQueryResult<ShiftDetailRead> {
  return useQuery(getShiftOptions({ path: { id } }));
}

export function useCashMovement(id: string): UseQueryResult<CashMovementRead> {
  return useQuery(getCashMovementOptions({ path: { id } }));
}

export function useReconciliation(
  query: GetReconciliationData['query'],
): UseQueryResult<ReconciliationRead> {
  return useQuery(getReconciliationOptions({ query }));
}

export function useOpenShift(): ApiMutation<ShiftCreate, ShiftRead> {
  return useApiMutation(body => openShift({ body }));
}

export function useCloseShift(id: string): ApiMutation<ShiftClosing, ShiftDetailRead> {
  return useApiMutation(
    body => closeShift({ path: { id }, body }),
    useCacheRecord(getShiftQueryKey),
  );
}

export function useApproveShift(id: string): ApiMutation<ShiftApproval, ShiftDetailRead> {
  return useApiMutation(
    body => approveShift({ path: { id }, body }),
    useCacheRecord(getShiftQueryKey),
  );
}

export function useCreateCashMovement(
  shiftId: string,
): ApiMutation<CashMovementCreate, CashMovementRead> {
  return useApiMutation(body => createCashMovement({ path: { id: shiftId }, body }));
}

export function useCorrectCashMovement(
  id: string,
): ApiMutation<CashMovementCorrection, CashMovementRead> {
  return useApiMutation(body => correctCashMovement({ path: { id }, body }));
}
