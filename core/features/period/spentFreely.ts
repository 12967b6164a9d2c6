import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import type { Day } from '@/core/basics/time/day';
import { billQuestions } from '@/core/features/bank/billQuestions';
import { isGap } from '@/core/features/bank/sides';
import { paysABill } from '@/core/features/bills/payments';
import type { Transaction } from '@/core/features/spending/records';

/**
 * A day's spending from Spend. Bills had their own money, also while a changed price is in question, and a balance
 * check's gap was spent on earlier days.
 */
export function spentFreelyOn(ledger: Ledger, day: Day): Cents {
  const isBill = ({ id, bankTxnId }: Transaction): boolean =>
    paysABill(ledger, id) ||
    (bankTxnId !== null &&
      billQuestions(ledger, day).some(({ isNamed, row }) => isNamed && row.entryId === id));
  return sumCents(
    ledger
      .where('transactions', 'date', day)
      .filter((expense) => expense.bucket === 'spend' && !isBill(expense) && !isGap(ledger, expense)),
  );
}
