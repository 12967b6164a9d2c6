import { type Bucket, BUCKETS, type PerBucket } from '@/core/buckets/buckets';
import { allTo, splitAmount, splitOf } from '@/core/buckets/split';
import type { Budget } from '@/core/commands/command';
import { type Id, nameId } from '@/core/ids';
import type { Cents } from '@/core/money/formatMoney';
import type { Income } from './records';

export const allocationId = (incomeId: Id, bucket: Bucket): Id => nameId('allocation', incomeId, bucket);

export function sharesOf(income: Income): PerBucket<Cents> {
  return splitAmount(income.amountCents, income.returnedTo ? allTo(income.returnedTo) : splitOf(income));
}

/** Makes an income's four allocations match it, keeping the checks already made. */
export function allocate(budget: Budget, incomeId: Id): void {
  const income = budget.get('incomes', incomeId);
  if (income?.status !== 'split') return;
  const shares = sharesOf(income);
  for (const bucket of BUCKETS) {
    const id = allocationId(incomeId, bucket);
    const amountCents = shares[bucket];
    budget.insert('allocations', {
      id,
      incomeId,
      bucket,
      amountCents,
      moved: false,
      movedAt: null,
      movedOn: null,
    });
    budget.update('allocations', id, { amountCents });
  }
}

type NewIncome = Omit<Income, 'loggedOn' | 'createdAt' | keyof typeof INCOME_DEFAULTS> & Partial<Income>;

const INCOME_DEFAULTS = {
  bankTxnId: null,
  status: 'split',
  returnedTo: null,
  leftoverChoice: null,
  overspendChoice: null,
} as const;

/** Answers false when the id was used before. */
export function addIncome(budget: Budget, income: NewIncome): boolean {
  const added = budget.insert('incomes', {
    ...INCOME_DEFAULTS,
    loggedOn: budget.today,
    createdAt: budget.at,
    ...income,
  });
  if (added) allocate(budget, income.id);
  return added;
}

/** Deletes or brings back an income with its allocations. */
export function setIncomeDeleted(budget: Budget, incomeId: Id, deleted: boolean): void {
  const apply = deleted ? budget.remove : budget.restore;
  apply('incomes', incomeId);
  for (const bucket of BUCKETS) apply('allocations', allocationId(incomeId, bucket));
}
