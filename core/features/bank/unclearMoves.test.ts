import { describe, expect, test } from 'vitest';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { importFile } from '@/core/features/statements/testing/importFile';
import { leftoverIn } from './leftoverMove';
import { purposeOf } from './purpose';
import { linkedBudget } from './testing/linkedBudget';
import { paidBudget } from './testing/paidBudget';

const UNKNOWN = 'NESTLY DES:FUNDING ID:8812';

const asked = (bank) => bank.questions().map(({ kind }) => kind);
const answer = (bank, treatAs, fields = {}) =>
  bank.run('bank.answerTransfer', {
    rowIds: bank.questions()[0].rows.map(({ id }) => id),
    treatAs,
    ...fields,
  });

// prettier-ignore
test.each(Object.entries({
  savings: ['KEEP THE CHANGE TO ACCT 7730', 'SAVE AS YOU GO DEBIT TO XXXX7730', 'To Emergency Vault', 'Round Up', 'APPLE GS SAVINGS TRANSFER', 'BARCLAYS BANK DE COLLECTION', 'AUTOSAVE 0412', 'RECURRING TRANSFER TO LEE M WAY2SAVE'],
  card: ['SYNCHRONY BANK CC PYMT', 'Withdrawal ACH RIVERBEND CARD/TYPE: ONLINE PMT'],
  broker: ['VGI-500 IX ADM', 'INTERACTIVE BROK ACH TRANSF', 'MSPBNA ACH TRNSFR', 'Greenlight Investing', 'COINBASE.COM 8889087930'],
  transfer: ['Withdrawal To Share 01', 'EXT TRNSFR 0412', 'DISCOVER BANK ETRANSFER', 'RIVERBEND FCU', 'SOFI BANK WEB ID: 1', 'GREENLIGHT APP', 'ACCT_XFER 12', 'STEP MOBILE INC'],
  unclear: [UNKNOWN, 'ZELLE TO MAYA LEE', 'DEBIT CARD PURCHASE ACORNS', 'RIVERBEND FCU PAYMENT', 'CENTRAL FOOD BANK', "ROTH'S", 'MARCUS THEATRES', 'ROUNDUP SALOON'],
  ordinary: ['CHASE BANK ATM 0412', 'CHECK 1021', 'SHOE BARN #12', 'SHOE BARN AUSTIN TX 12/02', 'TUNEBOX.COM', 'POS SHOE BARN', 'RIVERBEND FCU LOAN'],
}))('wording for %s', (purpose, descriptors) => {
  const read = (descriptor) => purposeOf({ descriptor, amountCents: -100, isOwnTransfer: false }, []);
  expect(descriptors.filter((each) => read(each) !== purpose)).toEqual([]);
});

test.each([
  ['Type', 'XFER', ['save'], []],
  ['Category', 'Transfers', ['save'], []],
  ['Category', 'Savings', ['save'], []],
  ['Category', 'Credit Card Payment', [], ['transfer']],
  ['Category', 'Shopping', [], []],
  ['Type', 'POS', [], []],
  ['Type', 'Withdrawal', [], ['transfer']],
])('a file whose %s says %s is believed', (heading, label, moved, questions) => {
  const bank = paidBudget();
  importFile(bank, `Date,Description,${heading},Amount\n01/08/2027,NESTLY,${label},-100.00`);
  expect([bank.moved(), asked(bank)]).toEqual([moved, questions]);
});

describe('a debit in unknown words', () => {
  test('with a move’s amount is asked about, and yes makes the payee a place to save', () => {
    const bank = paidBudget();
    bank.charge(10000, UNKNOWN);
    expect([bank.safe().cents, asked(bank)]).toEqual([15000, ['transfer']]);
    answer(bank, 'save');
    expect([bank.safe().cents, bank.balances().save, bank.moved()]).toEqual([25000, 10000, ['save']]);
    bank.charge(7500, UNKNOWN);
    bank.charge(2000, UNKNOWN);
    expect([bank.safe().cents, bank.balances().save, bank.moved(), asked(bank)]).toEqual([
      23000,
      12000,
      ['goals', 'save'],
      [],
    ]);
  });

  test('that was spending is not asked about again', () => {
    const bank = paidBudget();
    bank.charge(10000, UNKNOWN);
    answer(bank, 'spending');
    bank.charge(7500, UNKNOWN);
    expect([bank.safe().cents, bank.moved(), asked(bank)]).toEqual([7500, [], []]);
  });

  test('is asked about when its move was checked by hand', () => {
    const bank = paidBudget();
    bank.run('move.check', { incomeId: bank.incomeId, bucket: 'save', moved: true });
    bank.charge(10000, UNKNOWN);
    expect(asked(bank)).toEqual(['transfer']);
  });

  test('is asked about when its paycheck is split later', () => {
    const bank = linkedBudget();
    bank.receive([bank.credit(50000), bank.debit(17500, { descriptor: UNKNOWN })]);
    bank.wait(200);
    bank.run('bank.placeDeposit', {
      id: bank.waiting()[0].id,
      kind: 'paycheck',
      split: PRESET_SPLITS.balanced,
    });
    expect(asked(bank)).toEqual(['transfer']);
  });

  test('is asked about once the user has said that it is not their entry', () => {
    const bank = paidBudget();
    const id = bank.spend(10000, { merchant: 'Shoes' });
    bank.charge(10000, UNKNOWN);
    expect(asked(bank)).toEqual(['double']);
    bank.run('bank.answerDouble', { id, sameAs: null });
    expect(asked(bank)).toEqual(['transfer']);
  });

  test.each([
    [21000, []],
    [31000, ['save']],
  ])('of %i is asked about after a leftover of $210', (cents, moved) => {
    const bank = paidBudget();
    bank.spend(4000);
    bank.wait(14);
    bank.earn(50000, { leftoverChoice: 'save' });
    bank.charge(cents, UNKNOWN);
    answer(bank, 'counted', { leftoverCents: leftoverIn(bank.ledger, bank.questions()[0].rows[0]) });
    expect([bank.safe().cents, bank.moved(), asked(bank)]).toEqual([25000, moved, []]);
  });

  test.each([
    ['another amount', (bank) => bank.charge(9900, UNKNOWN)],
    ['a shop’s marks', (bank) => bank.charge(10000, 'NESTLY #12 AUSTIN TX')],
    ['a known shop', (bank) => bank.charge(10000, 'Target')],
    ['no payday near', (bank) => (bank.wait(11), bank.charge(10000, UNKNOWN))],
    ['a typed entry', (bank) => (bank.spend(10000, { merchant: 'Nestly' }), bank.charge(10000, UNKNOWN))],
    [
      'a transfer that makes the move',
      (bank) => (bank.charge(10000, UNKNOWN), bank.charge(10000, 'TRANSFER TO SAVINGS')),
    ],
  ])('with %s is not asked about', (_, happen) => {
    const bank = paidBudget();
    happen(bank);
    expect(asked(bank)).toEqual([]);
  });
});
