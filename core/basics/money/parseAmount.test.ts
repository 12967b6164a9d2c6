import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatDecimal, formatForInput, formatMoney, formatMoneyShort } from './formatMoney';
import { AMOUNT_MESSAGES, MAX_CENTS, parseAmount } from './parseAmount';

describe('parseAmount', () => {
  it.each([
    ['500', 50000],
    ['500.', 50000],
    ['$500', 50000],
    [' 500.00 ', 50000],
    ['.5', 50],
    ['$1,234.50', 123450],
    ['1,234', 123400],
    ['12,34', 1234],
    ['12,5', 1250],
    ['1.234,50', 123450],
    ['1\u202f234,50', 123450],
    ['$ 19.99\n', 1999],
    ['+$20', 2000],
    ['20$', 2000],
    ['US$20', 2000],
    ['20 USD', 2000],
    ['20 dollars', 2000],
    ['＄５００', 50000],
    ['\u200e0.29', 29],
    ['1,000,000', MAX_CENTS],
  ])('reads %j as %i cents', (typed, cents) => {
    expect(parseAmount(typed)).toEqual({ ok: true, cents });
  });

  it.each([
    ['12.345', 'decimals'],
    ['1e3', 'notANumber'],
    ['abc', 'notANumber'],
    ['5²', 'notANumber'],
    ['.', 'notANumber'],
    ['-5', 'negative'],
    ['−$5.00', 'negative'],
    ['$-5', 'negative'],
    ['(5.00)', 'negative'],
    ['0', 'zero'],
    ['', 'empty'],
    ['$', 'empty'],
    ['1,23,456', 'separators'],
    ['0,123', 'separators'],
    ['12 50', 'separators'],
    ['1.2.3', 'separators'],
    ['1000000.01', 'tooLarge'],
    ['9'.repeat(5000), 'tooLarge'],
  ])('refuses case %# and names the cause', (typed, cause) => {
    expect(parseAmount(typed)).toEqual({ ok: false, message: AMOUNT_MESSAGES[cause] });
  });

  it('takes zero only where asked to', () => {
    expect(parseAmount('0', { allowZero: true })).toEqual({ ok: true, cents: 0 });
  });

  it('reads back every amount that the app prints', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_CENTS }), (cents) => {
        for (const format of [formatMoney, formatMoneyShort, formatDecimal, formatForInput]) {
          expect(parseAmount(format(cents))).toEqual({ ok: true, cents });
        }
      }),
    );
  });

  it('answers any text with whole cents in range, or with one of its messages', () => {
    const nearMoney = fc.string({ unit: fc.constantFrom(...'0123456789.,$ -+e\u00a0５') });
    fc.assert(
      fc.property(fc.oneof(nearMoney, fc.string({ unit: 'binary' })), (typed) => {
        const parsed = parseAmount(typed);
        if (parsed.ok)
          expect(Number.isInteger(parsed.cents) && parsed.cents > 0 && parsed.cents <= MAX_CENTS).toBe(true);
        else expect(Object.values(AMOUNT_MESSAGES)).toContain(parsed.message);
      }),
      { numRuns: 5000 },
    );
  });
});
