import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMember } from '../context/MemberContext';
import {
  correctGoodsReceipt,
  getLastCost,
  type GoodsReceiptCorrection,
  type GoodsReceiptCreate,
  type GoodsReceiptRead,
  type GoodsReceiptSummary,
  type ListGoodsReceiptsData,
  receiveGoods,
} from '../services/generated';
import {
  getGoodsReceiptOptions,
  getGoodsReceiptQueryKey,
  listGoodsReceiptsInfiniteOptions,
  listGoodsReceiptsOptions,
} from '../services/queries';
import { type PagedQuery, useAllPages, usePagedQuery } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useCacheRecord } from './useCacheRecord';

const LAST_COST_TIMEOUT_MS = 2000;

export function useGoodsReceipts(
  query: ListGoodsReceiptsData['query'],
): PagedQuery<GoodsReceiptSummary> {
  return usePagedQuery(listGoodsReceiptsInfiniteOptions({ query }));
}

export function useOrderReceipts(poId: string): PagedQuery<GoodsReceiptSummary> {
  return useAllPages(listGoodsReceiptsInfiniteOptions, { poId });
}

export function useGoodsReceipt(id: string): UseQueryResult<GoodsReceiptRead> {
  return useQuery(getGoodsReceiptOptions({ path: { id } }));
}

/** The receipt that brought in `rollId`, if there is one that the member can correct. */
export function useRollReceipt(rollId: string): GoodsReceiptSummary | undefined {
  const { data } = useQuery({
    ...listGoodsReceiptsOptions({ query: { rollId, limit: 1 } }),
    enabled: useMember().hasPermission('correct_entries'),
  });
  return data?.items.find(receipt => !receipt.correction);
}

/** The cost only prefills a field, so a failed request counts as no cost. */
export function fetchLastCost(variantId: string): Promise<string | undefined> {
  return getLastCost({ path: { id: variantId }, timeout: LAST_COST_TIMEOUT_MS }).then(
    response => response.data.cost,
    () => undefined,
  );
}

export function useReceiveGoods(): ApiMutation<GoodsReceiptCreate, GoodsReceiptRead> {
  return useApiMutation(body => receiveGoods({ body }), useCacheRecord(getGoodsReceiptQueryKey));
}

export function useCorrectReceipt(
  id: string,
): ApiMutation<GoodsReceiptCorrection, GoodsReceiptRead> {
  return useApiMutation(
    body => correctGoodsReceipt({ path: { id }, body }),
    useCacheRecord(getGoodsReceiptQueryKey),
  );
}
