import { addDays, type Day } from '@/core/basics/time/day';
import { hasPlayed } from '@/core/features/game/celebrations';
import { challengeEnd, currentChallenge } from '@/core/features/game/challengeOffers';
import { type ChallengeStanding, challengeStanding } from '@/core/features/game/challenges';
import { confirmedDays } from '@/core/features/game/checkIns';
import { recapKey } from '@/core/features/game/recap';
import { rounds } from '@/core/features/game/rounds';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import type { Source } from '../todo';

const RECAP_NEWS_DAYS = 7;

/** Once done, it stays as the strip of days to payday. */
export const checkIn: Source = (ledger, today) => {
  if (!safeToSpend(ledger, today).hasEntries) return [];
  const isDone = confirmedDays(ledger).findLast((day) => day <= today) === today;
  return [{ urgency: isDone ? 'done' : 'soon', title: isDone ? 'Checked in' : 'Daily check-in', route: '/' }];
};

/** The newest, for a week or until it is opened. */
export const recap: Source<{ payday: Day }> = (ledger, today) => {
  const payday = rounds(ledger).at(-1)?.closedBy.date;
  if (!payday || payday < addDays(today, -RECAP_NEWS_DAYS) || hasPlayed(ledger, recapKey(payday))) return [];
  return [{ urgency: 'soon', title: 'Your payday recap is ready', route: `/recap?payday=${payday}`, payday }];
};

export const challengeOffer: Source<{ endsOn: Day }> = (ledger, today) => {
  const endsOn = currentChallenge(ledger, today) ? null : challengeEnd(ledger, today);
  return endsOn ? [{ urgency: 'whenever', title: 'Up for a challenge?', route: '/challenge', endsOn }] : [];
};

export const challenge: Source<{ standing: ChallengeStanding }> = (ledger, today) => {
  const current = currentChallenge(ledger, today);
  const standing = current && challengeStanding(ledger, current, today);
  return standing ? [{ urgency: 'done', title: 'Your challenge', route: '/challenge', standing }] : [];
};
