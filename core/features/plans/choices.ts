import type { Role } from '@/core/features/profile/records';
import type { Offer } from './protocol';
import type { PlanId, Store } from './records';
import type { Standing } from './standing';

/** What buying an offer would do. */
export type Effect = 'trial' | 'subscribe' | 'upgrade' | 'downgrade' | 'keep' | 'none' | 'otherStore';

export function effectOf({ plan, state, subscription }: Standing, offer: Offer, store: Store): Effect {
  // A store that is still trying to charge would bill a second plan on top of its own.
  if (subscription && subscription.store !== store && (plan || state === 'retry')) return 'otherStore';
  if (!plan || !subscription) return offer.trialDays ? 'trial' : 'subscribe';
  if (offer.plan === subscription.renewsAs) return 'none';
  if (offer.plan === plan) return 'keep';
  return offer.plan === 'family' ? 'upgrade' : 'downgrade';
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

export function suggestedPlan({ plan, subscription }: Standing, role: Role): PlanId {
  if (plan && subscription)
    return subscription.renewsAs === plan ? (plan === 'solo' ? 'family' : 'solo') : plan;
  return role === 'parent' ? 'family' : 'solo';
}
