import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  correctOpeningPayable,
  correctSupplierPayment,
  createSupplier,
  type OpeningPayableCorrection,
  type OpeningPayableFields,
  type PayablesRead,
  paySupplier,
  setOpeningPayable,
  type SupplierCreate,
  type SupplierEntryRead,
  type SupplierPaymentCorrection,
  type SupplierPaymentCreate,
  type SupplierRead,
  type SupplierUpdate,
  updateSupplier,
} from '../services/generated';
import {
  getPayablesOptions,
  getSupplierEntryOptions,
  getSupplierOptions,
  listSupplierEntriesInfiniteOptions,
  listSuppliersInfiniteOptions,
} from '../services/queries';
import { type PagedQuery, usePagedQuery } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function usePayables(): UseQueryResult<PayablesRead> {
  return useQuery(getPayablesOptions());
}

export function useSuppliers(search: string): PagedQuery<SupplierRead> {
  return usePagedQuery(listSuppliersInfiniteOptions({ query: { search } }));
}

export function useSupplier(id: string): UseQueryResult<SupplierRead> {
  return useQuery(getSupplierOptions({ path: { id } }));
}

export function useSupplierEntries(id: string): PagedQuery<SupplierEntryRead> {
  return usePagedQuery(listSupplierEntriesInfiniteOptions({ path: { id } }));
}

export function useSupplierEntry(id: string): UseQueryResult<SupplierEntryRead> {
  return useQuery(getSupplierEntryOptions({ path: { id } }));
}

export function useCreateSupplier(): ApiMutation<SupplierCreate, SupplierRead> {
  return useApiMutation(body => createSupplier({ body }));
}

export function useUpdateSupplier(): ApiMutation<SupplierUpdate & { id: string }, SupplierRead> {
  return useApiMutation(({ id, ...body }) => updateSupplier({ path: { id }, body }));
}

export function useSetOpeningPayable(
  id: string,
): ApiMutation<OpeningPayableFields, SupplierEntryRead> {
  return useApiMutation(body => setOpeningPayable({ path: { id }, body }));
}

export function useCorrectOpeningPayable(
  id: string,
): ApiMutation<OpeningPayableCorrection, SupplierEntryRead> {
  return useApiMutation(body => correctOpeningPayable({ path: { id }, body }));
}

export function usePaySupplier(id: string): ApiMutation<SupplierPaymentCreate, SupplierEntryRead> {
  return useApiMutation(body => paySupplier({ path: { id }, body }));
}

export function useCorrectSupplierPayment(
  id: string,
): ApiMutation<SupplierPaymentCorrection, SupplierEntryRead> {
  return useApiMutation(body => correctSupplierPayment({ path: { id }, body }));
}
