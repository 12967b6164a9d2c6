import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Instant } from '@/core/basics/time/day';
import {
  accessEndsAt,
  daysAfter,
  givesAccess,
  isDueToRenew,
  isRunning,
  type PlanState,
  RETRY_DAYS,
  stateOf,
} from './lifecycle';
import type { Cover, Member, PlanId, PlanRequest, PlanStatus, Subscription } from './records';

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
  /** Its term has time left, as against a grace period after it. */
  isTermRunning: boolean;
  /**
   * When a renewal fell due that the server has said nothing of since, as when the device is offline. The plan is
   * taken to go on meanwhile, which grants nothing: only the server syncs a bank.
   */
  uncheckedSince: Instant | null;
  waitingFor: PlanId | null;
  /** A request to a parent that was declined or has lapsed. */
  closedRequest: PlanRequest | null;
  trialUsed: boolean;
  /** The trial is in its last days, and will turn into a paid plan. */
  trialEndsSoon: boolean;
  coveredBy: Cover[];
  /** When bank linking will stop, if it rests on parents' plans and none of them will renew. */
  coverEndsAt: Instant | null;
  /** When the last parent's plan ran out, if none covers them now. */
  coverEndedAt: Instant | null;
  teens: (Member & { coveredElsewhere: boolean; asksThrough?: Id })[];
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

export function planStandingOf(status: Omit<PlanStatus, 'id'> | undefined, now: Instant): Standing {
  const { subscription, request, trialUsed, covers, teens } = status ?? NO_PLAN;
  const isUnheard = (dueAt: Instant): boolean => dueAt <= now && (status?.updatedAt ?? now) < dueAt;
  const isOwnUnheard =
    subscription !== null && isDueToRenew(subscription) && isUnheard(subscription.expiresAt);
  const isOwnSure = givesAccess(subscription, now);
  const plan = subscription && (isOwnSure || isOwnUnheard) ? subscription.plan : null;
  const ownState = !subscription ? 'free' : plan && !isOwnSure ? 'unchecked' : stateOf(subscription, now);
  const waitingFor = request && now < request.expiresAt ? request.plan : null;

  const coveredBy = covers.filter(({ until, isEnding }) => now < until || (!isEnding && isUnheard(until)));
  const coveredUntil = latest(covers.map(({ until }) => until));
  const active = plan !== null || coveredBy.length > 0;
  const isSure = isOwnSure || now < (coveredUntil ?? now);
  return {
    isTermRunning: subscription !== null && isRunning(subscription, now),
    active,
    state: waitingFor && !plan ? 'pending' : ownState,
    plan,
    subscription,
    uncheckedSince: !active || isSure ? null : plan && subscription ? subscription.expiresAt : coveredUntil,
    waitingFor,
    closedRequest: request && !waitingFor && request.plan !== plan && coveredBy.length === 0 ? request : null,
    trialUsed,
    trialEndsSoon:
      ownState === 'trial' && subscription !== null && now >= trialReminderAt(subscription.expiresAt),
    coveredBy,
    coverEndsAt: active && !plan && coveredBy.every(({ isEnding }) => isEnding) ? coveredUntil : null,
    coverEndedAt: coveredBy.length > 0 ? null : coveredUntil,
    teens: teens.map(({ coveredElsewhereUntil, ...teen }) => ({
      ...teen,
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
