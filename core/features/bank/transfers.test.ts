import { describe, expect, test } from 'vitest';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { owedOnCards } from './cards';
import { uncountedRows } from './figures';
import { leftoverIn } from './leftoverMove';
import { linkedBudget, SAVINGS as SAVINGS_ACCOUNT } from './testing/linkedBudget';
import { paidBudget } from './testing/paidBudget';

const SAVINGS = 'ONLINE TRANSFER TO ALLY SAVINGS';
const BROKER = 'FID BKG SVC LLC MONEYLINE';
const CARD = 'Payment to Chase card ending in 3175';

const answer = (bank, treatAs) =>
  bank.run('bank.answerTransfer', { rowIds: bank.questions()[0].rows.map(({ id }) => id), treatAs });

describe('payday moves', () => {
  test('to another bank’s savings and to a broker are checked off, and are not spending', () => {
    const bank = paidBudget();
    bank.charge(10000, SAVINGS);
    bank.charge(7500, BROKER);
    expect([bank.safe().cents, bank.moved(), bank.questions()]).toEqual([25000, ['invest', 'save'], []]);
  });

  test.each([
    [17500, 'ONLINE TRANSFER TO SAV ...7730', ['goals', 'save']],
    [7500, SAVINGS, ['goals']],
    [10000, 'ONLINE TRANSFER TO CHK ...1111', ['save']],
    [10000, 'ZELLE TO JORDAN LEE', []],
  ])('%i as "%s" checks %j', (cents, descriptor, buckets) => {
    const bank = paidBudget();
    bank.charge(cents, descriptor);
    expect(bank.moved()).toEqual(buckets);
  });

  test('one that was checked by hand explains one transfer, and not a second', () => {
    const bank = paidBudget();
    bank.run('move.check', { incomeId: bank.incomeId, bucket: 'save', moved: true });
    bank.charge(10000, SAVINGS);
    expect(bank.questions()).toEqual([]);
    bank.charge(10000, SAVINGS);
    expect(bank.questions()).toMatchObject([{ kind: 'transfer' }]);
  });

  test('made before the paycheck is split are checked off when it is', () => {
    const bank = linkedBudget();
    bank.receive([bank.credit(50000), bank.debit(10000, { descriptor: SAVINGS })]);
    bank.run('bank.placeDeposit', {
      id: bank.waiting()[0].id,
      kind: 'paycheck',
      split: PRESET_SPLITS.balanced,
    });
    expect(bank.all('allocations').filter(({ moved }) => moved)).toMatchObject([{ bucket: 'save' }]);
    expect([bank.safe().cents, bank.questions()]).toEqual([25000, []]);
  });

  test('of two jobs paid on one day are one transfer, and are unchecked together', () => {
    const bank = paidBudget();
    bank.earn(20830);
    const transfer = bank.debit(7500 + 3124, { descriptor: BROKER, pending: true });
    bank.receive([transfer]);
    expect([bank.moved(), bank.questions()]).toEqual([['invest', 'invest'], []]);
    bank.receive([], { removedTxnIds: [transfer.bankTxnId] });
    expect(bank.moved()).toEqual([]);
  });

  test.each([
    [10000 + 21000, ['save']],
    [21000, []],
  ])('of %i with a leftover of $210 leave Spend alone, and teach the payee nothing', (cents, moved) => {
    const bank = paidBudget();
    bank.spend(4000);
    bank.wait(14);
    bank.earn(50000, { leftoverChoice: 'save' });
    bank.charge(cents, SAVINGS);
    const [row] = bank.questions()[0].rows;
    const leftoverCents = leftoverIn(bank.ledger, row);
    expect(leftoverCents).toBe(21000);
    bank.run('bank.answerTransfer', { rowIds: [row.id], treatAs: 'counted', leftoverCents });
    expect([bank.safe().cents, bank.moved(), bank.questions()]).toEqual([25000, moved, []]);
    bank.charge(2000, SAVINGS);
    expect(leftoverIn(bank.ledger, bank.questions()[0].rows[0])).toBeUndefined();
  });

  test('that the bank takes back are unchecked', () => {
    const bank = paidBudget();
    const transfer = bank.debit(10000, { descriptor: SAVINGS, pending: true });
    bank.receive([transfer]);
    bank.receive([], { removedTxnIds: [transfer.bankTxnId] });
    expect(bank.moved()).toEqual([]);
  });

  test('can be counted as spending after all', () => {
    const bank = paidBudget();
    bank.charge(10000, 'ONLINE TRANSFER TO CHK ...1111');
    const rowIds = uncountedRows(bank.ledger, bank.today).map(({ id }) => id);
    bank.run('bank.answerTransfer', { rowIds, treatAs: 'spending' });
    expect([bank.safe().cents, bank.moved()]).toEqual([15000, []]);
  });
});

