import { paymentId, paysABill } from '@/core/features/bills/payments';
import { type BillDue, unpaidBillsThrough } from '@/core/features/bills/unpaid';
import type { BillMoney } from '@/core/features/bills/instalments';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { addDays, type Day } from '@/core/basics/time/day';
import { datedNear } from './nearby';
import { pairUp } from './pairUp';
import type { BankRow } from './records';
import { compareMoney, MOST_DAYS_EARLY, NEAR_DUE_DAYS, RANKS } from './sameMoney';
import { billMoney, entryOf, rowMoney } from './sides';

/** A charge that may be an unpaid bill's: at another price, or under another name. */
export interface BillQuestion extends Pick<BillDue, 'bill' | 'dueOn'> {
  row: BankRow;
  /** Only the larger of the two counts meanwhile. */
  isNamed: boolean;
}

export const billQuestions = derive((ledger, today: Day): BillQuestion[] => {
  if (ledger.all('bankAccounts').length === 0) return [];
  const links = unpaidBillsThrough(ledger, addDays(today, MOST_DAYS_EARLY)).flatMap(({ bill, dueOn }) => {
    const due = billMoney(bill, dueOn);
    return datedNear(ledger, 'bankRows', dueOn, NEAR_DUE_DAYS).flatMap((row) => {
      const isCounted = row.direction === 'debit' && entryOf(ledger, row);
      const likeness = isCounted && compareMoney(due, rowMoney(ledger, row));
      if (!likeness || likeness.rank === RANKS.roughly || paysABill(ledger, row.entryId!)) return [];
      const left = paymentId(bill, dueOn);
      return row.apartFrom.includes(left) ? [] : [{ ...likeness, left, right: row.id, bill, dueOn, row }];
    });
  });
  return pairUp(links).map(({ bill, dueOn, row, rank }) => ({
    bill,
    dueOn,
    row,
    isNamed: rank <= RANKS.changed,
  }));
});

/** While a changed price is in question, only the larger of the bill and its charge counts. */
export function lessCharged(ledger: Ledger, today: Day, money: BillMoney): BillMoney {
  const charged = billQuestions(ledger, today).filter(
    ({ isNamed, row }) => isNamed && ledger.get('transactions', row.entryId!)?.bucket === 'spend',
  );
  if (charged.length === 0) return money;
  const less = (dues: BillDue[]): BillDue[] =>
    dues.flatMap((due) => {
      const charge = charged.find(({ bill, dueOn }) => bill.id === due.bill.id && dueOn === due.dueOn);
      const amountCents = due.amountCents - (charge?.row.amountCents ?? 0);
      return amountCents > 0 ? { ...due, amountCents } : [];
    });
  return { bills: less(money.bills), setAside: less(money.setAside) };
}
