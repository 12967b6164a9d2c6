import { BUCKETS } from '@/core/features/buckets/buckets';
import { addDays } from '@/core/basics/time/day';
import { badgeStandings, dueClaims } from '../badges';
import { streakOf } from '../streak';

export function checkMoves(budget, incomeId, buckets = BUCKETS, moved = true) {
  for (const bucket of buckets) budget.run('move.check', { incomeId, bucket, moved });
}

/** Logs a paycheck today, checks it off `after` days later (or never), and moves on to the next payday. */
export function playPayday(budget, { after = 0, cents = 50_000 } = {}) {
  const paidOn = budget.today;
  const id = budget.earn(cents);
  if (after !== null) {
    budget.today = addDays(paidOn, after);
    checkMoves(budget, id);
  }
  budget.today = addDays(paidOn, 14);
  return id;
}

export const streak = (budget) => streakOf(budget.ledger, budget.today);

/** The day that each badge was earned, by its code. */
export const earnedIn = (ledger, today) =>
  Object.fromEntries(
    badgeStandings(ledger, today)
      .filter(({ earnedOn }) => earnedOn)
      .map(({ code, earnedOn }) => [code, earnedOn]),
  );

export function claimBadges(budget) {
  budget.run('badges.claim', { claims: dueClaims(budget.ledger, budget.today) });
  return earnedIn(budget.ledger, budget.today);
}
