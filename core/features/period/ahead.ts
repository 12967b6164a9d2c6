import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import type { Day } from '@/core/basics/time/day';
import { billMoneyIn, centsByBill } from '@/core/features/bills/instalments';
import type { OpenBills } from '@/core/features/bills/openBills';
import { monthlyBillCents } from '@/core/features/bills/spreading';
import type { BillDue } from '@/core/features/bills/unpaid';
import type { Payday } from '@/core/features/jobs/comingPaydays';
import { usualSpendShare } from '@/core/features/jobs/usualShare';
import { comingRepayments } from '@/core/features/tabs/comingRepayments';

/** A pay period that has not begun, at usual pay. */
export interface PeriodAhead {
  start: Day;
  /** The payday after it. */
  until: Day;
  paydays: Payday[];
  shareCents: Cents;
  /**
   * What roommates should have paid back by its start, for the bills of the period before. The first has none, as
   * Safe to Spend must not count on what is owed for this period's bills.
   */
  repaidCents: Cents;
  /** What that share has to put toward bills, beyond what is held already. */
  forBillsCents: Cents;
}

/** Negative for a lean period, whose bills take more than comes in. */
export const leftOverIn = ({ shareCents, repaidCents, forBillsCents }: PeriodAhead): Cents =>
  shareCents + repaidCents - forBillsCents;

/** Where the current period leaves the bills. */
export interface Outset {
  until: Day;
  open: OpenBills;
  setAside: readonly BillDue[];
  later: readonly Payday[];
}

/**
 * Plays the coming paydays through the rule for bills, as far as `lastStart`. It goes on toward `lastDay` until they
 * have left enough over for every bill's next due date and a month more, which no later run of lean periods uses up.
 */
export function playAhead(ledger: Ledger, outset: Outset, lastStart: Day, lastDay: Day): PeriodAhead[] {
  const ahead: PeriodAhead[] = [];
  const cushionCents = sumCents(ledger.all('bills')) + monthlyBillCents(ledger);
  let { later, setAside, until: from } = outset;
  const repaidBefore = comingRepayments(ledger);
  let [overCents, repaidCents] = [0, 0];
  for (;;) {
    const start = later[0]?.expectedOn ?? lastDay;
    const count = later.findIndex(({ expectedOn }) => expectedOn > start);
    const isSafe = overCents >= cushionCents - sumCents(setAside);
    if (count < 0 || (start > lastStart && (isSafe || start >= lastDay))) return ahead;

    const [paid, before] = [later.slice(0, count), setAside];
    later = later.slice(count);
    const until = later[0]!.expectedOn;
    const stretch = { until, heldBefore: centsByBill(before), paydays: { paid, later } };
    const money = billMoneyIn(outset.open(from, until), stretch);
    setAside = money.setAside;
    const owedCents = until > from ? repaidBefore(until) - repaidBefore(from) : 0;
    if (until > from) from = until;

    const shareCents = paid.reduce((cents, { usualCents }) => cents + usualSpendShare(ledger, usualCents), 0);
    const forBillsCents = sumCents(money.bills) + sumCents(setAside) - sumCents(before);
    ahead.push({ start, until, paydays: paid, shareCents, repaidCents, forBillsCents });
    overCents += leftOverIn(ahead.at(-1)!);
    repaidCents = owedCents;
  }
}

/** What has to be in hand as each period starts, so that neither it nor a later one falls short of its bills. */
export function neededBefore(ahead: readonly PeriodAhead[]): Cents[] {
  const needed = new Array<Cents>(ahead.length + 1).fill(0);
  for (let index = ahead.length - 1; index >= 0; index -= 1) {
    needed[index] = Math.max(0, needed[index + 1]! - leftOverIn(ahead[index]!));
  }
  return needed;
}
