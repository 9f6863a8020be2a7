import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type CorrectionRead,
  correctOpeningBalance,
  correctRepayment,
  type CustomerStatementRead,
  type LedgerEntryDetailRead,
  type LedgerRowRead,
  type OpeningBalanceCorrection,
  type OpeningBalanceCreate,
  type RepaymentCorrection,
  type RepaymentCreate,
  setOpeningBalance,
  takeRepayment,
} from '../services/generated';
import {
  getCustomerStatementOptions,
  getLedgerEntryOptions,
  getLedgerEntryQueryKey,
  listLedgerEntriesInfiniteOptions,
} from '../services/queries';
import type { DateRange } from '../utils/dates';
import { type PagedQuery, usePagedQuery } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useCacheRecord } from './useCacheRecord';

export function useLedger(customerId: string): PagedQuery<LedgerRowRead> {
  return usePagedQuery(listLedgerEntriesInfiniteOptions({ path: { id: customerId } }));
}

export function useLedgerEntry(id: string): UseQueryResult<LedgerEntryDetailRead> {
  return useQuery(getLedgerEntryOptions({ path: { id } }));
}

export function useCustomerStatement(
  customerId: string,
  range: DateRange,
): UseQueryResult<CustomerStatementRead> {
  return useQuery(getCustomerStatementOptions({ path: { id: customerId }, query: range }));
}

export function useTakeRepayment(
  customerId: string,
): ApiMutation<RepaymentCreate, LedgerEntryDetailRead> {
  return useApiMutation(
    body => takeRepayment({ path: { id: customerId }, body }),
    useCacheRecord(getLedgerEntryQueryKey),
  );
}

export function useCorrectRepayment(id: string): ApiMutation<RepaymentCorrection, CorrectionRead> {
  return useApiMutation(body => correctRepayment({ path: { id }, body }));
}

export function useSetOpeningBalance(
  customerId: string,
): ApiMutation<OpeningBalanceCreate, LedgerEntryDetailRead> {
  return useApiMutation(body => setOpeningBalance({ path: { id: customerId }, body }));
}

export function useCorrectOpeningBalance(
  id: string,
): ApiMutation<OpeningBalanceCorrection, CorrectionRead> {
  return useApiMutation(body => correctOpeningBalance({ path: { id }, body }));
}
