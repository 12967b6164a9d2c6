import { millisecondsInDay } from 'date-fns/constants';
import { compareText } from '@/core/basics/text/compareText';
import type { Instant } from '@/core/basics/time/day';
import type { Subscription } from './records';

export type SubscriptionState = 'trial' | 'active' | 'cancelled' | 'grace' | 'retry' | 'expired' | 'refunded';
export type PlanState = 'free' | 'pending' | SubscriptionState;

/** How long both stores keep trying a failed payment, at most. */
export const RETRY_DAYS = 60;

export function daysAfter(instant: Instant, days: number): Instant {
  return new Date(Date.parse(instant) + days * millisecondsInDay).toISOString();
}

/** The moment that access stops unless the store says more, or null after a refund. */
export function accessEndsAt({
  isRefunded,
  isRetrying,
  expiresAt,
  graceEndsAt,
}: Subscription): Instant | null {
  if (isRefunded) return null;
  return isRetrying && graceEndsAt && graceEndsAt > expiresAt ? graceEndsAt : expiresAt;
}

export function givesAccess(subscription: Subscription | null, now: Instant): boolean {
  return subscription !== null && now < (accessEndsAt(subscription) ?? now);
}

export function stateOf(subscription: Subscription, now: Instant): SubscriptionState {
  const { isRefunded, isTrial, isRetrying, expiresAt, renewsAs } = subscription;
  if (isRefunded) return 'refunded';
  if (now < expiresAt) return !renewsAs ? 'cancelled' : isTrial ? 'trial' : 'active';
  if (givesAccess(subscription, now)) return 'grace';
  return isRetrying && renewsAs && now < daysAfter(expiresAt, RETRY_DAYS) ? 'retry' : 'expired';
}

/** An account can hold one from each store. A working one leads, then Family, then the one that ends last. */
export function leadingSubscription(subscriptions: Subscription[], now: Instant): Subscription | null {
  const rank = (one: Subscription): number => (!givesAccess(one, now) ? 0 : one.plan === 'solo' ? 1 : 2);
  return (
    [...subscriptions].sort((a, b) => rank(b) - rank(a) || compareText(b.expiresAt, a.expiresAt))[0] ?? null
  );
}
