import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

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
import { getPurchaseOrderOptions, listPurchaseOrdersInfiniteOptions } from '../services/queries';
import { type PagedQuery, usePagedQuery } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';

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

export function usePurchaseOrder(id: string): UseQueryResult<PurchaseOrderRead> {
  return useQuery(getPurchaseOrderOptions({ path: { id } }));
}

function useCacheOrder(): (order: PurchaseOrderRead) => void {
  const queryClient = useQueryClient();
  return order =>
    queryClient.setQueryData(getPurchaseOrderOptions({ path: { id: order.id } }).queryKey, order);
}

export function useCreateOrder(): ApiMutation<PurchaseOrderCreate, PurchaseOrderRead> {
  return useApiMutation(body => createPurchaseOrder({ body }), useCacheOrder());
}

export function useUpdateOrder(id: string): ApiMutation<PurchaseOrderContent, PurchaseOrderRead> {
  return useApiMutation(body => updatePurchaseOrder({ path: { id }, body }), useCacheOrder());
}

export function useOrderTransition(
  id: string,
): ApiMutation<keyof typeof TRANSITIONS, PurchaseOrderRead> {
  return useApiMutation(name => TRANSITIONS[name]({ path: { id } }), useCacheOrder());
}
