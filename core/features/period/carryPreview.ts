import { netChange } from '@/core/features/buckets/balances';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { settingOf } from '@/core/features/profile/profile';
import { spentByDay } from '@/core/features/spending/spent';
import { addDays, type Day, FIRST_DAY } from '@/core/basics/time/day';
import type { CarryAnswer } from './carryChoices';
import { paydays } from './periods';

export interface CarryPreview {
  /** Left over when positive, overspent when negative. */
  cents: Cents;
  /** What another paycheck on that day already chose, or else the user's usual choice. */
  answer: CarryAnswer;
  /** Spent on the day itself, which belongs to the new period. */
  spentThatDayCents: Cents;
}

/** What a paycheck dated `date` would find in Spend. */
export function carryPreview(ledger: Ledger, date: Day): CarryPreview {
  const sameDay = paydays(ledger).answers.get(date);
  const setting = settingOf(ledger);
  return {
    cents: netChange(ledger, FIRST_DAY, addDays(date, -1)).spend,
    answer: {
      leftoverChoice: sameDay?.leftoverChoice ?? setting?.leftoverDefault,
      overspendChoice: sameDay?.overspendChoice ?? setting?.overspendDefault,
    },
    spentThatDayCents: spentByDay(ledger).spend.between(date, date),
  };
}
