import type { Instant } from '@/core/basics/time/day';
import { daysAfter, endOf } from './lifecycle';
import type { Standing } from './standing';

const LAPSE_NEWS_DAYS = 14;
export const COVER_WARNING_DAYS = 7;

export interface PlanAlert {
  kind:
    | 'trialEnding'
    | 'grace'
    | 'retry'
    | 'unchecked'
    | 'declined'
    | 'unanswered'
    | 'coverEnding'
    | 'ended'
    | 'coverEnded';
  /** When access or a request ends, or ended. With `kind`, it tells one alert from the next. */
  at: Instant;
}

export const alertKey = ({ kind, at }: PlanAlert): string => `${kind} ${at}`;

/** The one thing about the plan that Home should mention, if any. */
export function alertFor(standing: Standing, now: Instant): PlanAlert | null {
  const { state, subscription, active, coverEndsAt, coverEndedAt, trialEndsSoon, uncheckedSince } = standing;
  const { closedRequest } = standing;
  const endsAt = subscription && endOf(subscription);
  const isRecent = (at: Instant): boolean => now < daysAfter(at, LAPSE_NEWS_DAYS);
  if (uncheckedSince) return { kind: 'unchecked', at: uncheckedSince };
  if (endsAt && trialEndsSoon) return { kind: 'trialEnding', at: endsAt };
  if (endsAt && (state === 'grace' || state === 'retry')) return { kind: state, at: endsAt };
  if (coverEndsAt && now >= daysAfter(coverEndsAt, -COVER_WARNING_DAYS))
    return { kind: 'coverEnding', at: coverEndsAt };
  if (closedRequest && isRecent(closedRequest.expiresAt))
    return { kind: closedRequest.isDeclined ? 'declined' : 'unanswered', at: closedRequest.expiresAt };
  if (active || state === 'pending') return null;
  if (endsAt && isRecent(endsAt)) return { kind: 'ended', at: endsAt };
  return coverEndedAt && isRecent(coverEndedAt) ? { kind: 'coverEnded', at: coverEndedAt } : null;
}
