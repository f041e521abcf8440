import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns local midnight in epoch milliseconds, and re-renders when the day changes, so that "Today" stays true. */
export function useStartOfToday(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfToday().getTime());
}
