import { describe, expect, test } from 'vitest';
import { paidBudget } from '@/core/features/bank/testing/paidBudget';
import { readStatement } from './readStatement';
import { importFile } from './testing/importFile';
import { bytesOf } from './testing/layouts';

const CHECKING = ['01/08/2027,BOBA BARN #2,-6.45', '01/08/2027,ONLINE TRANSFER 0001,-40.00'];
const SAVINGS = ['01/08/2027,BOBA BARN #2,-6.45', '01/08/2027,ONLINE TRANSFER 0001,40.00'];
const HEADINGS = 'Date,Description,Amount';

const ofx = (type, number, rows) =>
  `<STMTRS><CURDEF>USD<BANKACCTFROM><ACCTID>${number}<ACCTTYPE>${type}</BANKACCTFROM>` +
  rows
    .map((row) => row.split(','))
    .map(
      ([, name, amount]) =>
        `<STMTTRN><DTPOSTED>20270108<TRNAMT>${amount}<NAME>${name}<BANKACCTTO><ACCTID>9999</BANKACCTTO></STMTTRN>`,
    )
    .join('') +
  '</STMTRS>';

const FILES = {
  'an account column': [
    `Account Name,Account Number,${HEADINGS}`,
    ...[0, 1].flatMap((at) => [
      `Teen Checking,x4821,${CHECKING[at]}`,
      `Way2Save Savings,x7730,${SAVINGS[at]}`,
    ]),
  ],
  'an account named on its first row only': [
    `Account,${HEADINGS}`,
    `Checking 4821,${CHECKING[0]}`,
    `,${CHECKING[1]}`,
    `Savings 7730,${SAVINGS[0]}`,
    `,${SAVINGS[1]}`,
  ],
  'a titled table for each': [
    ...['Account Name : Checking', 'Account Number,554821', HEADINGS, ...CHECKING],
    ...['Account Name : Savings', 'Account Number,557730', HEADINGS, ...SAVINGS],
  ],
  'plain titles': [HEADINGS, 'Checking ...4821', ...CHECKING, 'Savings ...7730', ...SAVINGS],
  'two OFX statements': ['<OFX>', ofx('CHECKING', 554821, CHECKING), ofx('SAVINGS', 557730, SAVINGS)],
};

const read = (rows) => readStatement(bytesOf(rows.join('\n')));
const amounts = ({ lines }) => lines.map(({ amountCents }) => amountCents);

describe.each(Object.entries(FILES))('a file with %s', (_, rows) => {
  test('is read as two accounts', () => {
    const { lines, parts } = read(rows);
    expect(lines).toHaveLength(4);
    expect(parts.map((part) => [part.account.type, part.account.mask, amounts(part)])).toEqual([
      ['checking', '4821', [-645, -4000]],
      ['savings', '7730', [-645, 4000]],
    ]);
  });

  test.each([[[0, 1]], [[1, 0]]])('has two purchases and one transfer, imported as %j', (order) => {
    const bank = paidBudget();
    for (const part of order) importFile(bank, rows.join('\n'), part);
    const purchases = bank.all('transactions').map(({ bucket, amountCents }) => `${bucket} ${amountCents}`);
    expect([purchases.sort(), bank.questions()]).toEqual([['save 645', 'spend 645'], []]);
    expect(order.map((part) => importFile(bank, rows.join('\n'), part))).toEqual([
      { repeat: 2 },
      { repeat: 2 },
    ]);
  });
});

test('accounts with no number go by their names', () => {
  const bank = paidBudget();
  const rows = [`Account,${HEADINGS}`, `Everyday,${CHECKING[0]}`, 'Bills,01/08/2027,TUNEBOX.COM,-9.99'];
  for (const part of [0, 1]) importFile(bank, rows.join('\n'), part);
  const made = bank.all('bankAccounts').filter(({ status }) => status === 'file');
  expect(made.map(({ bankName }) => bankName).sort()).toEqual(['Bills', 'Everyday']);
});

test('an account with only money in takes its signs from the others, and a card has its own', () => {
  const { parts } = read([
    `Account,${HEADINGS}`,
    `Checking,${CHECKING[0]}`,
    'Savings,01/08/2027,ROUND UP,0.55',
    'Visa,01/08/2027,PAGES #12,20.00',
    'Visa,01/08/2027,PAYMENT - THANK YOU,-60.00',
  ]);
  expect(parts.map(amounts)).toEqual([[-645], [55], [-2000, 6000]]);
});

test('a row that is pending is skipped in its own account', () => {
  const { parts } = read([
    `Account,${HEADINGS}`,
    ...[`Checking,${CHECKING[0]}`, `Savings,${SAVINGS[1]}`, 'Pending', `Savings,${SAVINGS[0]}`],
  ]);
  expect(parts.map(({ lines, skipped }) => [lines.length, skipped.length])).toEqual([
    [1, 0],
    [1, 1],
  ]);
});

test.each([
  ['two cards', [`Card No.,${HEADINGS}`, `1180,${CHECKING[0]}`, `2291,${CHECKING[1]}`]],
  [
    'two holders',
    [`Card Member,Account #,${HEADINGS}`, `SAM,-11005,${CHECKING[0]}`, `JO,-11013,${CHECKING[1]}`],
  ],
  ['two kinds of line', [HEADINGS, 'Debit card purchases', CHECKING[0], 'Transfers to savings', CHECKING[1]]],
  ['two months', [HEADINGS, 'Checking December 2026', CHECKING[0], 'Checking January 2027', CHECKING[1]]],
  ['a second page', ['Checking activity', HEADINGS, CHECKING[0], 'Checking (continued)', CHECKING[1]]],
])('%s of one account are not two accounts', (_, rows) => {
  expect(read(rows)).toMatchObject({ lines: { length: 2 }, parts: [] });
});
