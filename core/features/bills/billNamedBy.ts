import { holdsName, namesOverlap } from '@/core/features/bank/merchant';
import { isWithinPercent } from '@/core/features/bank/patterns';
import { datedNear } from '@/core/features/bank/nearby';
import { BILL_PERCENT, JOIN_DAYS, MOST_DAYS_EARLY } from '@/core/features/bank/sameMoney';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import type { Transaction } from '@/core/features/spending/records';
import { type Day, daysBetween } from '@/core/basics/time/day';
import type { Bill } from './records';
import { type BillDue, nextUnpaidOn } from './unpaid';

export interface NamedBill extends BillDue {
  /** Sure enough to mark it paid unless told otherwise. */
  isLikely: boolean;
}

type Typed = Pick<Transaction, 'merchant' | 'amountCents' | 'date'>;

const namesOf = ({ name, matchMerchant }: Bill): string[] => (matchMerchant ? [name, matchMerchant] : [name]);

function seemsToPay(
  ledger: Ledger,
  { merchant, amountCents, date }: Typed,
  { bill, dueOn }: BillDue,
): boolean {
  const wasJustPaid = datedNear(ledger, 'transactions', date, JOIN_DAYS)
    .flatMap(({ id }) => ledger.where('billPayments', 'transactionId', id))
    .some(({ billId }) => billId === bill.id);
  return (
    // "Amazon" may be Amazon Prime, but is more likely a parcel.
    namesOf(bill).some((name) => holdsName(merchant, name)) &&
    isWithinPercent(amountCents, bill.amountCents, BILL_PERCENT) &&
    daysBetween(date, dueOn) <= MOST_DAYS_EARLY &&
    !wasJustPaid
  );
}

/** The unpaid bill that an expense being typed may be paying. Left unpaid, it would count twice. */
export function billNamedBy(ledger: Ledger, today: Day, typed: Typed): NamedBill | undefined {
  const { merchant } = typed;
  const named = ledger
    .all('bills')
    .filter((bill) => namesOf(bill).some((name) => namesOverlap(merchant, name)))
    .flatMap((bill): NamedBill[] => {
      const dueOn = nextUnpaidOn(ledger, bill);
      const isSetAside = safeToSpend(ledger, today).bills.some((due) => due.bill.id === bill.id);
      if (!dueOn || !(isSetAside || daysBetween(today, dueOn) <= MOST_DAYS_EARLY)) return [];
      const due = { bill, dueOn, amountCents: bill.amountCents };
      return [{ ...due, isLikely: seemsToPay(ledger, typed, due) }];
    });
  return named.find(({ isLikely }) => isLikely) ?? named[0];
}
