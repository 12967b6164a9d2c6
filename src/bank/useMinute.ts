import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

function onTick(check: () => void): () => void {
  const timer = setInterval(check, 10_000);
  return () => clearInterval(timer);
}

/** The time to the minute, in milliseconds, for text that says how old something is. */
export function useMinute(): number {
  return useSyncExternalStore(onTick, () => Date.now() - (Date.now() % millisecondsInMinute));
}
