/** Query options and keys. A key's `tags` are the topics whose changes make it stale. */
import type { QueryClient, QueryKey } from '@tanstack/react-query';

export * from './generated/@tanstack/react-query.gen';

export function getCatalogueQueryKey(branchId: string): QueryKey {
  return [{ _id: 'catalogue', branchId, tags: ['catalogue', 'stock'] }];
}

export function invalidateTopic(queryClient: QueryClient, topic: string): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => {
      const { tags = [] } = queryKey[0] as { tags?: string[] };
      return tags.includes(topic);
    },
  });
}
