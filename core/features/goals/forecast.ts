import type { Id } from '@/core/basics/ids';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { addDays, type Day } from '@/core/basics/time/day';
import { splitAmount, splitOf } from '@/core/features/buckets/split';
import { lateChecklists, openChecklists } from '@/core/features/game/moves';
import { paydaysOf, soonestPayday } from '@/core/features/jobs/comingPaydays';
import { activeJobs } from '@/core/features/jobs/standings';
import { settingOf } from '@/core/features/profile/profile';
import { waitingLeftoverCents } from './leftover';
import { goalsOverview } from './overview';
import { paceOf } from './pace';
import { goalProgress } from './progress';
import type { Goal } from './records';
import { shareOut, type SharingRule, sharingRuleOf, wantsOf } from './shareOut';

const DAYS_FORECAST = 3653;

export const ownSharingRule = (ledger: Ledger): SharingRule =>
  sharingRuleOf(ledger, settingOf(ledger)?.id ?? '');

/** The Goals money that no goal holds: what will go in when its move is checked, and what is free to share out. */
export const looseGoalMoney = derive((ledger, today: Day): { waitingCents: Cents; readyCents: Cents } => {
  const unassignedCents = Math.max(0, goalsOverview(ledger).unassignedCents);
  const uncheckedCents = [...openChecklists(ledger, today), ...lateChecklists(ledger, today)].reduce(
    (sum, list) =>
      sum +
      (list.moves.find(({ bucket }) => bucket === 'goals')?.leftCents ?? 0) +
      waitingLeftoverCents(ledger, list),
    0,
  );
  const waitingCents = ownSharingRule(ledger).isOn ? Math.min(unassignedCents, uncheckedCents) : 0;
  return { waitingCents, readyCents: unassignedCents - waitingCents };
});

/** The Goals share of each coming payday's usual pay. Pay that is late counts as today's. */
export const comingGoalShares = derive((ledger, today: Day): { date: Day; cents: Cents }[] => {
  const setting = settingOf(ledger);
  if (!setting) return [];
  return activeJobs(ledger)
    .flatMap((standing) => paydaysOf(standing, addDays(today, DAYS_FORECAST)))
    .sort(soonestPayday)
    .filter(({ expectedOn }, index, all) => (all[index + 1]?.expectedOn ?? expectedOn) >= today)
    .map(({ expectedOn, usualCents }) => ({
      date: expectedOn < today ? today : expectedOn,
      cents: splitAmount(usualCents, splitOf(setting)).goals,
    }))
    .filter(({ cents }) => cents > 0);
});

/** Plays the coming paydays through the rule that fills goals, so a finished goal's share passes to the others. */
const filledOn = derive((ledger, today: Day): Map<Id, Day> => {
  const days = new Map<Id, Day>();
  const rule = ownSharingRule(ledger);
  let wants = rule.isOn ? wantsOf(ledger) : [];
  const waiting = { date: today, cents: looseGoalMoney(ledger, today).waitingCents };
  for (const { date, cents } of wants.length > 0 ? [waiting, ...comingGoalShares(ledger, today)] : []) {
    const given = shareOut(cents, wants, date, rule);
    wants = wants.map(({ goal, leftCents }, index) => ({ goal, leftCents: leftCents - given[index]! }));
    for (const { goal, leftCents } of wants) if (leftCents === 0) days.set(goal.id, date);
    wants = wants.filter(({ leftCents }) => leftCents > 0);
    if (wants.length === 0) break;
  }
  return days;
});

/**
 * When a goal should be reached: by usual pay, or else at its recent pace. Null if that is unknown or over ten years off.
 * A goal that gifts and leftovers keep on pace goes by that pace, so that the day never contradicts "On pace".
 */
export function reachedOn(ledger: Ledger, goal: Goal, today: Day): Day | null {
  const { status, actualPerDayCents } = paceOf(ledger, goal, today);
  const days = Math.ceil(goalProgress(ledger, goal).leftCents / actualPerDayCents);
  const byPace = days <= DAYS_FORECAST ? addDays(today, days) : null;
  const byPay = filledOn(ledger, today).get(goal.id) ?? byPace;
  if (status !== 'on_pace' || !goal.targetDate) return byPay;
  // The daily pace is rounded down, which can put its day just past the date that the exact pace meets.
  return [byPay, byPace].find((day) => day !== null && day <= goal.targetDate!) ?? goal.targetDate;
}
