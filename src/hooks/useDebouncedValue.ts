import { useEffect, useState } from 'react';

const DELAY_MS = 250;

/** Follows `value` once it has stopped changing, so that typing sends one search request. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    if (value === debouncedValue) return undefined;
    const timer = setTimeout(() => setDebouncedValue(value), DELAY_MS);
    return () => clearTimeout(timer);
  }, [value, debouncedValue]);
  return debouncedValue;
}
