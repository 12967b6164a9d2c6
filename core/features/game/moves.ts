import { BUCKETS } from '@/core/features/buckets/buckets';
import { incomesInOrder, paychecksInOrder } from '@/core/features/income/incomes';
import { wasChecked } from '@/core/features/income/moved';
import type { Allocation, Income } from '@/core/features/income/records';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { type Sweep, sweeps } from '@/core/features/period/periods';
import { addDays, type Day } from '@/core/basics/time/day';

const DAYS_TO_MOVE = 7;
/** After this, unchecked moves are found through the streak's history and no longer ask for attention. */
const DAYS_IN_VIEW_LATE = 30;

export interface Checklist {
  income: Income;
  /** The allocations that need a check, in bucket order. */
  moves: Allocation[];
  /** The last day on which a check counts. */
  deadline: Day;
  /** The day of the last check, in time or not. Null while a move is unchecked. */
  finishedOn: Day | null;
  /** `history` was logged after its deadline, and neither raises nor resets the streak. */
  status: 'done' | 'open' | 'missed' | 'history';
}

export const laterOf = (a: Day, b: Day): Day => (a > b ? a : b);

function checklistFrom(income: Income, allocations: readonly Allocation[], today: Day): Checklist {
  const moves = allocations
    .filter(({ amountCents }) => amountCents > 0)
    .sort((a, b) => BUCKETS.indexOf(a.bucket) - BUCKETS.indexOf(b.bucket));
  const deadline = addDays(income.date, DAYS_TO_MOVE);
  const finishedOn = moves.reduce<Day | null>(
    (latest, move) => (latest && wasChecked(move) ? laterOf(latest, move.movedOn ?? latest) : null),
    income.date,
  );
  const doneInTime = finishedOn !== null && finishedOn <= deadline;
  const unfinished = finishedOn === null && today <= deadline ? 'open' : 'missed';
  const status = income.loggedOn > deadline ? 'history' : doneInTime ? 'done' : unfinished;
  return { income, moves, deadline, finishedOn, status };
}

/** Kept for each income, so that a change to one leaves the others as they are. */
export function checklistOf(ledger: Ledger, income: Income, today: Day): Checklist {
  const allocations = ledger.where('allocations', 'incomeId', income.id);
  return ledger.cached(income, [today, ...allocations], () => checklistFrom(income, allocations, today));
}

/** One for each income that was split, oldest first. */
export const checklists = derive((ledger, today: Day): Checklist[] =>
  incomesInOrder(ledger)
    .filter(({ returnedTo }) => returnedTo === null)
    .map((income) => checklistOf(ledger, income, today)),
);

/** The checklists of paychecks, which are the ones that the streak counts. Oldest first. */
export const paydayChecklists = derive((ledger, today: Day): Checklist[] =>
  checklists(ledger, today).filter(({ income }) => income.kind === 'paycheck'),
);

export const openChecklists = derive((ledger, today: Day): Checklist[] =>
  checklists(ledger, today).filter(({ status }) => status === 'open'),
);

/** Past their 7 days with a move unchecked. The money is still worth moving. */
export const lateChecklists = derive((ledger, today: Day): Checklist[] => {
  const oldest = addDays(today, -DAYS_IN_VIEW_LATE);
  return checklists(ledger, today).filter(
    ({ status, finishedOn, deadline }) => status === 'missed' && !finishedOn && deadline >= oldest,
  );
});

export const finishedToday = derive((ledger, today: Day): Checklist[] =>
  checklists(ledger, today).filter(({ finishedOn }) => finishedOn === today),
);

export const checkedCount = ({ moves }: Checklist): number => moves.filter(({ moved }) => moved).length;

export const uncheckedCount = (lists: Checklist[]): number =>
  lists.flatMap(({ moves }) => moves).filter(({ moved }) => !moved).length;

/** A leftover put away, or an overspend covered, is money to move too. A payday's first paycheck lists it. */
export function sweepWith(ledger: Ledger, income: Income): Sweep | undefined {
  const isFirst = paychecksInOrder(ledger).find(({ date }) => date === income.date)?.id === income.id;
  return isFirst ? sweeps(ledger).find(({ date }) => date === income.date) : undefined;
}
