import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { shareOf } from '@/core/basics/money/sum';
import type { Day } from '@/core/basics/time/day';
import { heldBadges } from './badges';
import { type BadgeCode, badgeOf } from './catalogue';
import { confirmedDays } from './checkIns';
import { streakHistory } from './streak';

export const POINTS = { payday: 10, badge: 10, checkIn: 1 } as const;

const NAMES = [
  'Starter',
  'Rookie',
  'Planner',
  'Habit builder',
  'Regular',
  'Pacesetter',
  'Navigator',
  'Pro',
  'Ace',
  'Legend',
];

/** None for a dollar total, which a bigger paycheck reaches sooner, or for a challenge, which hiding a purchase would. */
function givesPoints(code: BadgeCode): boolean {
  const { inCents, table } = badgeOf(code).measure;
  return !inCents && table !== 'challenges';
}

export const pointsOf = derive((ledger, today: Day): number => {
  const paydays = streakHistory(ledger, today).at(-1)?.doneCount ?? 0;
  const badges = heldBadges(ledger, today).filter(givesPoints).length;
  return POINTS.payday * paydays + POINTS.badge * badges + POINTS.checkIn * confirmedDays(ledger).length;
});

export interface Level {
  number: number;
  name: string;
  pointsToNext: number;
  /** Of the way to the next level, from 0 to 1. */
  share: number;
}

/** 0, 30, 70, 120, 180: each level takes one payday more than the last. */
const startOf = (level: number): number => 5 * (level - 1) * (level + 4);

export function levelAt(points: number): Level {
  let number = 1;
  while (points >= startOf(number + 1)) number += 1;
  const [start, next] = [startOf(number), startOf(number + 1)];
  return {
    number,
    name: NAMES[number - 1] ?? NAMES.at(-1)!,
    pointsToNext: next - points,
    share: shareOf(points - start, next - start),
  };
}

export const levelOf = (ledger: Ledger, today: Day): Level => levelAt(pointsOf(ledger, today));
