import { focusManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useAppSelector } from '../features/store';
import type { BusinessRead } from '../services/generated';
import { createFormatters, type Formatters } from '../utils/formatters';

const CLOCK_INTERVAL_MS = 10_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_INTERVAL_MS);
  // Timers stop while the app is in the background.
  const unsubscribeFromFocus = focusManager.subscribe(onTick);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** Returns new formatters on each business date, so that an open screen redraws its "Today". */
export function useDailyFormatters(business: BusinessRead): Formatters {
  const language = useAppSelector(state => state.preferences.language);
  const formatters = useMemo(() => createFormatters(business, language), [business, language]);
  const today = useSyncExternalStore(subscribeToClock, formatters.getToday);
  return useMemo(() => ({ ...formatters, getToday: () => today }), [formatters, today]);
}
