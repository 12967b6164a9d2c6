import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { paychecksInOrder } from '@/core/features/income/incomes';
import { categoryTotals } from '@/core/features/insights/spentBetween';
import { periods } from '@/core/features/period/periods';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import type { Category } from '@/core/features/spending/records';
import { challengesInOrder, freeSpending, noSpendDays } from './challenges';
import { type Challenge, LONGEST_CHALLENGE_DAYS } from './records';

const SHORTEST_DAYS = 4;
const DAYS_WITHOUT_PAYDAY = 14;
const HISTORY_DAYS = 56;
/** Nobody is nudged to spend less on getting to work, school or their health. */
const WANTS: Category[] = ['food', 'shopping', 'fun'];

export interface ChallengeOffer extends Pick<Challenge, 'endsOn' | 'target' | 'category'> {
  kind: Exclude<Challenge['kind'], 'skipped'>;
  /** What the user usually does in that many days, in the target's unit. Null with too little history. */
  usual: number | null;
}

/** The last day of a challenge that started today. Null when there is no room for one before payday. */
export function challengeEnd(ledger: Ledger, today: Day): Day | null {
  if (paychecksInOrder(ledger).length === 0) return null;
  const days = safeToSpend(ledger, today).daysToPayday ?? DAYS_WITHOUT_PAYDAY;
  return days < SHORTEST_DAYS ? null : addDays(today, Math.min(days, LONGEST_CHALLENGE_DAYS) - 1);
}

/** The challenge, or the pass, that today belongs to. Pay that comes early starts the next period's at once. */
export function currentChallenge(ledger: Ledger, today: Day): Challenge | undefined {
  const { start } = safeToSpend(ledger, today).period;
  return challengesInOrder(ledger).findLast(({ startsOn, endsOn }) => {
    const isOvertaken = start !== null && start > startsOn && daysBetween(start, endsOn) < SHORTEST_DAYS - 1;
    return endsOn >= today && !isOvertaken;
  });
}

const wholeDollars = (cents: Cents): Cents => Math.floor(cents / 100) * 100;

/** From the first purchase of the last eight weeks to yesterday, if that is a week or more. */
function historyOf(ledger: Ledger, today: Day): { from: Day; to: Day; days: number } | null {
  const to = addDays(today, -1);
  const from = freeSpending(ledger, addDays(today, -HISTORY_DAYS), to)[0]?.date;
  return from && daysBetween(from, today) >= 7 ? { from, to, days: daysBetween(from, today) } : null;
}

/** The middle one of the last three paydays' leftovers. The first payday's was no leftover of the user's. */
function usualLeftover(ledger: Ledger): Cents | null {
  const left = periods(ledger)
    .slice(2)
    .slice(-3)
    .map(({ carriedCents }) => Math.max(0, carriedCents))
    .sort((a, b) => a - b);
  return left[(left.length - 1) >> 1] ?? null;
}

/** Three, each a small step past what the user usually does. Fewer only when there is nothing to spend. */
export const challengeOffers = derive((ledger, today: Day): ChallengeOffer[] => {
  const endsOn = challengeEnd(ledger, today);
  if (!endsOn) return [];
  const days = daysBetween(today, endsOn) + 1;
  const { cents, nextPayday } = safeToSpend(ledger, today);
  const history = historyOf(ledger, today);
  const scale = history ? days / history.days : 0;
  const spentToday = freeSpending(ledger, today, today);

  const usualDays = history && Math.round(noSpendDays(ledger, history.from, history.to).length * scale);
  const noSpend: ChallengeOffer = {
    kind: 'no_spend',
    target: Math.min(days - 1, usualDays === null ? Math.ceil(days / 3) : usualDays + 1),
    usual: usualDays,
    category: null,
    endsOn,
  };

  const usualLeft = usualLeftover(ledger);
  const keep: ChallengeOffer = {
    kind: 'keep',
    target: wholeDollars(Math.min(0.8 * cents, Math.max(0.1 * cents, 1.1 * (usualLeft ?? 0), 100))),
    usual: usualLeft,
    category: null,
    endsOn,
  };

  const totals = history ? categoryTotals(freeSpending(ledger, history.from, history.to)) : [];
  const habits = totals.filter(({ category }) => WANTS.includes(category));
  const limits = [...new Set([...habits.map(({ category }) => category), ...WANTS])].map(
    (category): ChallengeOffer => {
      const habit = habits.find((total) => total.category === category);
      const usual = habit ? Math.round(habit.cents * scale) : null;
      // Today's purchases count toward it, so they come on top.
      const soFar = sumCents(spentToday.filter((spent) => spent.category === category));
      const room = Math.min(cents, usual === null ? 0.3 * cents : 0.8 * usual);
      return {
        kind: 'category',
        target: room < 100 ? 0 : wholeDollars(room + soFar),
        usual,
        category,
        endsOn,
      };
    },
  );

  return [noSpend, ...(nextPayday ? [keep] : []), ...limits].filter(({ target }) => target > 0).slice(0, 3);
});
