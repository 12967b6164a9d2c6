import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Change } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import { addDays, type Day, FIRST_DAY, LAST_DAY } from '@/core/basics/time/day';
import { checkHolding } from '@/core/features/balanceCheck/checks';
import { netChange } from '@/core/features/buckets/balances';
import { periodIndex } from '@/core/features/buckets/dailyTotals';
import type { HeldForBill } from '@/core/features/income/records';
import { followPay, type Pay } from '@/core/features/jobs/followPay';
import { activeJobs, isPayIrregular, jobStandingOf } from '@/core/features/jobs/standings';
import { settingOf } from '@/core/features/profile/profile';
import { heldOnEveOf } from './billMoney';
import { heldFrom, lessMoved } from './carry';
import type { CarryAnswer } from './carryChoices';
import { paydayOn, paydays } from './paydays';
import { periods } from './periods';
import { spentFreelyOn } from './spentFreely';
import { movedSince, stillNeeded } from './staysInSpend';

export interface NewPaycheck {
  date: Day;
  jobId?: Id | null;
  keepsSchedule?: boolean;
  isInBalance?: boolean;
  amountCents?: Cents;
}

export interface AssumedAnswer extends CarryAnswer {
  /** It suits this paycheck alone, so it does not become the user's usual choice. */
  justThisOnce?: boolean;
}

export const KEEP: AssumedAnswer = { leftoverChoice: 'spend', overspendChoice: 'spend', justThisOnce: true };

/** A bonus, a second check for one payday, or pay from further back: none of them ends the stretch to the next payday. */
function isBetweenPaydays(ledger: Ledger, paycheck: NewPaycheck): boolean {
  const { date, jobId, keepsSchedule = false } = paycheck;
  if (date < (paydays(ledger).starts.at(-1) ?? '')) return true;
  if (checkHolding(ledger, { ...paycheck, createdAt: LAST_DAY })) return true;
  const standing = jobStandingOf(ledger, jobId);
  return (
    !!standing &&
    followPay(standing.job, (standing.paychecks as readonly Pay[]).concat({ date, keepsSchedule }))
      ?.paidFor === null
  );
}

/** The answer that a paycheck takes without being asked, if any. */
export function assumedAnswer(ledger: Ledger, paycheck: NewPaycheck): AssumedAnswer | undefined {
  if (paydayOn(ledger, paycheck.date)) return undefined;
  if (isBetweenPaydays(ledger, paycheck)) return KEEP;
  const hasOtherJobs = activeJobs(ledger).some(
    ({ job }) => job.id !== jobStandingOf(ledger, paycheck.jobId)?.job.id,
  );
  if (!hasOtherJobs && !isPayIrregular(ledger)) return undefined;
  const setting = settingOf(ledger);
  return {
    leftoverChoice: setting?.leftoverDefault ?? 'spend',
    overspendChoice: setting?.overspendDefault ?? 'spend',
  };
}

/** The very first paycheck says what usual pay is, if the user has not. */
function usualPayFrom(ledger: Ledger, { jobId, amountCents }: NewPaycheck): Change[] {
  const job = jobStandingOf(ledger, jobId)?.job;
  if (!job || job.usualCents !== null || !amountCents) return [];
  return [{ table: 'jobs', row: { ...job, usualCents: amountCents }, deleted: false }];
}

/** The bill money that a paycheck carries over. An earlier or same-day one takes the next payday's, in case that is deleted. */
export function heldFor(ledger: Ledger, paycheck: NewPaycheck): HeldForBill[] | null {
  const { starts, records } = paydays(ledger);
  const next = records[periodIndex(starts, addDays(paycheck.date, -1))];
  if (next) return next.held;
  const usualPay = records.length > 0 ? [] : usualPayFrom(ledger, paycheck);
  return ledger.supposing(usualPay, () => heldOnEveOf(ledger, paycheck.date));
}

export interface CarryPreview {
  /** Left over when positive, overspent when negative. Bill money is no part of it. */
  cents: Cents;
  /** Stays in Spend for bills, whatever the answer. */
  heldCents: Cents;
  /** What another paycheck on that day already chose, or else the usual choice. */
  answer: AssumedAnswer;
  /** Spent on the day itself, which belongs to the new period. */
  spentThatDayCents: Cents;
}

function foundInSpend(ledger: Ledger, paycheck: NewPaycheck): Pick<CarryPreview, 'cents' | 'heldCents'> {
  const { date } = paycheck;
  const begun = periods(ledger)[periodIndex(paydays(ledger).starts, date)]!;
  if (begun.start === date) return { cents: begun.carriedCents, heldCents: begun.heldCents };
  const spendCents = netChange(ledger, FIRST_DAY, addDays(date, -1)).spend;
  const heldCents = heldFrom(spendCents, stillNeeded(ledger, heldFor(ledger, paycheck) ?? [], date));
  return { heldCents, cents: lessMoved(spendCents - heldCents, movedSince(ledger, date)) };
}

/** What a paycheck dated `date` would find in Spend. */
export function carryPreview(
  ledger: Ledger,
  date: Day,
  paycheck: Omit<NewPaycheck, 'date'> = {},
): CarryPreview {
  const sameDay = paydayOn(ledger, date);
  const setting = settingOf(ledger);
  // Left unanswered, an overspend is not in the figure, and would come out of what is held for bills.
  const safeChoice = ledger.all('bills').length > 0 ? 'spend' : null;
  return {
    ...foundInSpend(ledger, { ...paycheck, date }),
    answer: assumedAnswer(ledger, { ...paycheck, date }) ?? {
      leftoverChoice: sameDay?.leftoverChoice ?? setting?.leftoverDefault,
      overspendChoice: sameDay?.overspendChoice ?? setting?.overspendDefault ?? safeChoice,
    },
    spentThatDayCents: spentFreelyOn(ledger, date),
  };
}
