import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import {
  loadPrinterSettings,
  type PrinterSettings,
  updatePrinterSettings,
} from '../services/printing/settings';

const QUERY_KEY = [{ _id: 'printerSettings' }];

export function usePrinterSettings(): UseQueryResult<PrinterSettings> {
  const { secureStorage } = useDependencies();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadPrinterSettings(secureStorage),
    staleTime: 'static',
    networkMode: 'always',
    persister: undefined,
  });
}

export function useUpdatePrinterSettings(): (changes: Partial<PrinterSettings>) => Promise<void> {
  const { secureStorage } = useDependencies();
  const queryClient = useQueryClient();
  return async changes => {
    queryClient.setQueryData(QUERY_KEY, await updatePrinterSettings(secureStorage, changes));
  };
}
