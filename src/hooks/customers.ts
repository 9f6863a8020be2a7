import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createCustomer,
  type CustomerAccountRead,
  type CustomerCreate,
  type CustomerRead,
  type CustomerUpdate,
  type ListCustomersData,
  updateCustomer,
} from '../services/generated';
import { getCustomerOptions, listCustomersInfiniteOptions } from '../services/queries';
import { type PagedQuery, usePagedQuery } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useCustomers(query: ListCustomersData['query']): PagedQuery<CustomerRead> {
  return usePagedQuery(listCustomersInfiniteOptions({ query }));
}

/** Needs the `handle_payments` permission. */
export function useCustomer(id: string): UseQueryResult<CustomerAccountRead> {
  return useQuery(getCustomerOptions({ path: { id } }));
}

export function useCreateCustomer(): ApiMutation<CustomerCreate, CustomerRead> {
  return useApiMutation(body => createCustomer({ body }));
}

export function useUpdateCustomer(): ApiMutation<
  CustomerUpdate & { id: string },
  CustomerAccountRead
> {
  return useApiMutation(({ id, ...body }) => updateCustomer({ path: { id }, body }));
}