test.each([
  ['save', { spend: 19000, save: 16000 }],
  ['counted', { spend: 25000, save: 10000 }],
  ['spending', { spend: 19000, save: 10000 }],
])('another transfer to savings asks once, and "%s" holds for the next', (treatAs, balances) => {
  const bank = paidBudget();
  bank.charge(2000, SAVINGS);
  expect(bank.safe().cents).toBe(25000);
  answer(bank, treatAs);
  bank.charge(4000, SAVINGS);
  expect([bank.balances(), bank.questions()]).toMatchObject([balances, []]);
});

test('a transfer that the user also made between buckets is not asked about', () => {
  const bank = paidBudget();
  bank.run('transfer.add', { id: bank.newId(), fromBucket: 'spend', toBucket: 'save', amountCents: 2000 });
  bank.charge(2000, SAVINGS);
  expect([bank.safe().cents, bank.questions()]).toEqual([23000, []]);
});

test('a transfer to a broker that was logged from Invest is not asked about', () => {
  const bank = paidBudget();
  bank.spend(2000, { merchant: 'Roth IRA', bucket: 'invest' });
  bank.charge(2000, BROKER);
  expect([bank.spent(), bank.questions()]).toEqual([[2000], []]);
});

test('a purchase through a wallet is spending, though savings received that amount', () => {
  const bank = paidBudget();
  bank.receive([bank.credit(5000, { isOwnTransfer: true })], { accountId: SAVINGS_ACCOUNT });
  bank.charge(5000, 'PAYPAL *DEPOP');
  expect(bank.spent()).toEqual([5000]);
});

test('a wallet’s cash-out is neither spending nor income', () => {
  const bank = paidBudget();
  bank.receive([bank.credit(4000, { descriptor: 'VENMO CASHOUT' })]);
  bank.importFile([bank.debit(4000, { descriptor: 'Standard Transfer', isOwnTransfer: true })], {
    type: 'wallet',
  });
  expect([bank.spent(), bank.questions()]).toEqual([[], []]);
});

test('a transfer in unknown words can be called one, which holds for the next', () => {
  const bank = paidBudget();
  bank.charge(10000, 'NESTLY');
  bank.run('bank.answerTransfer', { rowIds: [bank.all('bankRows')[0].id], treatAs: 'counted' });
  bank.charge(7500, 'NESTLY');
  expect([bank.safe().cents, bank.moved(), bank.questions()]).toEqual([25000, ['goals', 'save'], []]);
});

test('transfers from before a balance check explain its gap, until their file is undone', () => {
  const bank = paidBudget();
  bank.wait(5);
  bank.run('balance.check', { id: bank.newId(), statedCents: 37000 });
  expect(bank.safe().cents).toBe(12000);
  const { undo } = bank.importFile(
    [10000, 3000].map((cents) => bank.debit(cents, { descriptor: SAVINGS, daysAgo: 3 })),
  );
  answer(bank, 'save');
  expect([bank.safe().cents, bank.balances().save, bank.spent()]).toEqual([22000, 13000, []]);
  undo();
  expect([bank.safe().cents, bank.spent()]).toEqual([12000, [13000]]);
});

describe('paying a card', () => {
  test('whose purchase was typed is not spending', () => {
    const bank = paidBudget();
    bank.spend(6000, { merchant: 'Shoes' });
    bank.wait(2);
    bank.charge(6000, CARD);
    expect(bank.safe().cents).toBe(19000);
    answer(bank, 'counted');
    bank.charge(900, CARD);
    expect([bank.safe().cents, bank.questions()]).toEqual([19000, []]);
  });

  test('with nothing logged counts, and asks', () => {
    const bank = paidBudget();
    bank.charge(6000, CARD);
    expect([bank.safe().cents, bank.questions().length]).toEqual([19000, 1]);
    answer(bank, 'spending');
    expect([bank.safe().cents, bank.questions()]).toEqual([19000, []]);
  });

  test.each([['card'], ['checking']])('counts its statement’s purchases once, with %s first', (first) => {
    const bank = paidBudget();
    const lines = [
      bank.debit(6000, { descriptor: 'SHOE BARN' }),
      bank.debit(1100, { descriptor: 'BOBA BARN' }),
      bank.credit(6000, { descriptor: 'Payment Thank You-Mobile' }),
    ];
    let file;
    const steps = [() => (file = bank.importFile(lines, { type: 'card' })), () => bank.charge(6000, CARD)];
    (first === 'card' ? steps : steps.reverse()).forEach((step) => step());
    expect([bank.safe().cents, owedOnCards(bank.ledger), bank.questions()]).toEqual([17900, 1100, []]);
    file.undo();
    expect([bank.safe().cents, owedOnCards(bank.ledger)]).toEqual([19000, 0]);
  });
});
