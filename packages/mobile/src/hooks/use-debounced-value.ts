import { useEffect, useState } from 'react';

/** Long enough for the tap that changed the value to be painted. */
const DEFAULT_DELAY_MS = 50;

/**
 * Use this instead of `useDeferredValue` for a FlashList's data: the list mutates its layouts
 * while rendering, and throws after a deferred render is interrupted.
 */
export function useDebouncedValue<Value>(value: Value, delayMs = DEFAULT_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
