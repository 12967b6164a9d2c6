import { derive } from '@/core/basics/ledger/ledger';
import { shareOf } from '@/core/basics/money/sum';
import type { Day } from '@/core/basics/time/day';
import { achievementOf } from './badges';
import { type BadgeCode, BADGE_CODES, badgeOf } from './catalogue';
import { paydayChecklists } from './moves';

export const POINTS = 10;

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

/** A badge for a dollar total gives none, since a bigger paycheck would reach it sooner. */
export const badgePoints = (codes: BadgeCode[]): number =>
  POINTS * codes.filter((code) => !badgeOf(code).measure.inCents).length;

export const pointsOf = derive((ledger, today: Day): number => {
  const paydays = paydayChecklists(ledger, today).filter(({ status }) => status === 'done').length;
  return POINTS * paydays + badgePoints(BADGE_CODES.filter((code) => achievementOf(ledger, code)));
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
