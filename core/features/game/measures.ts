import type { Bucket } from '@/core/features/buckets/buckets';
import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { availableIn, periods, sweeps } from '@/core/features/period/periods';
import { settledTabs } from '@/core/features/tabs/tabs';
import { compareText } from '@/core/basics/text/compareText';
import { type Day, FIRST_DAY, monthOf } from '@/core/basics/time/day';
import { type Evidence, incomeRows, rowsOf, spendRows, tabRows } from './evidence';
import { type Checklist, checklists, laterOf, paydayChecklists } from './moves';
import { streakHistory } from './streak';

/** Where a measure stood after something happened, and the row that it happened to. */
export interface Step {
  on: Day;
  value: number;
  about?: Id;
}

/** One habit as a number over time. A badge is earned at the first step that reaches its target. */
export interface Measure {
  steps(ledger: Ledger, today: Day): Step[];
  evidence: Evidence;
  inCents?: boolean;
}

type Deed = Omit<Step, 'value'> & { adds?: number };

function addedUp(deeds: Deed[]): Step[] {
  let value = 0;
  return deeds
    .sort((a, b) => compareText(a.on, b.on))
    .map(({ on, about, adds = 1 }) => ({ on, about, value: (value += adds) }));
}

/** Only finished checklists count, so that no badge interrupts one. */
const overChecklists = (worth: (checklist: Checklist) => number | boolean): Measure => ({
  evidence: incomeRows,
  steps: (ledger, today) =>
    addedUp(
      checklists(ledger, today)
        .filter((checklist) => checklist.finishedOn && worth(checklist))
        .map((checklist) => ({ on: checklist.finishedOn!, adds: Number(worth(checklist)) })),
    ),
});

const isPaycheck = ({ income }: Checklist): boolean => income.kind === 'paycheck';

export const paychecksFinished = overChecklists(isPaycheck);
export const paydaysInTime = overChecklists((list) => isPaycheck(list) && list.status === 'done');
export const sameDayPaydays = overChecklists(
  (list) => isPaycheck(list) && list.finishedOn === list.income.date,
);
export const extrasFinished = overChecklists((list) => !isPaycheck(list));

export const movedTo = (bucket: Bucket): Measure => ({
  ...overChecklists(({ moves }) => moves.find((move) => move.bucket === bucket)?.amountCents ?? 0),
  inCents: true,
});

export const streakLength: Measure = {
  evidence: incomeRows,
  steps(ledger, today) {
    // Overlapping paychecks can be finished out of order: a run dates from its last check.
    let on = FIRST_DAY;
    return streakHistory(ledger, today).map(({ checklist: { status, finishedOn }, run }) => {
      if (status === 'missed') on = FIRST_DAY;
      if (status === 'done') on = laterOf(on, finishedOn!);
      return { on, value: run };
    });
  },
};

export const comebacks: Measure = {
  evidence: incomeRows,
  steps(ledger, today) {
    const settled = paydayChecklists(ledger, today).filter(
      ({ status }) => status === 'done' || status === 'missed',
    );
    const isBack = ({ status, finishedOn }: Checklist, index: number): boolean => {
      const before = settled[index - 1];
      return status === 'done' && before?.status === 'missed' && finishedOn! > before.deadline;
    };
    return addedUp(settled.filter(isBack).map(({ finishedOn }) => ({ on: finishedOn! })));
  },
};

/** A period counts once the next paycheck closes it, and only if spending was logged in it. */
export const periodsWithinSpend: Measure = {
  evidence: spendRows,
  steps: (ledger) =>
    addedUp(
      periods(ledger).flatMap((period, index, all) => {
        const closedOn = all[index + 1]?.start;
        const isWithin = period.spentCents > 0 && period.spentCents <= availableIn(period);
        return period.start && closedOn && isWithin ? { on: closedOn } : [];
      }),
    ),
};

export const leftoversPutAway: Measure = {
  evidence: spendRows,
  steps: (ledger) =>
    addedUp(sweeps(ledger).flatMap(({ fromBucket, date }) => (fromBucket === 'spend' ? { on: date } : []))),
};

export const goalDeposits: Measure = {
  evidence: rowsOf('goalContributions'),
  steps: (ledger) =>
    addedUp(
      ledger
        .all('goalContributions')
        .flatMap(({ id, amountCents, date }) => (amountCents > 0 ? { on: date, about: id } : [])),
    ),
};

export const goalsDone: Measure = {
  evidence: rowsOf('goals'),
  steps: (ledger) =>
    addedUp(
      ledger
        .all('goals')
        .flatMap(({ id, completedOn }) => (completedOn ? { on: completedOn, about: id } : [])),
    ),
};

export const tabsSettled: Measure = {
  evidence: tabRows,
  steps: (ledger) =>
    addedUp(settledTabs(ledger).map(({ person, settledOn }) => ({ on: settledOn, about: person.id }))),
};

export const rothMonths: Measure = {
  evidence: rowsOf('rothContributions'),
  steps(ledger) {
    const firstOfMonth = new Map<string, Deed>();
    for (const { id, date } of ledger.all('rothContributions')) {
      const first = firstOfMonth.get(monthOf(date));
      if (!first || date < first.on) firstOfMonth.set(monthOf(date), { on: date, about: id });
    }
    return addedUp([...firstOfMonth.values()]);
  },
};
