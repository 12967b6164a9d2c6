import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Instant } from '@/core/basics/time/day';
import { accessEndsAt, daysAfter, givesAccess, type PlanState, RETRY_DAYS, stateOf } from './lifecycle';
import type { Cover, Member, PlanId, PlanStatus, Subscription } from './records';

export const TRIAL_REMINDER_DAYS = 2;

/** Where a user stands at one moment. */
export interface Standing {
  /** Whether bank linking is on, through their own plan or a parent's. */
  active: boolean;
  /** Of their own plan. */
  state: PlanState;
  /** Their own plan, while it gives access. */
  plan: PlanId | null;
  subscription: Subscription | null;
  waitingFor: PlanId | null;
  trialUsed: boolean;
  /** The trial is in its last days, and will turn into a paid plan. */
  trialEndsSoon: boolean;
  coveredBy: Cover[];
  /** When the last parent's plan ran out, if none covers them now. */
  coverEndedAt: Instant | null;
  teens: (Member & { coveredElsewhere: boolean })[];
}

export const NO_PLAN: Omit<PlanStatus, 'id' | 'updatedAt'> = {
  subscription: null,
  request: null,
  trialUsed: false,
  covers: [],
  teens: [],
};

export const planStatusOf = (ledger: Ledger): PlanStatus | undefined => ledger.all('planStatuses')[0];

export const trialReminderAt = (trialEndsAt: Instant): Instant =>
  daysAfter(trialEndsAt, -TRIAL_REMINDER_DAYS);

export function latest(instants: Instant[]): Instant | null {
  return [...instants].sort().at(-1) ?? null;
}

export function planStandingOf(status: typeof NO_PLAN | undefined, now: Instant): Standing {
  const { subscription, request, trialUsed, covers, teens } = status ?? NO_PLAN;
  const plan = subscription && givesAccess(subscription, now) ? subscription.plan : null;
  const waitingFor = request && now < request.expiresAt ? request.plan : null;
  const state = waitingFor && !plan ? 'pending' : subscription ? stateOf(subscription, now) : 'free';
  const coveredBy = covers.filter(({ until }) => now < until);
  return {
    active: plan !== null || coveredBy.length > 0,
    state,
    plan,
    subscription,
    waitingFor,
    trialUsed,
    trialEndsSoon:
      state === 'trial' && subscription !== null && now >= trialReminderAt(subscription.expiresAt),
    coveredBy,
    coverEndedAt: coveredBy.length > 0 ? null : latest(covers.map(({ until }) => until)),
    teens: teens.map(({ id, name, coveredElsewhereUntil }) => ({
      id,
      name,
      coveredElsewhere: now < (coveredElsewhereUntil ?? now),
    })),
  };
}

/**
 * The last moment, up to `now`, at which the standing could have changed. It is never before the server's
 * last word, so a phone whose clock runs slow does not bring back a plan that has ended.
 */
export function lastTurn(
  { subscription, request, covers, teens, updatedAt }: PlanStatus,
  now: Instant,
): Instant {
  const turns = [
    request?.expiresAt,
    ...covers.map(({ until }) => until),
    ...teens.map(({ coveredElsewhereUntil }) => coveredElsewhereUntil),
    subscription?.expiresAt,
    subscription && trialReminderAt(subscription.expiresAt),
    subscription && accessEndsAt(subscription),
    subscription && daysAfter(subscription.expiresAt, RETRY_DAYS),
  ];
  return turns.reduce<Instant>((last, turn) => (turn && turn > last && turn <= now ? turn : last), updatedAt);
}
