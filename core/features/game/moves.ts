import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { addDays, type Day } from '@/core/basics/time/day';
import { type Bucket, BUCKETS } from '@/core/features/buckets/buckets';
import { incomesInOrder } from '@/core/features/income/incomes';
import { unmovedCents, wasChecked } from '@/core/features/income/moved';
import type { Allocation, Income } from '@/core/features/income/records';
import { type Sweep, sweeps } from '@/core/features/period/periods';

const DAYS_TO_MOVE = 7;
/** After this, unchecked moves are found through the streak's history and no longer ask for attention. */
const DAYS_IN_VIEW_LATE = 30;
/** Extra Money up to this shares a checklist with the rest of its day's. */
const SMALL_CENTS = 5_000;

/** One bucket's part of a checklist. */
export interface Move {
  bucket: Bucket;
  /** One from each of the checklist's incomes that gave this bucket anything. */
  shares: Allocation[];
  amountCents: Cents;
  /** Less than the amount when part was checked off before a raise, or before more came in that day. */
  leftCents: Cents;
  moved: boolean;
}

export interface Checklist {
  /** The first of `incomes`, which gives it its date, kind and id. */
  income: Income;
  /** A day's paychecks, a day's small Extra Money, or one larger amount. */
  incomes: Income[];
  /** In bucket order. */
  moves: Move[];
  /** The last day on which a check counts. */
  deadline: Day;
  /** The day of the last check, in time or not. Null while a move is unchecked. A raise leaves it alone. */
  finishedOn: Day | null;
  /** `history` was logged after its deadline, and neither raises nor resets the streak. */
  status: 'done' | 'open' | 'missed' | 'history';
}

export const laterOf = (a: Day, b: Day): Day => (a > b ? a : b);

const deadlineOf = ({ date }: Income): Day => addDays(date, DAYS_TO_MOVE);

const isHistory = (income: Income): boolean =>
  income.loggedOn > income.date && income.loggedOn > deadlineOf(income);

function moveOf(bucket: Bucket, allShares: Allocation[]): Move[] {
  const shares = allShares.filter((share) => share.bucket === bucket);
  const leftCents = shares.reduce((sum, share) => sum + unmovedCents(share), 0);
  if (shares.length === 0) return [];
  return [{ bucket, shares, amountCents: sumCents(shares), leftCents, moved: leftCents === 0 }];
}

function checklistFrom(incomes: Income[], shares: Allocation[], today: Day): Checklist {
  const income = incomes[0]!;
  const deadline = deadlineOf(income);
  const finishedOn = shares.every(wasChecked)
    ? shares.reduce((latest, { movedOn }) => laterOf(latest, movedOn ?? latest), income.date)
    : null;
  const doneInTime = finishedOn !== null && finishedOn <= deadline;
  const unfinished = finishedOn === null && today <= deadline ? 'open' : 'missed';
  const status = isHistory(income) ? 'history' : doneInTime ? 'done' : unfinished;
  const moves = BUCKETS.flatMap((bucket) => moveOf(bucket, shares));
  return { income, incomes, moves, deadline, finishedOn, status };
}

/** The incomes of each checklist, oldest first. */
const incomeGroups = derive((ledger): Income[][] => {
  const groups = new Map<string, Income[]>();
  for (const income of incomesInOrder(ledger)) {
    if (income.returnedTo) continue;
    const shared =
      income.kind === 'paycheck' ? 'pay' : income.amountCents <= SMALL_CENTS ? 'small' : income.id;
    const key = `${income.date}/${shared}/${isHistory(income)}`;
    groups.set(key, [...(groups.get(key) ?? []), income]);
  }
  return [...groups.values()];
});

/** Kept for each group, so that a change to one leaves the others as they are. */
function checklistOfGroup(ledger: Ledger, incomes: Income[], today: Day): Checklist {
  const shares = incomes
    .flatMap(({ id }) => ledger.where('allocations', 'incomeId', id))
    .filter(({ amountCents }) => amountCents > 0);
  return ledger.cached(incomes[0]!, [today, ...incomes, ...shares], () =>
    checklistFrom(incomes, shares, today),
  );
}

/** Oldest first. */
export const checklists = derive((ledger, today: Day): Checklist[] =>
  incomeGroups(ledger).map((incomes) => checklistOfGroup(ledger, incomes, today)),
);

/** A refund that went back to one bucket has none. */
export function checklistOf(ledger: Ledger, incomeId: string, today: Day): Checklist | undefined {
  const group = incomeGroups(ledger).findLast((incomes) => incomes.some(({ id }) => id === incomeId));
  return group && checklistOfGroup(ledger, group, today);
}

export const isPayday = ({ income }: Checklist): boolean => income.kind === 'paycheck';

/** One for each payday, which is what the streak counts. Oldest first. */
export const paydayChecklists = derive((ledger, today: Day): Checklist[] =>
  checklists(ledger, today).filter(isPayday),
);

export const checkedCount = ({ moves }: Checklist): number => moves.filter(({ moved }) => moved).length;

export const uncheckedCount = (lists: Checklist[]): number =>
  lists.flatMap(({ moves }) => moves).filter(({ moved }) => !moved).length;

/** Only the last few weeks are read, so asking about another day costs the same with any history. */
function unfinished(ledger: Ledger, today: Day): Checklist[] {
  const groups = incomeGroups(ledger);
  const oldest = addDays(today, -DAYS_TO_MOVE - DAYS_IN_VIEW_LATE);
  return groups
    .slice(groups.findLastIndex(([income]) => income!.date < oldest) + 1)
    .map((incomes) => checklistOfGroup(ledger, incomes, today))
    .filter(({ moves }) => moves.some(({ moved }) => !moved));
}

/** Inside their 7 days with money still to move. */
export const openChecklists = derive((ledger, today: Day): Checklist[] =>
  unfinished(ledger, today).filter(({ deadline }) => deadline >= today),
);

/** Past their 7 days with money still to move, which is still worth moving. */
export const lateChecklists = derive((ledger, today: Day): Checklist[] =>
  unfinished(ledger, today).filter(({ deadline }) => deadline < today),
);

/** What a tap on a move changes: all that is left of it, or else what its last check covered. */
export function sharesToFlip({ shares, moved }: Move): Allocation[] {
  if (!moved) return shares.filter((share) => !share.moved);
  const lastAt = shares.reduce((latest, { movedAt }) => laterOf(latest, movedAt ?? ''), '');
  return shares.filter(({ movedAt }) => (movedAt ?? '') === lastAt);
}

/** A leftover put away, or an overspend covered, is money to move too. Its payday's checklist names it. */
export const sweepWith = (ledger: Ledger, checklist: Checklist): Sweep | undefined =>
  isPayday(checklist) ? sweeps(ledger).findLast(({ date }) => date === checklist.income.date) : undefined;
