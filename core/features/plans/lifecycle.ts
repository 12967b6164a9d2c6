import { millisecondsInDay } from 'date-fns/constants';
import { compareText } from '@/core/basics/text/compareText';
import type { Instant } from '@/core/basics/time/day';
import type { Subscription } from './records';

export type SubscriptionState = 'trial' | 'active' | 'cancelled' | 'grace' | 'retry' | 'expired' | 'refunded';
export type PlanState = 'free' | 'pending' | 'unchecked' | SubscriptionState;

/** How long both stores keep trying a failed payment, at most. */
export const RETRY_DAYS = 60;

export function daysAfter(instant: Instant, days: number): Instant {
  return new Date(Date.parse(instant) + days * millisecondsInDay).toISOString();
}

/** The end of the term, or of the grace period after it. */
export function endOf({ expiresAt, graceEndsAt, isRefunded }: Subscription): Instant {
  return graceEndsAt && graceEndsAt > expiresAt && !isRefunded ? graceEndsAt : expiresAt;
}

/** The moment that access stops unless the store says more, or null after a refund. */
export const accessEndsAt = (subscription: Subscription): Instant | null =>
  subscription.isRefunded ? null : endOf(subscription);

/** Whether time that was paid for, or given as a trial, is left. A grace period is neither. */
export const isRunning = ({ isRefunded, expiresAt }: Subscription, now: Instant): boolean =>
  !isRefunded && now < expiresAt;

/** Whether the store should charge again when the term ends, with no trouble so far. */
export const isDueToRenew = ({ renewsAs, isRetrying, isRefunded }: Subscription): boolean =>
  renewsAs !== null && !isRetrying && !isRefunded;

export function givesAccess(subscription: Subscription | null, now: Instant): boolean {
  return subscription !== null && now < (accessEndsAt(subscription) ?? now);
}

export function stateOf(subscription: Subscription, now: Instant): SubscriptionState {
  const { isRefunded, isTrial, isRetrying, expiresAt, renewsAs } = subscription;
  if (isRefunded) return 'refunded';
  if (now < expiresAt) return !renewsAs ? 'cancelled' : isTrial ? 'trial' : 'active';
  if (givesAccess(subscription, now)) return renewsAs ? 'grace' : 'cancelled';
  return isRetrying && renewsAs && now < daysAfter(expiresAt, RETRY_DAYS) ? 'retry' : 'expired';
}

/** An account can hold one from each store. A working one leads, then Family, then the one that ends last. */
export function leadingSubscription(subscriptions: Subscription[], now: Instant): Subscription | null {
  const rank = (one: Subscription): number => (!givesAccess(one, now) ? 0 : one.plan === 'solo' ? 1 : 2);
  return (
    [...subscriptions].sort((a, b) => rank(b) - rank(a) || compareText(b.expiresAt, a.expiresAt))[0] ?? null
  );
}
