import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { allHeld, billMoneyIn, centsByBill } from '@/core/features/bills/instalments';
import { periodDay } from '@/core/features/bills/spreading';
import { nextPaydayOf, type Payday, paydaysFrom } from '@/core/features/jobs/comingPaydays';
import { DAYS_WITHOUT_PAYDAY } from '@/core/features/jobs/schedule';
import { activeJobs, isPayIrregular } from '@/core/features/jobs/standings';
import { usualSpendShare } from '@/core/features/jobs/usualShare';
import { billMoney, openBills } from './billMoney';

/** A pay period that has not begun, at usual pay. */
export interface PeriodAhead {
  start: Day;
  /** The payday after it. */
  until: Day;
  paydays: Payday[];
  shareCents: Cents;
  /** What that share has to put toward bills, beyond what is held already. */
  forBillsCents: Cents;
}

/** The periods that start from today to `lastStart`. */
export function periodsAhead(ledger: Ledger, today: Day, lastStart: Day): PeriodAhead[] {
  let later = paydaysFrom(ledger, periodDay(ledger, today)).filter(({ expectedOn }) => expectedOn >= today);
  const starts = [...new Set(later.map(({ expectedOn }) => expectedOn))];
  const count = Math.min(starts.filter((start) => start <= lastStart).length, starts.length - 1);
  if (count < 1) return [];
  const open = openBills(ledger, today, starts[count]!);
  let held = allHeld(billMoney(ledger, today));

  return starts.slice(0, count).map((start, index) => {
    const [until, before] = [starts[index + 1]!, held];
    const paid = later.filter(({ expectedOn }) => expectedOn === start);
    later = later.slice(paid.length);
    held = allHeld(billMoneyIn(open, { until, heldBefore: centsByBill(before), paydays: { paid, later } }));
    return {
      start,
      until,
      paydays: paid,
      shareCents: paid.reduce((cents, { usualCents }) => cents + usualSpendShare(ledger, usualCents), 0),
      forBillsCents: sumCents(held) - sumCents(before),
    };
  });
}

/** By `days` from today, the figure will have been given `addedCents` more. */
interface Limit {
  days: number;
  addedCents: Cents;
}

/** One for the eve of each payday, until every job has paid again. None on payday, or when it is late or unknown. */
const limitsAhead = derive((ledger, today: Day): Limit[] => {
  if (isPayIrregular(ledger)) return [{ days: DAYS_WITHOUT_PAYDAY, addedCents: 0 }];
  const nextPayday = nextPaydayOf(ledger, today);
  if (!nextPayday || nextPayday <= today) return [];
  const lastToPay = activeJobs(ledger)
    .flatMap((standing) => standing.nextPayday ?? [])
    .sort()
    .at(-1)!;
  const limits = [{ days: daysBetween(today, nextPayday), addedCents: 0 }];
  if (lastToPay === nextPayday) return limits;
  for (const { until, shareCents, forBillsCents } of periodsAhead(ledger, today, addDays(lastToPay, -1))) {
    const addedCents = limits.at(-1)!.addedCents + shareCents - forBillsCents;
    limits.push({ days: daysBetween(today, until), addedCents });
  }
  return limits;
});

/** The most that can be spent each day, and for how many days, without the figure going below zero. */
export function perDayOf(
  ledger: Ledger,
  today: Day,
  figureCents: Cents,
): { cents: Cents; days: number } | null {
  const limits = limitsAhead(ledger, today);
  if (limits.length === 0 || figureCents <= 0) return null;
  return limits
    .map(({ days, addedCents }) => ({
      days,
      cents: Math.max(0, Math.floor((figureCents + addedCents) / days)),
    }))
    .reduce((tightest, limit) => (limit.cents < tightest.cents ? limit : tightest));
}
