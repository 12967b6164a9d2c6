import { BILL_PERCENT, MOST_DAYS_EARLY } from '@/core/bank/billMatch';
import { namesMerchant, readMerchant } from '@/core/bank/merchant';
import { isWithinPercent } from '@/core/bank/patterns';
import type { Ledger } from '@/core/ledger/ledger';
import { safeToSpend } from '@/core/period/safeToSpend';
import type { Transaction } from '@/core/spending/records';
import { addDays, type Day } from '@/core/time/day';
import type { Bill } from './records';
import { type BillDue, unpaidBillsThrough } from './unpaid';

export interface NamedBill extends BillDue {
  /** The amount agrees too, as closely as a bank charge must. */
  isLikely: boolean;
}

/** Either may be the longer: "Phone bill" for Phone, or "Spotify" for Spotify Premium. */
function isCalled({ name, matchMerchant }: Bill, typed: string): boolean {
  return [name, matchMerchant].some(
    (known) =>
      known &&
      (namesMerchant(known, readMerchant(typed).key) || namesMerchant(typed, readMerchant(known).key)),
  );
}

/** The unpaid bill that an expense being typed may be paying. Left unpaid, it would count twice. */
export function billNamedBy(
  ledger: Ledger,
  today: Day,
  { merchant, amountCents }: Pick<Transaction, 'merchant' | 'amountCents'>,
): NamedBill | undefined {
  const dueSoon = unpaidBillsThrough(ledger, addDays(today, MOST_DAYS_EARLY));
  const named = [...safeToSpend(ledger, today).bills, ...dueSoon]
    .filter(({ bill }) => isCalled(bill, merchant))
    .map((due) => ({ ...due, isLikely: isWithinPercent(amountCents, due.amountCents, BILL_PERCENT) }));
  return named.find(({ isLikely }) => isLikely) ?? named[0];
}
