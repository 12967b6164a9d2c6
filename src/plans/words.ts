import { alertFor, type PlanAlert } from '@/core/features/plans/alerts';
import { endOf } from '@/core/features/plans/lifecycle';
import {
  heldProduct,
  isSameProduct,
  nextProduct,
  PERIOD_NAMES,
  PLAN_NAMES,
  type Product,
} from '@/core/features/plans/products';
import type { Store } from '@/core/features/plans/records';
import type { Standing } from '@/core/features/plans/standing';
import { countOf } from '@/core/basics/text/countOf';
import { dateOf, type Day, dayOf, daysBetween, type Instant } from '@/core/basics/time/day';
import { inDays, shortDate } from '@/core/basics/time/dayLabels';

export const TEST_STORE_LABEL = 'Test store: no charge';

export const STORE_NAMES: Record<Store, string> = {
  app_store: 'the App Store',
  play: 'Google Play',
  test: 'the test store',
};

const ALL_KEPT = 'Everything you logged is still here.';
const UNCHECKED = 'Couldn’t check your plan';
const WILL_CHECK = 'It was due to renew. We’ll check when you’re back online.';

/** "Feb 5", which a line break never splits. */
export const dateOn = (at: Instant, today: Day): string =>
  shortDate(dayOf(new Date(at)), today).replace(' ', '\u00a0');
export const daysUntil = (at: Instant, today: Day): number =>
  Math.max(0, daysBetween(today, dayOf(new Date(at))));

export function listNames(names: string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}

/** What `to` is called beside `from`: its plan, its length or both, whichever differ. */
export function changeName(from: Product, to: Product): string {
  if (from.period === to.period) return PLAN_NAMES[to.plan];
  return `${PLAN_NAMES[to.plan]} ${PERIOD_NAMES[to.period]}`;
}

export interface Summary {
  name: string;
  badge: string | null;
  caption: string;
}

export function summaryOf(standing: Standing, today: Day): Summary {
  const { state, plan, subscription, coveredBy, coverEndsAt, waitingFor, uncheckedSince } = standing;
  if (uncheckedSince || state === 'unchecked')
    return {
      name: PLAN_NAMES[plan ?? 'family'],
      badge: 'Not checked',
      caption: `${UNCHECKED}. ${WILL_CHECK}`,
    };
  if (!plan && coveredBy.length > 0) {
    const parents = listNames(coveredBy.map(({ name }) => name));
    const until = coverEndsAt ? ` until ${dateOn(coverEndsAt, today)}` : '';
    return { name: 'Family', badge: 'Covered', caption: `Covered by ${parents}${until}. You pay nothing.` };
  }
  if (state === 'pending' && waitingFor)
    return {
      name: 'Free',
      badge: 'Waiting',
      caption: `${PLAN_NAMES[waitingFor]} starts when a parent approves it.`,
    };
  if (!plan && alertFor(standing, dateOf(today).toISOString())?.kind === 'declined')
    return {
      name: 'Free',
      badge: 'Declined',
      caption: 'Your parent said no for now, so nothing was bought.',
    };
  if (!subscription || state === 'free' || state === 'pending')
    return { name: 'Free', badge: null, caption: 'Budgeting by hand is free, for as long as you like.' };

  const held = PLAN_NAMES[subscription.plan];
  const endsAt = endOf(subscription);
  const end = dateOn(endsAt, today);
  const daysLeft = daysUntil(endsAt, today);
  const [from, to] = [heldProduct(subscription), nextProduct(subscription)];
  const changes = to && !isSameProduct(from, to) ? `Changes to ${changeName(from, to)} on ${end}.` : null;
  const trialLeft =
    daysLeft > 0 ? `${countOf(daysLeft, 'day')} left in your free trial.` : 'Your free trial ends today.';
  const [badge, caption] = (
    {
      trial: ['Free trial', changes ? `${trialLeft} ${changes}` : trialLeft],
      active: ['Active', changes ?? `Renews on ${end}.`],
      cancelled: ['Cancelled', `It’s yours until ${end}. You won’t be charged after that.`],
      grace: ['Payment issue', `A payment didn’t go through. Your plan keeps working until ${end}.`],
      retry: ['Paused', `${held} is paused until a payment goes through. ${ALL_KEPT}`],
      expired: ['Plan ended', `${held} ended on ${end}. ${ALL_KEPT}`],
      refunded: ['Refunded', `${held} was refunded. ${ALL_KEPT}`],
    } as const
  )[state];
  return { name: plan ? held : 'Free', badge, caption };
}

export function alertWords({ kind, at }: PlanAlert, today: Day): { title: string; body: string } {
  const date = dateOn(at, today);
  return {
    trialEnding: {
      title: `Your free trial ends ${inDays(daysUntil(at, today))}`,
      body: `Your first payment is on ${date}. To pay nothing, cancel ${daysUntil(at, today) > 1 ? 'a day before' : 'now'}.`,
    },
    grace: {
      title: 'A plan payment didn’t go through',
      body: `It happens. Your plan keeps working until ${date}.`,
    },
    retry: { title: 'Your plan is paused', body: `It comes back when a payment goes through. ${ALL_KEPT}` },
    unchecked: { title: UNCHECKED, body: WILL_CHECK },
    declined: {
      title: 'Your parent said no for now',
      body: 'Nothing was bought, and you can keep budgeting by hand.',
    },
    unanswered: {
      title: 'Your plan wasn’t approved',
      body: 'Nothing was bought. If a parent approves it later, it starts by itself.',
    },
    coverEnding: {
      title: `Your parent’s plan stops covering you ${inDays(daysUntil(at, today))}`,
      body: `Bank sync stops on ${date} unless it’s renewed. Everything you logged stays.`,
    },
    ended: { title: 'Your plan has ended', body: `Bank sync is off. ${ALL_KEPT}` },
    coverEnded: { title: 'Your parent’s plan has ended', body: `Bank sync is off. ${ALL_KEPT}` },
  }[kind];
}
