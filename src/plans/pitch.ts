import type { Effect, Overlap } from '@/core/features/plans/choices';
import { endOf } from '@/core/features/plans/lifecycle';
import { heldProduct, PERIOD_NAMES, PLAN_NAMES, type Product } from '@/core/features/plans/products';
import type { Offer } from '@/core/features/plans/protocol';
import type { Standing } from '@/core/features/plans/standing';
import type { Day } from '@/core/basics/time/day';
import { changeName, dateOn, listNames, STORE_NAMES } from './words';

/** "$3.99 a month" */
export const priceOf = ({ price, period }: Offer): string => `${price} a ${period}`;

const fullName = ({ plan, period }: Product): string => `${PLAN_NAMES[plan]} ${PERIOD_NAMES[period]}`;

/** The Paywall's button, and the line under it that says what would be charged and when. */
export function pitchFor(
  effect: Effect,
  offer: Offer,
  { subscription: held, plan, teens }: Standing,
  today: Day,
): [button: string, terms: string] {
  const name = PLAN_NAMES[offer.plan];
  const price = priceOf(offer);
  const payNow = `${offer.price} today, then every ${offer.period} until you cancel.`;
  if (effect === 'trial')
    return [`Try ${name} free for ${offer.trialDays} days`, `Then ${price} until you cancel.`];
  if (effect === 'subscribe' || !held) return [`Get ${name} for ${price}`, payNow];

  const end = dateOn(endOf(held), today);
  const [from, to] = [heldProduct(held), changeName(heldProduct(held), offer)];
  const endsCover = plan === 'family' && offer.plan === 'solo' && teens.length > 0;
  const uncovered = endsCover ? ` It won’t cover ${listNames(teens.map((teen) => teen.name))}.` : '';
  const leftOver = held.isTrial ? 'Your free trial ends' : 'The store credits what’s left of Solo';
  const pitches: Record<typeof effect, [string, string]> = {
    upgrade: ['Switch to Family', `${leftOver}, and Family starts now: ${payNow}`],
    replace: [`Get ${name} for ${price}`, `${fullName(offer)} starts now: ${payNow}${uncovered}`],
    atRenewal: [
      `Switch to ${to}`,
      `Nothing to pay today. You keep ${changeName(offer, from)} until ${end}. Then it’s ${price}.${uncovered}`,
    ],
    keep: [`Keep ${name}`, `Nothing to pay today. It renews on ${end}, at ${price}.`],
    fixPayment: [
      'Update payment',
      `Your last payment didn’t go through. Fix it in ${STORE_NAMES[held.store]}.`,
    ],
    none: [
      fullName(from) === fullName(offer) ? `You have ${name}` : `${to} starts on ${end}`,
      `${price} until you cancel.`,
    ],
    otherStore: ['You already have a plan', `It’s billed by ${STORE_NAMES[held.store]}, so change it there.`],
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
