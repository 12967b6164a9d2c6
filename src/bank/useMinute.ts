import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { onTick } from '@/src/store/onTick';

/** The time to the minute, in milliseconds, for text that says how old something is. */
export function useMinute(): number {
  return useSyncExternalStore(onTick, () => Date.now() - (Date.now() % millisecondsInMinute));
}
