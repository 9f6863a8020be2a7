import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import { LiveUpdates } from '../sync/liveUpdates';
import { useIsOnline } from './useIsOnline';

const subscribeToFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Listens while the app is in front and online, and catches up each time that it is again. */
export function useLiveUpdates(): void {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInFront = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());

  useEffect(() => {
    if (!isOnline || !isInFront) return undefined;
    const liveUpdates = new LiveUpdates(dependencies, queryClient);
    void liveUpdates.connect();
    return () => liveUpdates.stop();
  }, [dependencies, queryClient, isOnline, isInFront]);
}
