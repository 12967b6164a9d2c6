import { type Bucket, perBucket } from '@/core/features/buckets/buckets';
import { PRESET_SPLITS, splitOf } from '@/core/features/buckets/split';
import { streakOf } from '@/core/features/game/streak';
import { goalProgress } from '@/core/features/goals/progress';
import type { Id } from '@/core/basics/ids';
import { allocatedByDay } from '@/core/features/income/allocated';
import { incomesInOrder } from '@/core/features/income/incomes';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { settingOf } from '@/core/features/profile/profile';
import { compareText } from '@/core/basics/text/compareText';
import type { Day } from '@/core/basics/time/day';
import type { TeenSummary } from './api';
import { encouragementsOf } from './notes';

/** The server loads nothing else, so a summary cannot depend on spending or on the bank. */
export const SUMMARY_TABLES = [
  'splitSettings',
  'incomes',
  'allocations',
  'goals',
  'goalContributions',
  'encouragements',
] as const;

const MESSAGES_SHOWN = 5;

export function summaryFor(ledger: Ledger, parentId: Id, today: Day): Omit<TeenSummary, 'name'> {
  const setting = settingOf(ledger);
  // A refund sent back to one bucket would show what a purchase cost.
  const returned = (bucket: Bucket): Cents =>
    sumCents(incomesInOrder(ledger).filter(({ returnedTo }) => returnedTo === bucket));
  return {
    split: setting ? splitOf(setting) : PRESET_SPLITS.balanced,
    allocatedCents: perBucket((bucket) => allocatedByDay(ledger)[bucket].total - returned(bucket)),
    streak: streakOf(ledger, today),
    goals: ledger
      .all('goals')
      .filter(({ status }) => status !== 'archived')
      .sort((a, b) => compareText(b.createdAt, a.createdAt))
      .map((goal) => ({ ...goal, ...goalProgress(ledger, goal) })),
    sent: encouragementsOf(ledger)
      .filter(({ fromId }) => fromId === parentId)
      .slice(0, MESSAGES_SHOWN),
  };
}
