import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import { useAppSelector } from '../features/store';
import { clearStoredCache, createQueryClient } from '../sync/queryCache';
import { MemberGate } from './MemberGate';
import { RootNavigator } from './RootNavigator';

/** Gives each sign-in a query cache and a navigation stack of its own. */
export function SessionRoot(): ReactNode {
  const { storage } = useDependencies();
  const memberId = useAppSelector(state => state.session.memberId);
  const queryClient = useMemo(() => createQueryClient(storage, memberId), [storage, memberId]);

  useEffect(() => {
    if (memberId === null) void clearStoredCache(storage);
    return () => queryClient.clear();
  }, [storage, memberId, queryClient]);

  return (
    <QueryClientProvider key={memberId} client={queryClient}>
      {memberId === null ? (
        <RootNavigator />
      ) : (
        <MemberGate>
          <RootNavigator />
        </MemberGate>
      )}
    </QueryClientProvider>
  );
}
