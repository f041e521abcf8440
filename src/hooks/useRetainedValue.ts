import { useEffect, useState } from 'react';

/** Returns `value`, or for `durationMs` after it becomes null its last value, so that content can animate out. */
export function useRetainedValue<Value extends object>(value: Value | null, durationMs: number): Value | null {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== null && value !== retainedValue) setRetainedValue(value);

  useEffect(() => {
    if (value !== null || retainedValue === null) return;
    const timeout = setTimeout(() => setRetainedValue(null), durationMs);
    return () => clearTimeout(timeout);
  }, [value, retainedValue, durationMs]);

  return value ?? retainedValue;
}
