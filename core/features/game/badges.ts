import { type Id, nameId } from '@/core/basics/ids';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { shareOf } from '@/core/basics/money/sum';
import { compareText } from '@/core/basics/text/compareText';
import type { Day } from '@/core/basics/time/day';
import { type Badge, type BadgeCode, BADGES } from './catalogue';
import type { Achievement } from './records';

export const achievementId = (code: BadgeCode): Id => nameId('achievement', code);

export const achievementOf = (ledger: Ledger, code: BadgeCode): Achievement | undefined =>
  ledger.where('achievements', 'code', code)[0];

/** A badge that the records have earned, with the ids of the rows that show it. */
export interface Claim {
  code: BadgeCode;
  earnedOn: Day;
  about: Id[];
}

export function claimFor({ code, measure, target }: Badge, ledger: Ledger, today: Day): Claim | null {
  const steps = measure.steps(ledger, today);
  const last = steps.findIndex(({ value }) => value >= target);
  if (last < 0) return null;
  const about = steps.slice(0, last + 1).flatMap((step) => step.about ?? []);
  return { code, earnedOn: steps[last]!.on, about };
}

/** Earned by the records, and not yet written down. */
export const dueClaims = derive((ledger, today: Day): Claim[] =>
  BADGES.flatMap((badge) =>
    achievementOf(ledger, badge.code) ? [] : (claimFor(badge, ledger, today) ?? []),
  ),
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
    const earnedOn = achievementOf(ledger, badge.code)?.earnedOn ?? null;
    const reached = earnedOn ? badge.target : (badge.measure.steps(ledger, today).at(-1)?.value ?? 0);
    const value = Math.min(badge.target, reached);
    return { ...badge, earnedOn, value, share: shareOf(value, badge.target) };
  }),
);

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
