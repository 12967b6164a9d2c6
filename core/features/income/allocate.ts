import { BUCKETS, type PerBucket } from '@/core/features/buckets/buckets';
import { allTo, splitAmount, splitOf } from '@/core/features/buckets/split';
import type { CommandContext } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import { allocationId, keepingGoalsInStep, resized, wasChecked } from './moved';
import type { Income } from './records';

export function sharesOf(income: Income): PerBucket<Cents> {
  return splitAmount(income.amountCents, income.returnedTo ? allTo(income.returnedTo) : splitOf(income));
}

/** Makes an income's four allocations match it, keeping the checks already made. */
export function allocate(context: CommandContext, incomeId: Id): void {
  keepingGoalsInStep(context, incomeId, () => matchShares(context, incomeId));
}

function matchShares(context: CommandContext, incomeId: Id): void {
  const income = context.get('incomes', incomeId);
  if (income?.status !== 'split') return;
  const shares = sharesOf(income);
  const before = BUCKETS.map((bucket) => context.get('allocations', allocationId(incomeId, bucket)));
  if (!before[0]) context.update('incomes', incomeId, { splitAt: context.at });
  const isFinished = before.every((share) => share && (share.amountCents === 0 || wasChecked(share)));
  BUCKETS.forEach((bucket, index) => {
    const [share, amountCents] = [before[index], shares[bucket]];
    if (share) return context.update('allocations', share.id, resized(share, amountCents, isFinished));
    const unchecked = { moved: false, movedAt: null, movedOn: null, earlierCents: null, leftoverCents: 0 };
    context.insert('allocations', {
      id: allocationId(incomeId, bucket),
      incomeId,
      bucket,
      amountCents,
      ...unchecked,
    });
  });
}

type NewIncome = Omit<Income, 'loggedOn' | 'createdAt' | keyof typeof INCOME_DEFAULTS> & Partial<Income>;

const INCOME_DEFAULTS = {
  bankTxnId: null,
  status: 'split',
  returnedTo: null,
  leftoverChoice: null,
  overspendChoice: null,
  jobId: null,
  keepsSchedule: false,
  held: null,
  isInBalance: false,
  isRepeat: false,
  splitAt: null,
  answeredAt: null,
} as const;

/** Answers false when the id was used before. */
export function addIncome(context: CommandContext, income: NewIncome): boolean {
  const added = context.insert('incomes', {
    ...INCOME_DEFAULTS,
    loggedOn: context.today,
    createdAt: context.at,
    ...income,
  });
  if (added) allocate(context, income.id);
  return added;
}

/** Deletes or brings back an income with its allocations. */
export function setIncomeDeleted(context: CommandContext, incomeId: Id, deleted: boolean): void {
  const apply = deleted ? context.remove : context.restore;
  apply('incomes', incomeId);
  keepingGoalsInStep(context, incomeId, () =>
    BUCKETS.forEach((bucket) => apply('allocations', allocationId(incomeId, bucket))),
  );
}
