import { type Id, nameId } from '@/core/basics/ids';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { countBefore } from '@/core/basics/ledger/order';
import { shareOf, sumCents } from '@/core/basics/money/sum';
import { compareText } from '@/core/basics/text/compareText';
import { addDays, type Day } from '@/core/basics/time/day';
import { keptUntil } from '@/core/features/balanceCheck/unlogged';
import { daysFrom, spentBetween } from '@/core/features/insights/spentBetween';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import type { Transaction } from '@/core/features/spending/records';
import { confirmedDays } from './checkIns';
import { laterOf } from './moves';
import type { Challenge } from './records';
import { periodFrom } from './rounds';

/** Pay this much before it was expected still ends a challenge to keep something. */
const DAYS_EARLY = 3;

export const challengeId = (endsOn: Day): Id => nameId('challenge', endsOn);

export interface ChallengeStanding {
  challenge: Challenge;
  /** `waiting` is over, but needs a check-in, or its paycheck, before it can be judged. */
  status: 'going' | 'waiting' | 'won' | 'missed';
  /** In the unit of its target: days so far, cents left, or cents spent. */
  value: number;
  share: number;
  wonOn: Day | null;
}

/** Oldest first, with the periods that the user passed on. */
export const challengesInOrder = derive((ledger): Challenge[] =>
  [...ledger.all('challenges')].sort((a, b) => compareText(a.endsOn, b.endsOn)),
);

/** Bills are nobody's choice, so no challenge counts them. */
export const freeSpending = (ledger: Ledger, from: Day, to: Day): Transaction[] =>
  spentBetween(ledger, from, to).filter(({ category }) => category !== 'bills');

export function noSpendDays(ledger: Ledger, from: Day, to: Day): Day[] {
  const spentOn = new Set(freeSpending(ledger, from, to).map(({ date }) => date));
  return daysFrom(from, to).filter((day) => !spentOn.has(day));
}

/** A day counts only once the user has vouched for it on a later one, so logging nothing wins nothing. */
const vouchedAfter = (ledger: Ledger, day: Day): Day | null =>
  confirmedDays(ledger)[countBefore(confirmedDays(ledger), (confirmed) => confirmed <= day)] ?? null;

/** Whether the next word on a day was a balance check that found unlogged spending. */
function isInGap(ledger: Ledger, day: Day): boolean {
  const vouchedOn = vouchedAfter(ledger, day);
  return ledger
    .where('balanceChecks', 'date', vouchedOn ?? '')
    .some(({ id }) => ledger.get('transactions', id));
}

interface Judged {
  value: number;
  wonOn: Day | null;
  isLost: boolean;
}

function judgeNoSpend(ledger: Ledger, { startsOn, endsOn, target }: Challenge): Judged {
  const free = noSpendDays(ledger, startsOn, endsOn).filter((day) => !isInGap(ledger, day));
  const vouchedOn = confirmedDays(ledger).at(-1) ?? '';
  const lastNeeded = free[target - 1];
  return {
    value: free.filter((day) => day < vouchedOn).length,
    wonOn: lastNeeded ? vouchedAfter(ledger, lastNeeded) : null,
    isLost: !lastNeeded,
  };
}

function judgeCategory(ledger: Ledger, { startsOn, endsOn, target, category }: Challenge): Judged {
  const value = sumCents(
    spentBetween(ledger, startsOn, endsOn).filter((spent) => spent.category === category),
  );
  return { value, wonOn: value <= target ? vouchedAfter(ledger, endsOn) : null, isLost: value > target };
}

function judgeKeep(ledger: Ledger, { startsOn, endsOn, target }: Challenge, today: Day): Judged {
  const next = periodFrom(ledger, laterOf(addDays(startsOn, 1), addDays(endsOn, 1 - DAYS_EARLY)));
  if (!next) return { value: safeToSpend(ledger, today).cents, wonOn: null, isLost: false };
  const value = keptUntil(ledger, next.start!);
  const isLost = value < target;
  const wonOn = isLost ? null : vouchedAfter(ledger, addDays(next.start!, -1));
  return { value, wonOn, isLost };
}

const JUDGES = { no_spend: judgeNoSpend, category: judgeCategory, keep: judgeKeep };

/** Null for a period that the user passed on. */
export function challengeStanding(
  ledger: Ledger,
  challenge: Challenge,
  today: Day,
): ChallengeStanding | null {
  if (challenge.kind === 'skipped') return null;
  const { value, wonOn, isLost } = JUDGES[challenge.kind](ledger, challenge, today);
  const status = wonOn ? 'won' : isLost ? 'missed' : today > challenge.endsOn ? 'waiting' : 'going';
  return { challenge, status, value, share: shareOf(value, challenge.target), wonOn };
}

/** The last few that were taken on, newest first. */
export const recentChallenges = (ledger: Ledger, today: Day, count: number): ChallengeStanding[] =>
  challengesInOrder(ledger)
    .filter(({ kind }) => kind !== 'skipped')
    .slice(-count)
    .flatMap((challenge) => challengeStanding(ledger, challenge, today) ?? [])
    .reverse();
