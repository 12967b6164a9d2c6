import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { foldText } from '@/core/basics/text/cleanText';
import { addDays, type Day } from '@/core/basics/time/day';
import { jobStandingOf } from '@/core/features/jobs/standings';
import { incomesInOrder } from './incomes';
import type { Income } from './records';

const DAYS_APART = [0, -1, 1, -2, 2, -3, 3];
const DAYS_ASKED = 21;
/** A slip of the thumb adds a digit, which a raise or overtime does not come near. */
const TIMES_USUAL = 5;

type Logged = Pick<Income, 'id' | 'date' | 'amountCents' | 'kind' | 'source' | 'jobId'>;

/**
 * Another income that this one most likely repeats: the same amount from the same job for one payday,
 * or from the same source on one day.
 */
export function loggedAlready(ledger: Ledger, income: Logged): Income | undefined {
  const job = income.kind === 'paycheck' ? jobStandingOf(ledger, income.jobId)?.job : undefined;
  const hasPaydays = job !== undefined && job.payFrequency !== 'varies';
  // Typed from memory, a paycheck loses its cents.
  const slackCents = hasPaydays ? 99 : 0;
  const isSameSource = (other: Income): boolean => {
    const [own, others] = [foldText(income.source), foldText(other.source)];
    if (!job) return own === others;
    return jobStandingOf(ledger, other.jobId)?.job === job && (own === others || !own || !others);
  };
  return (hasPaydays ? DAYS_APART : [0])
    .flatMap((days) => ledger.where('incomes', 'date', addDays(income.date, days)))
    .filter(({ id, status, kind }) => id !== income.id && status === 'split' && kind === income.kind)
    .find((other) => Math.abs(other.amountCents - income.amountCents) <= slackCents && isSameSource(other));
}

/** A recent income that was typed twice, as on two devices that were offline, and that nobody has been asked about. */
export const loggedTwice = derive((ledger, today: Day): { first: Income; again: Income } | undefined => {
  const all = incomesInOrder(ledger);
  const since = addDays(today, -DAYS_ASKED);
  const isOpen = ({ id, isRepeat, splitAt, bankTxnId }: Income): boolean =>
    !isRepeat && splitAt !== null && bankTxnId === null && !ledger.get('repayments', id);
  for (let index = all.length - 1; index >= 0 && all[index]!.date >= since; index -= 1) {
    const again = all[index]!;
    const first = isOpen(again) && loggedAlready(ledger, again);
    if (first && isOpen(first)) return { first, again };
  }
  return undefined;
});

export const isFarAboveUsual = (amountCents: Cents, usualCents: Cents | null): usualCents is Cents =>
  usualCents !== null && amountCents >= TIMES_USUAL * usualCents && amountCents - usualCents >= 4_000;
