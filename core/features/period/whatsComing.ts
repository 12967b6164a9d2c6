import { derive } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { addDays, type Day } from '@/core/basics/time/day';
import { type BillDue, unpaidBillsThrough } from '@/core/features/bills/unpaid';
import type { Payday } from '@/core/features/jobs/comingPaydays';
import { comingRepayments } from '@/core/features/tabs/comingRepayments';
import { leftOverIn } from './ahead';
import { billPlan, DAYS_IN_VIEW } from './billMoney';
import { periodsAhead } from './outlook';
import { safeToSpend } from './safeToSpend';

export interface ComingPeriod {
  /** Null for the period under way. */
  start: Day | null;
  /** The payday that ends it, if there is one. */
  until: Day | null;
  paydays: Payday[];
  bills: BillDue[];
  /** What roommates should have paid back by its start. */
  repaidCents: Cents;
  /** What its pay has to put toward bills. */
  forBillsCents: Cents;
  /** What it should leave to spend: today's figure, or an estimate at usual pay with nothing carried over. */
  leavesCents: Cents;
}

/** The next five weeks of paydays and bills. */
export const whatsComing = derive((ledger, today: Day): ComingPeriod[] => {
  const lastDay = addDays(today, DAYS_IN_VIEW);
  const owedCents = comingRepayments(ledger)(billPlan(ledger, today).until);
  const ahead = periodsAhead(ledger, today, lastDay, owedCents);
  const unpaid = unpaidBillsThrough(ledger, ahead.length > 0 ? addDays(ahead.at(-1)!.until, -1) : lastDay);
  const dueIn = (start: Day | null, until: Day | null): BillDue[] =>
    unpaid.filter(({ dueOn }) => dueOn >= (start ?? '') && (until === null || dueOn < until));
  const { cents, billsCents } = safeToSpend(ledger, today);
  const until = ahead[0]?.start ?? null;
  return [
    {
      start: null,
      until,
      paydays: [],
      bills: dueIn(null, until),
      repaidCents: 0,
      forBillsCents: billsCents,
      leavesCents: cents,
    },
    ...ahead.map((period) => ({
      ...period,
      bills: dueIn(period.start, period.until),
      leavesCents: leftOverIn(period),
    })),
  ];
});
