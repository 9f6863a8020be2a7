import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createReturn,
  type PageReversalRead,
  previewReturn,
  type ReturnContent,
  type ReturnCreate,
  type ReversalPreview,
  type ReversalRead,
  type SlipVoid,
  voidSlip,
} from '../services/generated';
import {
  getReversalOptions,
  getReversalQueryKey,
  listSlipReversalsOptions,
  previewVoidOptions,
  previewVoidQueryKey,
} from '../services/queries';
import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useCacheRecord } from './useCacheRecord';

/** An earlier preview could show a refund that the server would no longer give. */
const UNCACHED = { gcTime: 0, persister: undefined };

export function useSlipReversals(slipId: string): UseQueryResult<PageReversalRead> {
  return useQuery(listSlipReversalsOptions({ path: { id: slipId } }));
}

export function useReversal(id: string): UseQueryResult<ReversalRead> {
  return useQuery(getReversalOptions({ path: { id } }));
}

export function useVoidPreview(slipId: string): UseQueryResult<ReversalPreview> {
  return useQuery({ ...previewVoidOptions({ path: { id: slipId } }), ...UNCACHED });
}

/** Disabled, and without data, while `body` has no lines. */
export function useReturnPreview(
  slipId: string,
  body: ReturnContent,
): UseQueryResult<ReversalPreview> {
  const path = { id: slipId };
  const hasLines = body.lines.length > 0;
  return useQuery({
    // A POST has no generated key. This one goes stale together with the void's preview.
    queryKey: [...previewVoidQueryKey({ path }), body],
    queryFn: async ({ signal }) => (await previewReturn({ path, body, signal })).data,
    enabled: hasLines,
    placeholderData: hasLines ? keepPreviousData : undefined,
    ...UNCACHED,
  });
}

export function useVoidSlip(id: string): ApiMutation<SlipVoid, ReversalRead> {
  return useApiMutation(
    body => voidSlip({ path: { id }, body }),
    useCacheRecord(getReversalQueryKey),
  );
}

export function useCreateReturn(id: string): ApiMutation<ReturnCreate, ReversalRead> {
  return useApiMutation(
    body => createReturn({ path: { id }, body }),
    useCacheRecord(getReversalQueryKey),
  );
}
