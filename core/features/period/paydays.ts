import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { deriveAlong } from '@/core/basics/ledger/walk';
import type { Day, Instant } from '@/core/basics/time/day';
import { periodIndex } from '@/core/features/buckets/dailyTotals';
import { incomeDays, isPaycheck } from '@/core/features/income/incomes';
import type { HeldForBill, Income } from '@/core/features/income/records';
import type { CarryAnswer } from './carryChoices';

/** What the paychecks of one day say about the period that they start. */
export interface PaydayRecord extends CarryAnswer {
  start: Day;
  held: HeldForBill[] | null;
  /** When the day's first paycheck was split. */
  splitAt: Instant;
  /** When what was left got its answer. Null for a paycheck stored before that was recorded. */
  answeredAt: Instant | null;
  /** Income dated before this payday that was split after it, and after each payday between, had its answer. */
  loggedLate: Income[];
}

function withPaycheck(earlier: PaydayRecord | undefined, paycheck: Income): PaydayRecord {
  return {
    start: paycheck.date,
    leftoverChoice: paycheck.leftoverChoice ?? earlier?.leftoverChoice,
    overspendChoice: paycheck.overspendChoice ?? earlier?.overspendChoice,
    held: earlier?.held ?? paycheck.held,
    splitAt: earlier?.splitAt ?? paycheck.splitAt ?? paycheck.createdAt,
    answeredAt: paycheck.answeredAt ?? (earlier ? earlier.answeredAt : paycheck.splitAt),
    loggedLate: [],
  };
}

const paydayRecords = deriveAlong(incomeDays, (records: PaydayRecord[], incomes, index, days) => {
  let record: PaydayRecord | undefined;
  for (const income of incomes) if (isPaycheck(income)) record = withPaycheck(record, income);
  if (!record) return;
  const previous = records[records.length - 1];
  const [answeredAt, late] = [record.answeredAt ?? record.splitAt, record.loggedLate];
  const keepIfLate = (income: Income): unknown => (income.splitAt ?? '') > answeredAt && late.push(income);
  previous?.loggedLate.forEach(keepIfLate);
  for (let at = index - 1; at >= 0 && days[at]![0]!.date >= (previous?.start ?? ''); at -= 1)
    days[at]!.forEach(keepIfLate);
  records.push(record);
});

const paydayStarts = deriveAlong(paydayRecords, (starts: Day[], { start }) => starts.push(start));

/** Oldest first. */
export const paydays = derive((ledger) => ({ starts: paydayStarts(ledger), records: paydayRecords(ledger) }));

export function paydayOn(ledger: Ledger, day: Day): PaydayRecord | undefined {
  const { starts, records } = paydays(ledger);
  const record = records[periodIndex(starts, day) - 1];
  return record?.start === day ? record : undefined;
}
