import fc from 'fast-check';
import { expect, test } from 'vitest';
import { effectOf } from './choices';
import { accessEndsAt, daysAfter } from './lifecycle';
import { heldProduct, nextProduct, PRODUCTS } from './products';
import { NO_PLAN, planStandingOf } from './standing';
import { actionsFor, applyAction, buy, NEW_SHOPPER, renewUntil } from './testStore';

const START = '2027-01-01T00:00:00.000Z';
const BUYER = { id: 'me', trialUsed: false };
const standingOf = ({ subscription }, now) =>
  planStandingOf({ ...NO_PLAN, subscription, updatedAt: now }, now);

/** Whatever a customer and the store can do, days apart. */
const histories = fc.array(fc.tuple(fc.nat(40), fc.oneof(fc.constantFrom(...PRODUCTS), fc.nat(9))), {
  maxLength: 8,
});

function live(history, check) {
  let [shopper, now] = [NEW_SHOPPER, START];
  for (const [days, step] of history) {
    now = daysAfter(now, days + 1);
    const before = renewUntil(shopper, now);
    const actions = actionsFor(before, now);
    const action = typeof step === 'number' ? actions[step % actions.length] : null;
    if (typeof step !== 'number') shopper = buy(before, step, BUYER, now);
    else shopper = action ? applyAction(before, action, BUYER, now) : before;
    check({ before, after: shopper, now, action, product: typeof step === 'number' ? null : step });
  }
}

test('the terms shown for any change between the four products are what then happens', () => {
  fc.assert(
    fc.property(histories, (history) =>
      live(history, ({ before, after: { subscription: after }, now, product }) => {
        if (!product) return;
        const effect = effectOf(
          standingOf(before, now),
          { ...product, trialDays: before.subscription ? null : 30 },
          'test',
        );
        expect(nextProduct(after)).toEqual(product);
        if (['atRenewal', 'keep', 'none'].includes(effect)) {
          const { plan, period, startedAt, expiresAt } = before.subscription;
          expect(after).toMatchObject({ plan, period, startedAt, expiresAt });
        } else {
          expect([heldProduct(after), after.startedAt >= now, after.isTrial]).toEqual([
            product,
            true,
            effect === 'trial',
          ]);
        }
      }),
    ),
    { numRuns: 500 },
  );
});

test('cancelling never moves the end of access, and only a payment can be refunded', () => {
  fc.assert(
    fc.property(histories, (history) =>
      live(history, ({ before, after, action }) => {
        if (action === 'cancel')
          expect(accessEndsAt(after.subscription)).toBe(accessEndsAt(before.subscription));
        if (action === 'refund') expect(before.subscription.isTrial).toBe(false);
      }),
    ),
    { numRuns: 500 },
  );
});
