import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Change } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { addDays, type Day, type Instant } from '@/core/basics/time/day';
import { perBucket, type PerBucket } from '@/core/features/buckets/buckets';
import { laterOf, paydayChecklists } from '@/core/features/game/moves';
import { countPayday, type Payday } from '@/core/features/game/streak';
import type { GoalContribution } from '@/core/features/goals/records';
import type { Allocation, Income } from '@/core/features/income/records';
import { type SharedExtras, sharedPaychecks, sharedTotals } from './sharedTotals';

/** Longer than late moves stay on Home, so that little before it is ever changed. */
const RECENT_DAYS = 45;

/** What a summary needs of the income and goal money dated before a day, so that those rows need not be read. */
export interface Past {
  before: Day;
  /** When the newest of those rows was entered. A row entered later cannot be one of them with a new date. */
  newestEntry: Instant;
  allocatedCents: PerBucket<Cents>;
  /** The month's shared gifts and side gigs that are not in that sum. */
  extras: SharedExtras;
  streak: Omit<Payday, 'checklist'>;
  goalCents: Record<Id, Cents>;
}

/** For a ledger that holds the whole history. */
export const noPast = (extras: SharedExtras): Past => ({
  before: '',
  newestEntry: '',
  allocatedCents: perBucket(() => 0),
  extras,
  streak: { run: 0, best: 0, doneCount: 0, lastPaydayCompleted: null },
  goalCents: {},
});

/** Sums up a whole history but for its last weeks. */
export function pastOf(ledger: Ledger, today: Day, extras: SharedExtras): Past {
  const before = addDays(today, -RECENT_DAYS);
  const isPast = (row?: { date: Day }): boolean => row !== undefined && row.date < before;
  const extrasThat = (arePast: boolean): SharedExtras =>
    Object.fromEntries(
      Object.entries(extras).filter(([id]) => isPast(ledger.get('incomes', id)) === arePast),
    );
  const { run, best, doneCount, lastPaydayCompleted } = paydayChecklists(ledger, today)
    .filter(({ income }) => isPast(income))
    .reduce(countPayday, noPast({}).streak);
  return {
    before,
    newestEntry: [...ledger.all('incomes'), ...ledger.all('goalContributions')]
      .filter(isPast)
      .reduce((newest, { createdAt }) => laterOf(newest, createdAt), ''),
    allocatedCents: sharedTotals(sharedPaychecks(ledger).filter(isPast), extrasThat(true)),
    extras: extrasThat(false),
    streak: { run, best, doneCount, lastPaydayCompleted },
    goalCents: Object.fromEntries(
      [...ledger.valuesOf('goalContributions', 'goalId')].map((id) => [
        id,
        sumCents(ledger.where('goalContributions', 'goalId', id).filter(isPast)),
      ]),
    ),
  };
}

/** Each goal's past money as one entry, to stand beside the recent ones. */
export const carriedToGoals = ({ before, newestEntry, goalCents }: Past): Change[] =>
  Object.entries(goalCents).map(([goalId, amountCents]) => ({
    table: 'goalContributions',
    deleted: false,
    row: { id: `past ${goalId}`, goalId, amountCents, date: before, sourceId: null, createdAt: newestEntry },
  }));

/** Whether an income, share or goal entry written since may be in `past`, or should be. `recent` has the later incomes. */
export function isOutdated(past: Past, written: Change[], recent: Ledger): boolean {
  return written.some(({ table, row }) => {
    if (table === 'allocations') return !recent.peek('incomes', (row as Allocation).incomeId);
    const { date, createdAt } = row as Income | GoalContribution;
    return date < past.before || createdAt <= past.newestEntry;
  });
}
