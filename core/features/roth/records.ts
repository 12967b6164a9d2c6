import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day, Instant } from '@/core/basics/time/day';

/** A note of money put into the user's own Roth IRA. */
export interface RothContribution {
  id: Id;
  amountCents: Cents;
  date: Day;
  taxYear: number;
  /** The money left the Invest bucket, as the expense with this contribution's id. */
  fromInvest: boolean;
  createdAt: Instant;
}

/** A year's pay before tax, as the user entered it. It replaces the take-home total. */
export interface GrossIncome {
  id: Id;
  taxYear: number;
  amountCents: Cents;
}

export interface RothTables {
  rothContributions: RothContribution;
  grossIncomes: GrossIncome;
}
