import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type AgingBasis,
  type AgingRead,
  type AgingRowRead,
  listAgingRows,
} from '../services/generated';
import {
  getAgingTotalsOptions,
  getCustomerAgingOptions,
  listAgingRowsInfiniteOptions,
} from '../services/queries';
import { MAX_PAGE_SIZE, type PagedQuery, usePagedQuery } from './paging';

export function useCustomerAging(id: string, basis: AgingBasis): UseQueryResult<AgingRead> {
  return useQuery(getCustomerAgingOptions({ path: { id }, query: { basis } }));
}

export function useAgingTotals(basis: AgingBasis): UseQueryResult<AgingRead> {
  return useQuery(getAgingTotalsOptions({ query: { basis } }));
}

export function useAgingRows(basis: AgingBasis): PagedQuery<AgingRowRead> {
  return usePagedQuery(listAgingRowsInfiniteOptions({ query: { basis } }));
}

export async function fetchAllAgingRows(
  basis: AgingBasis,
  cursor?: string,
): Promise<AgingRowRead[]> {
  const { data } = await listAgingRows({ query: { basis, cursor, limit: MAX_PAGE_SIZE } });
  const laterRows = data.nextCursor ? await fetchAllAgingRows(basis, data.nextCursor) : [];
  return [...data.items, ...laterRows];
}
