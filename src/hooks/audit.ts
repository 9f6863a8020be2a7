import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AuditEventRead, ListAuditEventsData, VerificationRead } from '../services/generated';
import {
  getAuditEventOptions,
  listAuditEventsInfiniteOptions,
  verifyAuditChainOptions,
} from '../services/queries';
import { type PagedQuery, usePagedQuery } from './paging';

const VERIFICATION_TIMEOUT_MS = 10 * 60_000;

export function useAuditEvents(query: ListAuditEventsData['query']): PagedQuery<AuditEventRead> {
  return usePagedQuery(listAuditEventsInfiniteOptions({ query }));
}

export function useAuditEvent(id: string): UseQueryResult<AuditEventRead> {
  return useQuery(getAuditEventOptions({ path: { id } }));
}

/** Verifies the chain when the caller mounts, and after that only on `refetch`. */
export function useChainVerification(): UseQueryResult<VerificationRead> {
  return useQuery({
    ...verifyAuditChainOptions({ timeout: VERIFICATION_TIMEOUT_MS }),
    // It rehashes the whole history, which is too much work for each write, resume or failure.
    staleTime: 'static',
    retry: false,
    // A kept result would vouch for a log that may have been changed since.
    gcTime: 0,
    persister: undefined,
  });
}
