import { type QueryKey, useQueryClient } from '@tanstack/react-query';

/** Returns a function that stores a written record, so that its screen shows it without waiting. */
export function useCacheRecord(
  getQueryKey: (options: { path: { id: string } }) => QueryKey,
): (record: { id: string }) => void {
  const queryClient = useQueryClient();
  return record => queryClient.setQueryData(getQueryKey({ path: { id: record.id } }), record);
}
