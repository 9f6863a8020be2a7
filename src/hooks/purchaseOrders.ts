import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  cancelPurchaseOrder,
  closePurchaseOrder,
  createPurchaseOrder,
  type ListPurchaseOrdersData,
  type PurchaseOrderContent,
  type PurchaseOrderCreate,
  type PurchaseOrderRead,
  type PurchaseOrderSummary,
  sendPurchaseOrder,
  updatePurchaseOrder,
} from '../services/generated';
import {
  getPurchaseOrderOptions,
  getPurchaseOrderQueryKey,
  listPurchaseOrdersInfiniteOptions,
} from '../services/queries';
import { type PagedQuery, useAllPages, usePagedQuery } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useCacheRecord } from './useCacheRecord';

const TRANSITIONS = {
  send: sendPurchaseOrder,
  cancel: cancelPurchaseOrder,
  close: closePurchaseOrder,
};

export function usePurchaseOrders(
  query: ListPurchaseOrdersData['query'],
): PagedQuery<PurchaseOrderSummary> {
  return usePagedQuery(listPurchaseOrdersInfiniteOptions({ query }));
}

export function useOpenOrders(supplierId: string): PagedQuery<PurchaseOrderSummary> {
  return useAllPages(listPurchaseOrdersInfiniteOptions, { supplierId, openOnly: true });
}

export function usePurchaseOrder(id: string): UseQueryResult<PurchaseOrderRead> {
  return useQuery(getPurchaseOrderOptions({ path: { id } }));
}

export function useCreateOrder(): ApiMutation<PurchaseOrderCreate, PurchaseOrderRead> {
  return useApiMutation(
    body => createPurchaseOrder({ body }),
    useCacheRecord(getPurchaseOrderQueryKey),
  );
}

export function useUpdateOrder(id: string): ApiMutation<PurchaseOrderContent, PurchaseOrderRead> {
  return useApiMutation(
    body => updatePurchaseOrder({ path: { id }, body }),
    useCacheRecord(getPurchaseOrderQueryKey),
  );
}

export function useOrderTransition(
  id: string,
): ApiMutation<keyof typeof TRANSITIONS, PurchaseOrderRead> {
  return useApiMutation(
    name => TRANSITIONS[name]({ path: { id } }),
    useCacheRecord(getPurchaseOrderQueryKey),
  );
}
