import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  cancelStocktake,
  postStocktake,
  recordStocktakeCount,
  removeStocktakeCount,
  startStocktake,
  type StockLineRead,
  type StocktakeCountCreate,
  type StocktakeCountRead,
  type StocktakeCreate,
  type StocktakeRead,
  type StocktakeSummary,
} from '../services/generated';
import {
  getStocktakeOptions,
  invalidateTopic,
  listStocktakeCountsInfiniteOptions,
  listStocktakeCountsOptions,
  listStocktakesInfiniteOptions,
  listUncountedLinesInfiniteOptions,
} from '../services/queries';
import { type PagedQuery, usePagedQuery } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useStocktakes(branchId: string): PagedQuery<StocktakeSummary> {
  return usePagedQuery(listStocktakesInfiniteOptions({ query: { branchId } }));
}

export function useStocktake(id: string): UseQueryResult<StocktakeRead> {
  return useQuery(getStocktakeOptions({ path: { id } }));
}

export function useStocktakeCounts(
  id: string,
  onlyDifferences: boolean,
): PagedQuery<StocktakeCountRead> {
  return usePagedQuery(
    listStocktakeCountsInfiniteOptions({ path: { id }, query: { onlyDifferences } }),
  );
}

/** The count that any phone has stored for a roll or, without `rollId`, for a stock level. */
export function useStoredCount(
  id: string,
  variantId: string,
  rollId?: string,
): StocktakeCountRead | undefined {
  const options = listStocktakeCountsOptions({ path: { id }, query: { variantId, rollId } });
  return useQuery({ ...options, persister: undefined, gcTime: 0 }).data?.items[0];
}

export function useUncountedLines(id: string): PagedQuery<StockLineRead> {
  return usePagedQuery(listUncountedLinesInfiniteOptions({ path: { id } }));
}

export function useStartStocktake(): ApiMutation<StocktakeCreate, StocktakeRead> {
  return useApiMutation(body => startStocktake({ body }));
}

/** Counts are sent in series: two concurrent scans of one tag would share an idempotency key. */
export function useRecordCount(id: string): ApiMutation<StocktakeCountCreate, StocktakeCountRead> {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id },
    mutationFn: async body => (await recordStocktakeCount({ path: { id }, body })).data,
    onSettled: () => void invalidateTopic(queryClient, 'stocktakes'),
  });
}

export function useRemoveCount(): ApiMutation<string, StocktakeRead> {
  return useApiMutation(id => removeStocktakeCount({ path: { id } }));
}

export function usePostStocktake(id: string): ApiMutation<void, StocktakeRead> {
  return useApiMutation(() => postStocktake({ path: { id } }));
}

export function useCancelStocktake(id: string): ApiMutation<void, StocktakeRead> {
  return useApiMutation(() => cancelStocktake({ path: { id } }));
}
