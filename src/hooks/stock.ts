import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMember } from '../context/MemberContext';
import { omitOffsettingReturns } from '../domain/stockHistory';
import {
  adjustStock,
  createRoll,
  type RollCreate,
  type RollRead,
  type StockAdjustmentCreate,
  type StockMovementRead,
  type VariantStockRead,
} from '../services/generated';
import {
  getRollOptions,
  getVariantStockOptions,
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
  const query = usePagedQuery(
    listVariantMovementsInfiniteOptions({ query: { branchId, variantId } }),
  );
  if (!query.data) return query;
  return { ...query, data: { ...query.data, pages: omitOffsettingReturns(query.data.pages) } };
}

export function useCreateRoll(): ApiMutation<RollCreate, RollRead> {
  return useApiMutation(body => createRoll({ body }));
}

export function useAdjustStock(): ApiMutation<StockAdjustmentCreate, StockMovementRead> {
  return useApiMutation(body => adjustStock({ body }));
}

export function useVariantStock(id: string): UseQueryResult<VariantStockRead> {
  return useQuery(getVariantStockOptions({ path: { id } }));
}

export function useCanManageStock(branchId: string): boolean {
  const { hasPermission, ownBranches } = useMember();
  return hasPermission('manage_stock') && ownBranches.some(({ id }) => id === branchId);
}
