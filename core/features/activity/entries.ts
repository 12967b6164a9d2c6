import { type Bucket, BUCKET_NAMES } from '@/core/features/buckets/buckets';
import type { Transfer } from '@/core/features/buckets/records';
import { sharesOf } from '@/core/features/income/allocate';
import { type Income, INCOME_KIND_NAMES, incomeTitle } from '@/core/features/income/records';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Dated } from '@/core/basics/ledger/order';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Sweep } from '@/core/features/period/periods';
import {
  type Category,
  CATEGORY_NAMES,
  expenseTitle,
  type Transaction,
} from '@/core/features/spending/records';

/** One line of history, as seen from one bucket or from all of them. */
export interface Entry extends Dated {
  kind: 'expense' | 'income' | 'transfer' | 'start' | 'sweep';
  title: string;
  caption: string;
  cents: Cents;
  /** `across` is money that changed buckets, seen from all of them: the total stayed the same. */
  direction: 'in' | 'out' | 'across';
  bucket: Bucket | null;
  category?: Category;
}

export const signedCents = ({ cents, direction }: Entry): Cents => (direction === 'out' ? -cents : cents);

export function expenseEntry(transaction: Transaction, seenFrom: Bucket | null): Entry | null {
  const { id, date, createdAt, amountCents, bucket, category, bankTxnId } = transaction;
  if (seenFrom && seenFrom !== bucket) return null;
  const caption = `${CATEGORY_NAMES[category]} · ${BUCKET_NAMES[bucket]}${bankTxnId ? ' · Bank' : ''}`;
  return {
    kind: 'expense',
    id,
    date,
    createdAt,
    title: expenseTitle(transaction),
    caption,
    cents: amountCents,
    direction: 'out',
    bucket,
    category,
  };
}

export function incomeEntry(income: Income, seenFrom: Bucket | null): Entry | null {
  const { id, date, createdAt, returnedTo, kind, source } = income;
  const cents = seenFrom ? sharesOf(income)[seenFrom] : income.amountCents;
  if (income.status !== 'split' || cents === 0) return null;
  const where = returnedTo
    ? `Back to ${BUCKET_NAMES[returnedTo]}`
    : seenFrom
      ? `${income[`${seenFrom}Pct`]}% share`
      : 'Split up';
  const caption = source ? `${INCOME_KIND_NAMES[kind]} · ${where}` : where;
  return {
    kind: 'income',
    id,
    date,
    createdAt,
    title: incomeTitle(income),
    caption,
    cents,
    direction: 'in',
    bucket: returnedTo,
  };
}

function movedEntry(
  move: Transfer,
  kind: Entry['kind'],
  title: string,
  seenFrom: Bucket | null,
): Entry | null {
  const { id, date, createdAt, fromBucket, toBucket, amountCents } = move;
  if (seenFrom && seenFrom !== fromBucket && seenFrom !== toBucket) return null;
  const caption = fromBucket
    ? `${BUCKET_NAMES[fromBucket]} to ${BUCKET_NAMES[toBucket]}`
    : BUCKET_NAMES[toBucket];
  const direction = !fromBucket || seenFrom === toBucket ? 'in' : seenFrom ? 'out' : 'across';
  return { kind, id, date, createdAt, title, caption, cents: amountCents, direction, bucket: toBucket };
}

export function transferEntry(ledger: Ledger, transfer: Transfer, seenFrom: Bucket | null): Entry | null {
  if (transfer.fromBucket) return movedEntry(transfer, 'transfer', 'Moved money', seenFrom);
  const isCorrection = (ledger.get('balanceChecks', transfer.id)?.standing ?? 'start') !== 'start';
  return movedEntry(transfer, 'start', isCorrection ? 'Balance correction' : 'Starting balance', seenFrom);
}

export function sweepEntry(sweep: Sweep, seenFrom: Bucket | null): Entry | null {
  const title = sweep.fromBucket === 'spend' ? 'Left from before' : 'Covered overspending';
  // It happens as payday begins, so it lists below everything else on that day.
  return movedEntry({ ...sweep, id: `sweep ${sweep.date}`, createdAt: '' }, 'sweep', title, seenFrom);
}
