import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { nextPaydayOf } from '@/core/features/jobs/comingPaydays';
import { DAYS_WITHOUT_PAYDAY } from '@/core/features/jobs/schedule';
import { activeJobs, isPayIrregular } from '@/core/features/jobs/standings';
import { leftOverIn, type PeriodAhead } from './ahead';
import { billMoney, billPlan } from './billMoney';

/**
 * The periods that start from today to `lastStart`. Each hands on to the next what a lean one will need. `owedCents`
 * is repaid by the first.
 */
export function periodsAhead(ledger: Ledger, today: Day, lastStart: Day, owedCents = 0): PeriodAhead[] {
  const { ahead, needed } = billPlan(ledger, today);
  let earlyCents = billMoney(ledger, today).setAside.reduce(
    (cents, held) => cents + (held.earlyCents ?? 0),
    0,
  );
  const first = ahead.find(({ start }) => start >= today);
  return ahead
    .map((period) => (period === first ? { ...period, repaidCents: period.repaidCents + owedCents } : period))
    .map((period, index) => {
      const before = earlyCents;
      const overCents = before + leftOverIn(period);
      earlyCents = Math.max(0, Math.min(overCents, needed[index + 1] ?? 0));
      return { ...period, forBillsCents: period.forBillsCents + earlyCents - before };
    })
    .filter(({ start }) => start >= today && start <= lastStart);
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
  for (const period of periodsAhead(ledger, today, addDays(lastToPay, -1))) {
    const addedCents = limits.at(-1)!.addedCents + leftOverIn(period);
    limits.push({ days: daysBetween(today, period.until), addedCents });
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
