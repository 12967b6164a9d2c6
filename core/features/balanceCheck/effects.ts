import type { Change, RowSource, TableName, Tables } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Instant } from '@/core/basics/time/day';
import type { Bucket } from '@/core/features/buckets/buckets';
import { sharesOf } from '@/core/features/income/allocate';
import type { DatedEntry } from './checks';

/** What an entry did to the account that it went through, and to Spend. */
export interface Effect extends DatedEntry {
  account: Bucket;
  cents: Cents;
  spendCents: Cents;
  /** Set for income, of which a starting balance that was stated later took in only Spend's share. */
  splitAt?: Instant;
}

export const on = (account: Bucket, cents: Cents, { date, createdAt }: DatedEntry): Effect => ({
  date,
  createdAt,
  account,
  cents,
  spendCents: account === 'spend' ? cents : 0,
});

const EFFECTS: { [Table in TableName]?: (row: Tables[Table]) => Effect[] } = {
  transactions: (expense) => [on(expense.bucket, -expense.amountCents, expense)],

  transfers: (transfer) => [
    ...(transfer.fromBucket ? [on(transfer.fromBucket, -transfer.amountCents, transfer)] : []),
    on(transfer.toBucket, transfer.amountCents, transfer),
  ],

  // Pay arrives whole, so the shares that are still to be moved come out of the stated amount.
  incomes: (income) =>
    income.status === 'split'
      ? [
          {
            ...on(income.returnedTo ?? 'spend', income.amountCents, income),
            isInBalance: income.isInBalance,
            splitAt: income.splitAt ?? income.createdAt,
            spendCents: sharesOf(income).spend,
          },
        ]
      : [],
};

export const isEntry = ({ table }: Change): boolean => table in EFFECTS;

function effectOf(change: Change | undefined, sign: 1 | -1): Effect[] {
  if (!change || change.deleted) return [];
  return EFFECTS[change.table]!(change.row as never).map((effect) => ({
    ...effect,
    cents: sign * effect.cents,
    spendCents: sign * effect.spendCents,
  }));
}

/** Takes back what an entry did before, and adds what it does now. */
export const effectsOf = (before: RowSource, entry: Change): Effect[] => [
  ...effectOf(before.peek(entry.table, entry.row.id), -1),
  ...effectOf(entry, 1),
];
