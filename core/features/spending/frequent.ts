import { datedNear } from '@/core/features/bank/nearby';
import { isGap } from '@/core/features/bank/sides';
import { derive } from '@/core/basics/ledger/ledger';
import { newestFirst } from '@/core/basics/ledger/order';
import { foldText } from '@/core/basics/text/cleanText';
import type { Day } from '@/core/basics/time/day';
import type { Transaction } from './records';

const DAYS = 45;
const LEAST_TIMES = 2;
const MOST_SHOWN = 3;

/** The latest of each thing that was bought again lately at one price, most often bought first. */
export const frequentPurchases = derive((ledger, today: Day): Transaction[] => {
  const habits = new Map<string, { latest: Transaction; times: number }>();
  for (const expense of datedNear(ledger, 'transactions', today, DAYS, 0).sort(newestFirst)) {
    const { merchant, category, bucket, amountCents } = expense;
    const saysNothing = !merchant && category === 'other';
    if (bucket !== 'spend' || category === 'bills' || saysNothing || isGap(ledger, expense)) continue;
    const key = `${amountCents} ${foldText(merchant) || category}`;
    const { latest = expense, times = 0 } = habits.get(key) ?? {};
    habits.set(key, { latest, times: times + 1 });
  }
  return [...habits.values()]
    .filter(({ times }) => times >= LEAST_TIMES)
    .sort((a, b) => b.times - a.times || newestFirst(a.latest, b.latest))
    .slice(0, MOST_SHOWN)
    .map(({ latest }) => latest);
});
