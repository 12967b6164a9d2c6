import { loggedTwice as findDouble } from '@/core/features/income/doubts';
import type { Income } from '@/core/features/income/records';
import type { Source } from '../todo';

/** The same income from two devices, which counts twice until the user says which it is. */
export const loggedTwice: Source<{ first: Income; again: Income }> = (ledger, today) => {
  const pair = findDouble(ledger, today);
  return pair
    ? [{ ...pair, id: pair.again.id, urgency: 'urgent', title: 'Was this logged twice?', route: '/' }]
    : [];
};
