import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  cancelTransfer,
  createTransfer,
  receiveTransfer,
  sendTransfer,
  type TransferCreate,
  type TransferRead,
  type TransferReceipt,
  type TransferStatus,
  type TransferSummary,
  type TransitLineRead,
  updateTransfer,
} from '../services/generated';
import {
  getTransferOptions,
  getTransferQueryKey,
  listTransfersInfiniteOptions,
  listTransitLinesInfiniteOptions,
} from '../services/queries';
import { type PagedQuery, usePagedQuery } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useCacheRecord } from './useCacheRecord';

export function useTransfers(
  branchId: string | undefined,
  status?: TransferStatus,
): PagedQuery<TransferSummary> {
  return usePagedQuery(listTransfersInfiniteOptions({ query: { branchId, status } }));
}

export function useTransfer(id: string): UseQueryResult<TransferRead> {
  return useQuery(getTransferOptions({ path: { id } }));
}

export function useTransitLines(branchId: string, search: string): PagedQuery<TransitLineRead> {
  return usePagedQuery(listTransitLinesInfiniteOptions({ query: { branchId, search } }));
}

/** Creates a draft or, with `id`, replaces its content. */
export function useSaveTransfer(id?: string): ApiMutation<TransferCreate, TransferRead> {
  return useApiMutation<TransferCreate, TransferRead>(
    body => (id ? updateTransfer({ path: { id }, body }) : createTransfer({ body })),
    useCacheRecord(getTransferQueryKey),
  );
}

export function useSendTransfer(id: string): ApiMutation<void, TransferRead> {
  return useApiMutation(() => sendTransfer({ path: { id } }), useCacheRecord(getTransferQueryKey));
}

export function useReceiveTransfer(id: string): ApiMutation<TransferReceipt, TransferRead> {
  return useApiMutation(
    body => receiveTransfer({ path: { id }, body }),
    useCacheRecord(getTransferQueryKey),
  );
}

export function useCancelTransfer(id: string): ApiMutation<void, TransferRead> {
  return useApiMutation(
    () => cancelTransfer({ path: { id } }),
    useCacheRecord(getTransferQueryKey),
  );
}
