import type { Role } from '@/core/features/profile/records';
import { heldProduct, isSameProduct, nextProduct, type Product } from './products';
import type { Offer } from './protocol';
import type { PlanId, Store, Subscription } from './records';
import type { Standing } from './standing';

/** What buying an offer would do. */
export type Effect =
  | 'trial'
  | 'subscribe'
  /** Starts today, with credit for what is left of the term. */
  | 'upgrade'
  /** Starts today in place of a plan whose last payment failed. */
  | 'replace'
  | 'atRenewal'
  | 'keep'
  | 'fixPayment'
  | 'none'
  | 'otherStore';

/** Only Solo to Family cuts a running term short. */
export const waitsForRenewal = (held: Subscription, wanted: Product): boolean =>
  held.plan === wanted.plan || wanted.plan === 'solo';

export function effectOf(standing: Standing, offer: Offer, store: Store): Effect {
  const { plan, state, subscription: held, isTermRunning } = standing;
  // A store that is still trying to charge would bill a second plan on top of its own.
  const isBilled = plan !== null || state === 'retry';
  if (!held || !isBilled) return offer.trialDays ? 'trial' : 'subscribe';
  if (held.store !== store) return 'otherStore';
  if (isSameProduct(offer, nextProduct(held))) return held.isRetrying ? 'fixPayment' : 'none';
  if (!isTermRunning) return 'replace';
  if (!waitsForRenewal(held, offer)) return 'upgrade';
  return isSameProduct(offer, heldProduct(held)) ? 'keep' : 'atRenewal';
}

/** How much less a year costs than twelve months, in whole percent and never rounded up. Null if nothing. */
export function yearlySaving(offers: Offer[], plan: PlanId): number | null {
  const [month, year] = ['month', 'year'].map((period) =>
    offers.find((offer) => offer.plan === plan && offer.period === period),
  );
  const percent = month && year ? Math.floor(100 - (100 * year.micros) / (12 * month.micros)) : 0;
  return percent > 0 ? percent : null;
}

export type Overlap = { kind: 'covered' | 'teensCovered'; names: string[] } | { kind: 'noTeens' };

/** Why a purchase might buy less than it seems to. */
export function overlapOf({ coveredBy, teens }: Standing, plan: PlanId, role: Role): Overlap | null {
  const namesOf = (members: { name: string }[]): string[] => members.map(({ name }) => name);
  if (coveredBy.length > 0) return { kind: 'covered', names: namesOf(coveredBy) };
  if (plan === 'solo') return null;
  const covered = teens.filter(({ coveredElsewhere }) => coveredElsewhere);
  if (covered.length > 0) return { kind: 'teensCovered', names: namesOf(covered) };
  return role !== 'parent' && teens.length === 0 ? { kind: 'noTeens' } : null;
}

/** A first purchase starts on monthly, so that no one commits to a year by default. */
export function suggestedProduct({ plan, subscription }: Standing, role: Role): Product {
  if (!plan || !subscription) return { plan: role === 'parent' ? 'family' : 'solo', period: 'month' };
  const held = heldProduct(subscription);
  if (!isSameProduct(held, nextProduct(subscription)) || subscription.isRetrying) return held;
  if (role === 'parent' && plan === 'solo') return { ...held, plan: 'family' };
  return { plan, period: 'year' };
}
