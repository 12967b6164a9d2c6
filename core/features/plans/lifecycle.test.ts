import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { alertFor } from './alerts';
import { effectOf, overlapOf } from './choices';
import { daysAfter, leadingSubscription } from './lifecycle';
import { mergeReports } from './reports';
import { lastTurn, NO_PLAN, planStandingOf } from './standing';
import { periodAfter } from './testStore';

const day = (count) => daysAfter('2027-01-01T00:00:00.000Z', count);
const paid = {
  store: 'app_store',
  plan: 'solo',
  startedAt: day(0),
  expiresAt: day(30),
  isTrial: false,
  isRefunded: false,
  renewsAs: 'solo',
  isRetrying: false,
  graceEndsAt: null,
};
const failing = { isRetrying: true, graceEndsAt: day(46) };
const standing = (changes, on, rest = {}) =>
  planStandingOf(
    { ...NO_PLAN, subscription: changes && { ...paid, ...changes }, updatedAt: day(on), ...rest },
    day(on),
  );
const mom = { id: 'mom', name: 'Mom', until: day(20) };

describe('a plan’s state', () => {
  test.each([
    [null, 0, 'free', false, undefined],
    [{ isTrial: true }, 27.99, 'trial', true, undefined],
    [{ isTrial: true }, 28, 'trial', true, 'trialEnding'],
    [{ isTrial: true, renewsAs: null }, 29, 'cancelled', true, undefined],
    [{}, 29.99, 'active', true, undefined],
    [{}, 30, 'expired', false, 'ended'],
    [{}, 44, 'expired', false, undefined],
    [{ renewsAs: null }, 29.99, 'cancelled', true, undefined],
    [{ renewsAs: null }, 30, 'expired', false, 'ended'],
    [failing, 45.99, 'grace', true, 'grace'],
    [failing, 46, 'retry', false, 'retry'],
    [{ isRetrying: true }, 30, 'retry', false, 'retry'],
    [failing, 90, 'expired', false, undefined],
    [{ graceEndsAt: day(46), renewsAs: null }, 45.99, 'cancelled', true, undefined],
    [{ graceEndsAt: day(46), renewsAs: null }, 59, 'expired', false, 'ended'],
    [{ isRefunded: true, expiresAt: day(5) }, 4, 'refunded', false, 'ended'],
  ])('%j on day %d is %s', (changes, on, state, active, alert) => {
    expect(standing(changes, on)).toMatchObject({ state, active });
    expect(alertFor(standing(changes, on), day(on))?.kind).toBe(alert);
  });

  test('a request to a parent gives nothing, hides no running plan, and lapses', () => {
    const request = { plan: 'family', expiresAt: day(1) };
    expect(standing(null, 0, { request })).toMatchObject({ state: 'pending', active: false });
    expect(standing({}, 0, { request })).toMatchObject({ state: 'active', waitingFor: 'family' });
    expect(standing(null, 1, { request })).toMatchObject({ state: 'free', waitingFor: null });
  });

  test('a teen is covered until the last parent’s plan ends', () => {
    const covers = [mom, { id: 'dad', name: 'Dad', until: day(25) }];
    expect(standing(null, 20, { covers })).toMatchObject({ active: true, coveredBy: [{ name: 'Dad' }] });
    expect(alertFor(standing(null, 25, { covers }), day(25))).toEqual({ kind: 'coverEnded', at: day(25) });
  });

  test('a renewal that the server has not spoken of is unchecked, for a buyer and for their teen', () => {
    for (const [own, rest] of [
      [{}, {}],
      [null, { covers: [{ ...mom, until: day(30) }] }],
    ]) {
      const offline = standing(own, 31, { ...rest, updatedAt: day(0) });
      expect(offline.active).toBe(true);
      expect(alertFor(offline, day(31))).toEqual({ kind: 'unchecked', at: day(30) });
      expect(standing(own, 31, rest).active).toBe(false);
    }
    expect(standing({ renewsAs: null }, 31, { updatedAt: day(0) }).state).toBe('expired');
  });

  test('a teen is warned a week before the last cover that will not renew ends', () => {
    const alertOn = (on, own, ...covers) => alertFor(standing(own, on, { covers }), day(on))?.kind;
    const ending = { ...mom, isEnding: true };
    expect([alertOn(12.9, null, ending), alertOn(13, null, ending)]).toEqual([undefined, 'coverEnding']);
    expect([alertOn(19, {}, ending), alertOn(19, null, ending, { ...mom, id: 'dad' })]).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('a request that is declined or lapses is news', () => {
    const alertWith = (request) => alertFor(standing(null, 2, { request }), day(2))?.kind;
    expect(alertWith({ plan: 'solo', expiresAt: day(1) })).toBe('unanswered');
    expect(alertWith({ plan: 'solo', expiresAt: day(1), isDeclined: true })).toBe('declined');
  });

  test('of two stores’ subscriptions, a working one leads, then Family', () => {
    const family = { ...paid, plan: 'family', expiresAt: day(10) };
    expect(leadingSubscription([paid, family], day(9))).toBe(family);
    expect(leadingSubscription([family, paid], day(10))).toBe(paid);
  });

  test('the standing at the last turn is the standing now', () => {
    const moment = fc.integer({ min: 0, max: 100 }).map(day);
    const statuses = fc.record({
      subscription: fc
        .record({
          expiresAt: moment,
          isTrial: fc.boolean(),
          isRetrying: fc.boolean(),
          graceEndsAt: fc.option(moment),
        })
        .map((changes) => ({ ...paid, ...changes })),
      request: fc.option(moment.map((expiresAt) => ({ plan: 'solo', expiresAt }))),
      covers: fc.array(moment.map((until) => ({ ...mom, until }))),
      teens: fc.array(
        fc.option(moment).map((until) => ({ id: 't', name: 'T', coveredElsewhereUntil: until })),
      ),
      updatedAt: fc.constant(day(0)),
    });
    fc.assert(
      fc.property(statuses, moment, (status, now) => {
        expect(planStandingOf(status, lastTurn(status, now))).toEqual(planStandingOf(status, now));
      }),
    );
  });

  test('a slow clock on the phone does not bring an ended plan back', () => {
    const status = { ...NO_PLAN, subscription: paid, updatedAt: day(30) };
    expect(planStandingOf(status, lastTurn(status, day(3))).active).toBe(false);
  });
});

test('reports in any order, repeated or not, add up to the same thing', () => {
  const words = fc.array(fc.tuple(fc.nat(2), fc.boolean(), fc.boolean()), { minLength: 1, maxLength: 8 });
  const reports = words.map((list) =>
    list.map(([term, flag, hasRenewal], index) => ({
      term: { startedAt: day(term), isRefunded: flag, signedAt: day(index) },
      renewal: hasRenewal
        ? { isRetrying: flag, graceEndsAt: flag ? day(16) : null, signedAt: day(index) }
        : null,
    })),
  );
  const orders = reports.chain((list) =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray([...list, ...list], { minLength: list.length * 2 })),
  );
  fc.assert(
    fc.property(orders, ([inOrder, shuffled]) => {
      expect(shuffled.reduce(mergeReports)).toEqual(inOrder.reduce(mergeReports));
    }),
  );
});

test.each([
  [null, 'solo', 30, 'trial'],
  [null, 'solo', null, 'subscribe'],
  [{}, 'solo', null, 'none'],
  [{}, 'family', null, 'upgrade'],
  [{ plan: 'family', renewsAs: 'family' }, 'solo', null, 'atRenewal'],
  [{ period: 'year', renewsEvery: 'year' }, 'solo', null, 'atRenewal'],
  [{ plan: 'family', renewsAs: 'family', expiresAt: day(0), ...failing }, 'solo', null, 'replace'],
  [{ expiresAt: day(0), ...failing }, 'solo', null, 'fixPayment'],
  [{ plan: 'family', renewsAs: 'solo' }, 'family', null, 'keep'],
  [{ renewsAs: null }, 'solo', null, 'keep'],
  [{ store: 'play' }, 'family', null, 'otherStore'],
  [{ store: 'play', expiresAt: day(0), isRetrying: true }, 'solo', null, 'otherStore'],
  [{ store: 'play', expiresAt: day(0) }, 'solo', null, 'subscribe'],
])('holding %j, buying %s (trial %s) is: %s', (changes, plan, trialDays, effect) => {
  expect(effectOf(standing(changes, 1), { plan, period: 'month', price: '$1', trialDays }, 'app_store')).toBe(
    effect,
  );
});

test('a purchase that adds nothing is pointed out', () => {
  const teens = [{ id: 't', name: 'Maya', coveredElsewhereUntil: day(5) }];
  expect(overlapOf(standing(null, 1, { covers: [mom] }), 'solo', 'teen')).toEqual({
    kind: 'covered',
    names: ['Mom'],
  });
  expect(overlapOf(standing(null, 1, { teens }), 'family', 'parent')).toEqual({
    kind: 'teensCovered',
    names: ['Maya'],
  });
  expect(overlapOf(standing(null, 1, { teens }), 'solo', 'parent')).toBeNull();
  expect(overlapOf(standing(null, 5, { teens }), 'family', 'parent')).toBeNull();
  expect(overlapOf(standing(null, 1), 'family', 'teen')).toEqual({ kind: 'noTeens' });
});

test.each([
  ['2027-01-31', '2027-02-28'],
  ['2028-01-30', '2028-02-29'],
  ['2027-12-31', '2028-01-31'],
])('a month from %s ends on %s', (from, to) => {
  expect(periodAfter(`${from}T23:30:00.000Z`, 'month')).toBe(`${to}T23:30:00.000Z`);
});
