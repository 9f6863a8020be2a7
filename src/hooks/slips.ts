import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMember } from '../context/MemberContext';
import { buildSlipContent, type SlipDraft } from '../domain/slipDraft';
import {
  type CancelledSlipRead,
  cancelSlip,
  type ListSlipsData,
  type QuickPicksRead,
  saveSlip,
  settleSlip,
  type SlipCancellation,
  type SlipRead,
  type SlipSettlement,
} from '../services/generated';
import {
  getQuickPicksOptions,
  getSlipOptions,
  getSlipQueryKey,
  listSlipsInfiniteOptions,
} from '../services/queries';
import { type PagedQuery, useAllPages, usePagedQuery } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useCacheRecord } from './useCacheRecord';

export type SlipFilter = NonNullable<ListSlipsData['query']>;

export function useSlips(query: SlipFilter): PagedQuery<SlipRead> {
  return usePagedQuery(listSlipsInfiniteOptions({ query }));
}

/** The whole settlement queue of `branchId`, the longest wait first. */
export function usePendingSlips(branchId: string): PagedQuery<SlipRead> {
  return useAllPages(listSlipsInfiniteOptions, { branchId, status: 'pending', oldestFirst: true });
}

export function useSlip(id: string): UseQueryResult<SlipRead> {
  return useQuery(getSlipOptions({ path: { id } }));
}

/** Returns the slip that `draft` edits, if the server has stored it. */
export function useStoredSlip(draft: SlipDraft | null): SlipRead | undefined {
  const id = draft?.number ? draft.id : '';
  return useQuery({ ...getSlipOptions({ path: { id } }), enabled: id !== '' }).data;
}

export function useQuickPicks(): UseQueryResult<QuickPicksRead> {
  return useQuery(getQuickPicksOptions({ query: { branchId: useMember().branch.id } }));
}

export function useSaveDraft(): ApiMutation<SlipDraft, SlipRead> {
  return useApiMutation(
    draft => saveSlip({ path: { id: draft.id }, body: buildSlipContent(draft) }),
    useCacheRecord(getSlipQueryKey),
  );
}

export function useSettleSlip(id: string): ApiMutation<SlipSettlement, SlipRead> {
  return useApiMutation(
    body => settleSlip({ path: { id }, body }),
    useCacheRecord(getSlipQueryKey),
  );
}

export function useCancelSlip(id: string): ApiMutation<SlipCancellation, CancelledSlipRead> {
  return useApiMutation(
    body => cancelSlip({ path: { id }, body }),
    useCacheRecord(getSlipQueryKey),
  );
}
