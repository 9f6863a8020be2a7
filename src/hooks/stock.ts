import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  adjustStock,
  createRoll,
  type RollCreate,
  type RollRead,
  type StockAdjustmentCreate,
  type StockMovementRead,
} from '../services/generated';
import {
  getRollOptions,
  listRollMovementsInfiniteOptions,
  listVariantMovementsInfiniteOptions,
} from '../services/queries';
import { type PagedQuery, usePagedQuery } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useRoll(id: string): UseQueryResult<RollRead> {
  return useQuery(getRollOptions({ path: { id } }));
}

export function useRollMovements(id: string): PagedQuery<StockMovementRead> {
  return usePagedQuery(listRollMovementsInfiniteOptions({ path: { id } }));
}

export function useVariantMovements(
  branchId: string,
  variantId: string,
): PagedQuery<StockMovementRead> {
  return usePagedQuery(listVariantMovementsInfiniteOptions({ query: { branchId, variantId } }));
}

export function useCreateRoll(): ApiMutation<RollCreate, RollRead> {
  return useApiMutation(body => createRoll({ body }));
}

export function useAdjustStock(): ApiMutation<StockAdjustmentCreate, StockMovementRead> {
  return useApiMutation(body => adjustStock({ body }));
}
