import { useEffect, useState } from 'react';

/** Follows `value`, but returns each non-null value for at least `minDurationMs`. */
export function useHeldValue<Value extends string>(value: Value | null, minDurationMs: number): Value | null {
  const [heldValue, setHeldValue] = useState<Value | null>(null);
  const [isLocked, setIsLocked] = useState(false);
  if (value !== heldValue && !isLocked) {
    setHeldValue(value);
    setIsLocked(value !== null);
  }

  useEffect(() => {
    if (heldValue === null) return;
    const timeout = setTimeout(() => setIsLocked(false), minDurationMs);
    return () => clearTimeout(timeout);
  }, [heldValue, minDurationMs]);

  return heldValue;
}
