import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { CustomerContact } from '../services/generated';
import { getDirectoryChecksumOptions, listCustomerContactsOptions } from '../services/queries';

/** Stores the customers' names and phones on the phone. A sale does not download them again. */
export function useCustomerDirectorySync(): void {
  const queryClient = useQueryClient();
  const checksum = useQuery(getDirectoryChecksumOptions()).data?.checksum;
  useEffect(() => {
    if (checksum) void queryClient.prefetchQuery(listCustomerContactsOptions());
  }, [queryClient, checksum]);
}

export function useCustomerDirectory(): UseQueryResult<CustomerContact[]> {
  return useQuery({ ...listCustomerContactsOptions(), select: page => page.items });
}
