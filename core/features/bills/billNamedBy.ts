import { holdsName } from '@/core/features/bank/merchant';
import { namesAgree } from '@/core/features/bank/names';
import { datedNear } from '@/core/features/bank/nearby';
import { compareMoney, JOIN_DAYS, MOST_DAYS_EARLY } from '@/core/features/bank/sameMoney';
import { billMoney } from '@/core/features/bank/sides';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import type { Transaction } from '@/core/features/spending/records';
import { type Day, daysBetween } from '@/core/basics/time/day';
import type { Bill } from './records';
import { type BillDue, nextUnpaidOn, soonestDue } from './unpaid';

export interface NamedBill extends BillDue {
  /** Sure enough to mark it paid unless told otherwise. */
  isLikely: boolean;
}

type Typed = Pick<Transaction, 'merchant' | 'amountCents' | 'date'>;

/** Nothing else costs exactly as much as the rent, on rent day, whatever name it is typed under. */
const NO_COINCIDENCE_CENTS = 25_000;

const namesOf = ({ name, matchMerchant }: Bill): string[] => (matchMerchant ? [name, matchMerchant] : [name]);

function seemsToPay(
  ledger: Ledger,
  { merchant, amountCents, date }: Typed,
  { bill, dueOn }: BillDue,
): boolean {
  const wasJustPaid = datedNear(ledger, 'transactions', date, JOIN_DAYS)
    .flatMap(({ id }) => ledger.where('billPayments', 'transactionId', id))
    .some(({ billId }) => billId === bill.id);
  if (wasJustPaid) return false;
  const isOnTime = Math.abs(daysBetween(dueOn, date)) <= JOIN_DAYS;
  if (isOnTime && amountCents === bill.amountCents && amountCents >= NO_COINCIDENCE_CENTS) return true;
  return (
    // "Amazon" may be Amazon Prime, but is more likely a parcel.
    namesOf(bill).some((name) => holdsName(merchant, name)) &&
    compareMoney(
      { ...billMoney(bill, dueOn), names: namesOf(bill) },
      { kind: 'expense', amountCents, date, names: [merchant] },
    )?.verdict === 'same'
  );
}

/** The unpaid bill that an expense being typed may be paying, by its name or its amount. Left unpaid, it would count twice. */
export function billNamedBy(ledger: Ledger, today: Day, typed: Typed): NamedBill | undefined {
  const isNamed = (bill: Bill): boolean => namesOf(bill).some((name) => namesAgree(typed.merchant, name));
  const named = ledger
    .all('bills')
    .filter((bill) => isNamed(bill) || bill.amountCents === typed.amountCents)
    .flatMap((bill): NamedBill[] => {
      const dueOn = nextUnpaidOn(ledger, bill);
      const isSetAside = safeToSpend(ledger, today).bills.some((due) => due.bill.id === bill.id);
      if (!dueOn || !(isSetAside || daysBetween(today, dueOn) <= MOST_DAYS_EARLY)) return [];
      const due = { bill, dueOn, amountCents: bill.amountCents };
      return [{ ...due, isLikely: seemsToPay(ledger, typed, due) }];
    });
  return (
    named.find(({ isLikely }) => isLikely) ??
    named.find(({ bill }) => isNamed(bill)) ??
    named.sort(soonestDue)[0]
  );
}
