import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { countBefore } from '@/core/basics/ledger/order';
import { changesIn, deriveAlong, keeping, walkFor } from '@/core/basics/ledger/walk';
import type { Cents } from '@/core/basics/money/formatMoney';
import { addDays, type Day } from '@/core/basics/time/day';
import { type Bucket, BUCKETS } from '@/core/features/buckets/buckets';
import { incomeDays, isPaycheck } from '@/core/features/income/incomes';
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

function movesOf(allShares: Allocation[]): Move[] {
  const moves: Move[] = [];
  for (const bucket of BUCKETS) {
    const move: Move = { bucket, shares: [], amountCents: 0, leftCents: 0, moved: false };
    for (const share of allShares) {
      if (share.bucket !== bucket) continue;
      move.shares.push(share);
      move.amountCents += share.amountCents;
      move.leftCents += unmovedCents(share);
    }
    move.moved = move.leftCents === 0;
    if (move.shares.length > 0) moves.push(move);
  }
  return moves;
}

function checklistOfGroup(ledger: Ledger, incomes: Income[], today: Day): Checklist {
  const income = incomes[0]!;
  const shares: Allocation[] = [];
  let finishedOn: Day | null = income.date;
  for (const { id } of incomes) {
    for (const share of ledger.where('allocations', 'incomeId', id)) {
      if (share.amountCents === 0) continue;
      shares.push(share);
      finishedOn = finishedOn && wasChecked(share) ? laterOf(finishedOn, share.movedOn ?? finishedOn) : null;
    }
  }
  const deadline = deadlineOf(income);
  const doneInTime = finishedOn !== null && finishedOn <= deadline;
  const unfinished = finishedOn === null && today <= deadline ? 'open' : 'missed';
  const status = isHistory(income) ? 'history' : doneInTime ? 'done' : unfinished;
  return { income, incomes, moves: movesOf(shares), deadline, finishedOn, status };
}

/** The incomes of each checklist, oldest first. */
const incomeGroups = deriveAlong(incomeDays, (groups: Income[][], day) => {
  if (day.length === 1 && !day[0]!.returnedTo) return groups.push(day);
  const byList = new Map<string, Income[]>();
  for (const income of day) {
    if (income.returnedTo) continue;
    const shared = isPaycheck(income) ? 'pay' : income.amountCents <= SMALL_CENTS ? 'small' : income.id;
    const key = `${shared}/${isHistory(income)}`;
    byList.set(key, [...(byList.get(key) ?? []), income]);
  }
  return groups.push(...byList.values());
});

const countDatedBefore = (groups: Income[][], day: Day): number =>
  countBefore(groups, ([income]) => income!.date < day);

const changedShares = changesIn('allocations');

/** Oldest first. */
export const checklists = derive((ledger, today: Day): Checklist[] => {
  const groups = incomeGroups(ledger);
  // Before its deadline, a checklist's status goes by the day.
  const firstUnsettled = changedShares(ledger).reduce(
    (first, { incomeId }) => {
      const date = ledger.get('incomes', incomeId)?.date;
      return date && date < first ? date : first;
    },
    addDays(today, -DAYS_TO_MOVE),
  );
  return walkFor<Income[], Checklist>(ledger, changedShares)(
    groups,
    (lists, incomes) => lists.push(checklistOfGroup(ledger, incomes, today)),
    countDatedBefore(groups, firstUnsettled),
  );
});

/** A refund that went back to one bucket has none. */
export function checklistOf(ledger: Ledger, incomeId: string, today: Day): Checklist | undefined {
  const group = incomeGroups(ledger).findLast((incomes) => incomes.some(({ id }) => id === incomeId));
  return group && checklistOfGroup(ledger, group, today);
}

export const isPayday = ({ income }: Checklist): boolean => isPaycheck(income);

/** One for each payday, which is what the streak counts. Oldest first. */
export const paydayChecklists = deriveAlong(checklists, keeping(isPayday));

export const checkedCount = ({ moves }: Checklist): number => moves.filter(({ moved }) => moved).length;

export const uncheckedCount = (lists: Checklist[]): number =>
  lists.flatMap(({ moves }) => moves).filter(({ moved }) => !moved).length;

/** Only the last few weeks are read, so asking about another day costs the same with any history. */
const unfinished = derive((ledger, today: Day): Checklist[] => {
  const groups = incomeGroups(ledger);
  return groups
    .slice(countDatedBefore(groups, addDays(today, -DAYS_TO_MOVE - DAYS_IN_VIEW_LATE)))
    .map((incomes) => checklistOfGroup(ledger, incomes, today))
    .filter(({ moves }) => moves.some(({ moved }) => !moved));
});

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
