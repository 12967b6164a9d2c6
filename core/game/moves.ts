import { BUCKETS } from '@/core/buckets/buckets';
import { incomesInOrder } from '@/core/income/incomes';
import type { Allocation, Income } from '@/core/income/records';
import { derive, type Ledger } from '@/core/ledger/ledger';
import { addDays, type Day } from '@/core/time/day';

export const DAYS_TO_MOVE = 7;

export interface Checklist {
  income: Income;
  /** The allocations that need a check, in bucket order. */
  moves: Allocation[];
  /** The last day on which a check counts. */
  deadline: Day;
  /** `history` was logged after its deadline, and neither raises nor resets the streak. */
  status: 'done' | 'open' | 'missed' | 'history';
}

export function checklistOf(ledger: Ledger, income: Income, today: Day): Checklist {
  const moves = ledger
    .where('allocations', 'incomeId', income.id)
    .filter(({ amountCents }) => amountCents > 0)
    .sort((a, b) => BUCKETS.indexOf(a.bucket) - BUCKETS.indexOf(b.bucket));
  const deadline = addDays(income.date, DAYS_TO_MOVE);
  const doneInTime = moves.every(({ movedOn }) => movedOn !== null && movedOn <= deadline);
  const unfinished = today <= deadline ? 'open' : 'missed';
  const status = income.loggedOn > deadline ? 'history' : doneInTime ? 'done' : unfinished;
  return { income, moves, deadline, status };
}

/** One for each income that was split, oldest first. */
export const checklists = derive(['incomes', 'allocations'], (ledger, today: Day): Checklist[] =>
  incomesInOrder(ledger)
    .filter(({ returnedTo }) => returnedTo === null)
    .map((income) => checklistOf(ledger, income, today)),
);

export function openChecklists(ledger: Ledger, today: Day): Checklist[] {
  return checklists(ledger, today).filter(({ status }) => status === 'open');
}
