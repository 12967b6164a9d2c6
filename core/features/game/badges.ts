import { type Id, nameId } from '@/core/basics/ids';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { shareOf } from '@/core/basics/money/sum';
import { compareText } from '@/core/basics/text/compareText';
import type { Day } from '@/core/basics/time/day';
import { type Badge, type BadgeCode, BADGES } from './catalogue';
import { enteredBy } from './enteredBy';
import type { Step } from './measure';
import type { Achievement } from './records';

export const achievementId = (code: BadgeCode): Id => nameId('achievement', code);

export const achievementOf = (ledger: Ledger, code: BadgeCode): Achievement | undefined =>
  ledger.where('achievements', 'code', code)[0];

const earningStep = ({ measure, target }: Badge, ledger: Ledger, today: Day): Step | undefined =>
  measure.steps(ledger, today).find(({ value }) => value >= target);

/** Whether the entries that a badge rested on still earn it. Those made since are left out, so none takes it away. */
function stillStands(badge: Badge, ledger: Ledger, achievement: Achievement): boolean {
  const { provenAt, earnedOn } = achievement;
  return provenAt === null || enteredBy(ledger, provenAt)((rows) => !!earningStep(badge, rows, earnedOn));
}

/** The day that a badge was earned, or null while it is locked or taken back. */
export function heldSince(badge: Badge, ledger: Ledger, today: Day): Day | null {
  const achievement = achievementOf(ledger, badge.code);
  if (achievement?.provenAt === null) return achievement.earnedOn;
  const on = earningStep(badge, ledger, today)?.on;
  if (!achievement || (on && on <= achievement.earnedOn)) return on ?? null;
  return stillStands(badge, ledger, achievement) ? achievement.earnedOn : (on ?? null);
}

/** A badge that the rows earn, with the id of the one that completed it. */
export interface Claim {
  code: BadgeCode;
  earnedOn: Day;
  about: Id[];
}

/** Earned by the rows and not yet written down, or earned afresh after it was taken back. */
export const dueClaims = derive((ledger, today: Day): Claim[] =>
  BADGES.flatMap((badge) => {
    const achievement = achievementOf(ledger, badge.code);
    const step = achievement?.provenAt === null ? undefined : earningStep(badge, ledger, today);
    if (!step) return [];
    const isWritten =
      achievement && (step.on <= achievement.earnedOn || stillStands(badge, ledger, achievement));
    return isWritten ? [] : { code: badge.code, earnedOn: step.on, about: [step.about] };
  }),
);

export interface BadgeStanding extends Badge {
  /** Null while it is locked. */
  earnedOn: Day | null;
  /** Toward `target`. */
  value: number;
  share: number;
}

export const badgeStandings = derive((ledger, today: Day): BadgeStanding[] =>
  BADGES.map((badge) => {
    const earnedOn = heldSince(badge, ledger, today);
    const reached = earnedOn ? badge.target : (badge.measure.steps(ledger, today).at(-1)?.value ?? 0);
    const value = Math.min(badge.target, reached);
    return { ...badge, earnedOn, value, share: shareOf(value, badge.target) };
  }),
);

export const heldBadges = (ledger: Ledger, today: Day): BadgeCode[] =>
  badgeStandings(ledger, today).flatMap(({ code, earnedOn }) => (earnedOn ? code : []));

/** Three badges: up to two of the newest earned, then the locked ones that are furthest along. */
export function featuredBadges(ledger: Ledger, today: Day): BadgeStanding[] {
  const all = badgeStandings(ledger, today);
  const newest = all.filter(({ earnedOn }) => earnedOn).sort((a, b) => compareText(b.earnedOn!, a.earnedOn!));
  // A comeback needs a missed payday, so it is never held out as something to aim for.
  const closest = all
    .filter(({ earnedOn, code }) => !earnedOn && code !== 'comeback')
    .sort((a, b) => b.share - a.share);
  return [...newest.slice(0, 2), ...closest, ...newest.slice(2)].slice(0, 3);
}
