import { describe, expect, test } from 'vitest';
import { addDays } from '@/core/basics/time/day';
import { namesAgree } from './names';
import { purposeOf } from './purpose';
import { compareMoney } from './sameMoney';

const DAY = '2027-01-08';
const money = (kind, amountCents, name, days = 0) => ({
  kind,
  amountCents,
  names: [name],
  date: addDays(DAY, days),
});

describe('an expense against a charge from Taco Loco', () => {
  test.each([
    [1200, 'Taco Loco', 1200, 3, 'same'],
    [1200, 'Taco Loco', 1200, 4, undefined],
    [1200, 'taco loco', 1247, 0, 'same'],
    [1300, 'Taco Loco', 1247, 0, 'same'],
    [1400, 'Taco Loco', 1247, 0, undefined],
    [1800, 'Taco Loco', 2340, -3, 'same'],
    [1800, 'Taco Loco', 2341, 0, undefined],
    [2160, 'Taco Loco', 1800, 0, undefined],
    [1247, 'lunch', 1247, 0, 'same'],
    [1247, '', 1247, 0, 'same'],
    [2000, 'Haircut', 2000, 0, 'ask'],
    [1250, '', 1250, 0, 'ask'],
    [495, 'lunch', 495, 0, 'ask'],
    [999, 'lunch', 999, 0, 'ask'],
    [1200, 'lunch', 1247, 0, 'ask'],
    [1800, 'lunch', 2160, 0, undefined],
  ])('%i as "%s", against %i, %i days later: %s', (typed, name, real, days, verdict) => {
    expect(
      compareMoney(money('expense', typed, name, days), money('expense', real, 'Taco Loco'))?.verdict,
    ).toBe(verdict);
  });
});

test.each([
  ['paycheck', 50000, '', 'income', 50000, 0, 'ask'],
  ['paycheck', 41260, '', 'income', 41260, 0, 'same'],
  ['paycheck', 40000, '', 'income', 41260, 6, 'ask'],
  ['paycheck', 40000, '', 'income', 41260, 7, undefined],
  ['paycheck', 38344, '', 'income', 41260, 0, undefined],
  ['paycheck', 38344, '', 'paycheck', 41260, 0, 'ask'],
  ['paycheck', 38344, 'Corner Market', 'paycheck', 41260, 0, 'same'],
  ['paycheck', 12000, '', 'paycheck', 41260, 0, undefined],
  ['income', 2000, 'Grandma', 'income', 2000, 0, 'ask'],
  ['income', 2000, 'Corner Market', 'income', 2400, 0, undefined],
])(
  'a typed %s of %i from "%s", against a deposit (%s) of %i, %i days later: %s',
  (kind, typed, name, as, real, days, verdict) => {
    expect(compareMoney(money(kind, typed, name, days), money(as, real, 'Corner Market'))?.verdict).toBe(
      verdict,
    );
  },
);

test.each([
  ['Lunch at Chipotle', 'Chipotle', true],
  ['McDonald’s', 'Mcdonalds', true],
  ['Wal-Mart', 'Walmart Supercenter', true],
  ['Café Olé', 'CAFE OLE', true],
  ['Greenwhistle Market', 'Greenwhistle Mar', true],
  ['Shell', 'Shell Oil', true],
  ['Taco Bell', 'Taco Loco', false],
  ['Bus', 'Business Depot', false],
  ['', '', false],
  ['?', 'Shell', false],
])('"%s" and "%s" agree: %s', (a, b, agree) => {
  expect([namesAgree(a, b), namesAgree(b, a)]).toEqual([agree, agree]);
});

test.each([
  ['Payment to Chase card ending in 3175 11/19', -1, 'card'],
  ['Online Banking payment to CRD 6884 Confirmation# 9309715071', -1, 'card'],
  ['CHASE CREDIT CRD AUTOPAY PPD ID: 4760039224', -1, 'card'],
  ['CAPITAL ONE CRCARDPMT', -1, 'card'],
  ['DISCOVER E-PAYMENT 1234', -1, 'card'],
  ['APPLECARD GSBANK PAYMENT', -1, 'card'],
  ['RECURRING PAYMENT AUTHORIZED ON 10/17 Spotify USA 800-5550142 NY CARD 4172', -1, 'ordinary'],
  ['DISCOVERY PLUS PAYMENT', -1, 'unclear'],
  ['Payment Thank You-Mobile', 1, 'own'],
  ['Withdrawal to 360 Performance Savings XXXXXXX3639', -1, 'savings'],
  ['ALLY BANK $TRANSFER', -1, 'savings'],
  ['Online Xfer Transfer to SV 000003572', -1, 'savings'],
  ['TRANSFER FROM SAVINGS', 1, 'own'],
  ['SAV-ON DRUGS #1234', -1, 'ordinary'],
  ['BIG SAVINGS MART 0412 AUSTIN TX', -1, 'ordinary'],
  ['POS DEBIT FIDELITY PIZZA', -1, 'unclear'],
  ['FID BKG SVC LLC MONEYLINE', -1, 'broker'],
  ['ROBINHOOD DEBITS', -1, 'broker'],
  ['SAVINGS MONTHLY FEE', -1, 'ordinary'],
  ['Zelle transfer to Sav Patel', -1, 'unclear'],
  ['VENMO PAYMENT 1029384756', -1, 'wallet'],
  ['ONLINE TRANSFER TO CHK ...1111', -1, 'transfer'],
  ['ONLINE TRANSFER TO CHK ...4821', -1, 'own'],
])('"%s" (%i) is %s', (descriptor, amountCents, purpose) => {
  expect(purposeOf({ descriptor, amountCents, isOwnTransfer: false }, ['4821'])).toBe(purpose);
});
