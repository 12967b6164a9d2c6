import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMerchant } from '@/core/features/bank/merchant';
import { purposeOf } from '@/core/features/bank/purpose';
import { wordingReader } from './wording';

// Each % is a digit.
const FORMS = [
  'PURCHASE AUTHORIZED ON %%/%% SQ *BOBA BARN AUSTIN TX S%%%%%%%%% CARD 1180',
  'CHECKCARD %%%% PIER %% SAN FRANCISCO CA',
  'CHECKCARD %%%% PIER %%%% SAN FRANCISCO CA',
  '%%% MARKET',
  'WAY%SAVE %%',
  'AMAZON MKTPL*%K%LM%% AMZN.COM/BILL WA',
  'ONLINE TRANSFER TO CHK ...%%%%',
  'CHECK %%%%',
];

test('a descriptor reads the same after others like it as it does alone', () => {
  const digits = fc.array(fc.constantFrom(1, 2), { minLength: 13, maxLength: 13 });
  const line = fc.record({
    descriptor: fc.tuple(fc.constantFrom(...FORMS), digits).map(([form, own]) => {
      let at = 0;
      return form.replace(/%/g, () => String(own[at++]));
    }),
    amountCents: fc.constantFrom(-100, 100),
    isOwnTransfer: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(line, { maxLength: 40, size: 'max' }), (lines) => {
      const wordingOf = wordingReader();
      for (const each of lines) {
        const wording = wordingOf(each.descriptor);
        expect(wording).toMatchObject(readMerchant(each.descriptor));
        expect(wording.purposeOf(each, ['1212'])).toBe(purposeOf(each, ['1212']));
      }
    }),
  );
});
