import type { Instant } from '@/core/basics/time/day';
import { accessEndsAt, daysAfter } from './lifecycle';
import type { Standing } from './standing';

const LAPSE_NEWS_DAYS = 14;

export interface PlanAlert {
  kind: 'trialEnding' | 'grace' | 'retry' | 'ended' | 'coverEnded';
  /** When access ends, or ended. With `kind`, it tells one alert from the next. */
  at: Instant;
}

/** The one thing about the plan that Home should mention, if any. */
export function alertFor(standing: Standing, now: Instant): PlanAlert | null {
  const { state, subscription, active, coverEndedAt, trialEndsSoon } = standing;
  const endsAt = subscription && (accessEndsAt(subscription) ?? subscription.expiresAt);
  const isRecent = (at: Instant): boolean => now < daysAfter(at, LAPSE_NEWS_DAYS);
  if (endsAt && trialEndsSoon) return { kind: 'trialEnding', at: endsAt };
  if (endsAt && (state === 'grace' || state === 'retry')) return { kind: state, at: endsAt };
  if (active || state === 'pending') return null;
  if (endsAt && isRecent(endsAt)) return { kind: 'ended', at: endsAt };
  return coverEndedAt && isRecent(coverEndedAt) ? { kind: 'coverEnded', at: coverEndedAt } : null;
}
