import type { Id } from '@/core/basics/ids';
import type { RowSource } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import { type Cup, pour } from '@/core/basics/money/pour';
import { compareText } from '@/core/basics/text/compareText';
import { addDays, type Day, LAST_DAY } from '@/core/basics/time/day';
import { indexFrom, type Repeat } from '@/core/basics/time/repeat';
import { PAY_INTERVALS } from '@/core/features/jobs/payCalendar';
import { goalProgress } from './progress';
import { purchaseOf } from './purchase';
import type { Goal, GoalFunding } from './records';

/** Bounds the rows that checking one move writes. Later goals wait for a place. */
export const MOST_FUNDED = 20;

export interface Want {
  goal: Goal;
  leftCents: Cents;
}

export interface SharingRule extends Omit<GoalFunding, 'id'> {
  paidEvery: Repeat['every'];
}

export function sharingRuleOf(rows: RowSource, userId: Id): SharingRule {
  const { isOn = true, shares = null } = rows.peek('goalFundings', userId)?.row ?? {};
  const { payFrequency = 'varies' } = rows.peek('splitSettings', userId)?.row ?? {};
  return { isOn, shares, paidEvery: PAY_INTERVALS[payFrequency] ?? 'two_weeks' };
}

export const soonestGoal = (a: Goal, b: Goal): number =>
  compareText(a.targetDate ?? LAST_DAY, b.targetDate ?? LAST_DAY) ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id);

/** The goals that are being saved for, soonest due first. */
export function wantsOf(rows: RowSource): Want[] {
  return rows
    .where('goals', 'status', 'active')
    .filter(({ id }) => !purchaseOf(rows, id))
    .sort(soonestGoal)
    .slice(0, MOST_FUNDED)
    .map((goal) => ({ goal, leftCents: goalProgress(rows, goal).leftCents }));
}

/** What a goal needs from the pay of `paidOn` and each later one to be there by its date. With none ahead, 0. */
function needOf({ goal, leftCents }: Want, paidOn: Day, every: Repeat['every']): Cents {
  if (!goal.targetDate || goal.targetDate < paidOn) return 0;
  return Math.ceil(leftCents / Math.max(1, indexFrom({ every, from: paidOn }, addDays(goal.targetDate, 1))));
}

/** A goal that was added after the user set their shares gets an average one. */
export function percentOf(goalId: Id, shares: NonNullable<GoalFunding['shares']>): number {
  return shares.find((share) => share.goalId === goalId)?.percent ?? 100 / shares.length;
}

/**
 * What each goal gets of an amount, in the order of `wants`. Dated goals get what they need, the others share the
 * rest evenly, and what they cannot take goes evenly to all. No goal gets more than it lacks.
 */
export function shareOut(
  cents: Cents,
  wants: readonly Want[],
  paidOn: Day,
  { shares, paidEvery }: SharingRule,
): Cents[] {
  const lots = wants.map((want) => ({ ...want, needCents: needOf(want, paidOn, paidEvery), cents: 0 }));
  function pourRound(cupOf: (lot: (typeof lots)[number]) => Partial<Cup>): void {
    const restCents = lots.reduce((rest, lot) => rest - lot.cents, cents);
    const cups = lots.map((lot) => ({ weight: 1, roomCents: lot.leftCents - lot.cents, ...cupOf(lot) }));
    pour(restCents, cups).forEach((poured, index) => (lots[index]!.cents += poured));
  }
  if (shares) {
    pourRound(({ goal }) => ({ weight: percentOf(goal.id, shares) }));
  } else {
    pourRound(({ needCents }) => ({ weight: needCents, roomCents: needCents }));
    pourRound(({ needCents }) => ({ weight: needCents > 0 ? 0 : 1 }));
    pourRound(() => ({}));
  }
  return lots.map((lot) => lot.cents);
}
