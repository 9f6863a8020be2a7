import { useRef, useState } from 'react';

export interface AsyncAction<Arguments extends unknown[] = []> {
  run: (...args: Arguments) => void;
  isRunning: boolean;
  /** What the last run threw. */
  error: unknown;
}

/** Runs `action` for a button, ignoring further taps until it has finished. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown,
): AsyncAction<Arguments> {
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runAction(args: Arguments): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (cause) {
      setError(cause);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...args) => void runAction(args), isRunning, error };
}
