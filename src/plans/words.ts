import type { PlanAlert } from '@/core/features/plans/alerts';
import type { Effect, Overlap } from '@/core/features/plans/choices';
import { accessEndsAt } from '@/core/features/plans/lifecycle';
import { PLAN_NAMES } from '@/core/features/plans/products';
import type { Offer } from '@/core/features/plans/protocol';
import type { Store } from '@/core/features/plans/records';
import type { Standing } from '@/core/features/plans/standing';
import { countOf } from '@/core/basics/text/countOf';
import { type Day, dayOf, daysBetween, type Instant } from '@/core/basics/time/day';
import { inDays, shortDate } from '@/core/basics/time/dayLabels';

export const TEST_STORE_LABEL = 'Test store: no charge';

export const STORE_NAMES: Record<Store, string> = {
  app_store: 'the App Store',
  play: 'Google Play',
  test: 'the test store',
};

const ALL_KEPT = 'Everything you logged is still here.';

/** "Feb 5", which a line break never splits. */
export const dateOn = (at: Instant, today: Day): string =>
  shortDate(dayOf(new Date(at)), today).replace(' ', '\u00a0');
export const daysUntil = (at: Instant, today: Day): number =>
  Math.max(0, daysBetween(today, dayOf(new Date(at))));

function listNames(names: string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}

export interface Summary {
  name: string;
  badge: string | null;
  caption: string;
}

export function summaryOf(standing: Standing, today: Day): Summary {
  const { state, plan, subscription, coveredBy, waitingFor } = standing;
  if (!plan && coveredBy.length > 0) {
    const parents = listNames(coveredBy.map(({ name }) => name));
    return { name: 'Family', badge: 'Covered', caption: `Covered by ${parents}. You pay nothing.` };
  }
  if (state === 'pending' && waitingFor)
    return {
      name: 'Free',
      badge: 'Waiting',
      caption: `${PLAN_NAMES[waitingFor]} starts when a parent approves it.`,
    };
  if (!subscription || state === 'free' || state === 'pending')
    return { name: 'Free', badge: null, caption: 'Budgeting by hand is free. A plan adds bank linking.' };

  const held = PLAN_NAMES[subscription.plan];
  const endsAt = accessEndsAt(subscription) ?? subscription.expiresAt;
  const end = dateOn(endsAt, today);
  const daysLeft = daysUntil(endsAt, today);
  const { renewsAs } = subscription;
  const changes = renewsAs && renewsAs !== plan ? `Changes to ${PLAN_NAMES[renewsAs]} on ${end}.` : null;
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

/** The Paywall's button, and the line under it that says what would be charged and when. */
export function pitchFor(
  effect: Effect,
  offer: Offer,
  standing: Standing,
  today: Day,
): [button: string, terms: string] {
  const { subscription } = standing;
  const name = PLAN_NAMES[offer.plan];
  const monthly = `${offer.price} a month`;
  const end = subscription ? dateOn(subscription.expiresAt, today) : '';
  const billedBy = subscription ? STORE_NAMES[subscription.store] : '';
  const upgrade =
    subscription?.isTrial && standing.state !== 'grace'
      ? 'Your free trial ends and Family starts today'
      : 'Family starts today';
  const pitches: Record<Effect, [string, string]> = {
    trial: [`Try ${name} free for ${offer.trialDays} days`, `Then ${monthly} until you cancel.`],
    subscribe: [`Get ${name} for ${monthly}`, `${offer.price} today, then every month until you cancel.`],
    upgrade: ['Switch to Family', `${upgrade}, at ${monthly}.`],
    downgrade: ['Switch to Solo', `You keep Family until ${end}. Then it’s Solo, at ${monthly}.`],
    keep: [`Keep ${name}`, `Nothing to pay today. It renews on ${end}, at ${monthly}.`],
    none: [
      standing.plan === offer.plan ? `You have ${name}` : `${name} starts on ${end}`,
      `${monthly} until you cancel.`,
    ],
    otherStore: ['You already have a plan', `It’s billed by ${billedBy}, so change it there.`],
  };
  return pitches[effect];
}

export function overlapWarning(overlap: Overlap): { title: string; body: string } {
  if (overlap.kind === 'noTeens')
    return {
      title: 'Family is for a parent’s account',
      body: 'It covers a parent and the teens linked to them. On this account it would cover only you, like Solo.',
    };
  if (overlap.kind === 'covered')
    return {
      title: 'You’re already covered',
      body: `You have bank linking through ${listNames(overlap.names)}. Your own plan would add nothing while that lasts.`,
    };
  return {
    title: 'Another parent already has Family',
    body: `Their plan covers ${listNames(overlap.names)}. Solo is enough to link your own bank.`,
  };
}

export function alertWords({ kind, at }: PlanAlert, today: Day): { title: string; body: string } {
  const date = dateOn(at, today);
  return {
    trialEnding: {
      title: `Your free trial ends ${inDays(daysUntil(at, today))}`,
      body: `Your first payment is on ${date}. To pay nothing, cancel a day before.`,
    },
    grace: {
      title: 'A plan payment didn’t go through',
      body: `It happens. Your plan keeps working until ${date}.`,
    },
    retry: { title: 'Your plan is paused', body: `It comes back when a payment goes through. ${ALL_KEPT}` },
    ended: { title: 'Your plan has ended', body: `Bank sync is off. ${ALL_KEPT}` },
    coverEnded: { title: 'Your parent’s plan has ended', body: `Bank sync is off. ${ALL_KEPT}` },
  }[kind];
}
