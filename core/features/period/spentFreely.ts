import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import type { Day } from '@/core/basics/time/day';
import { paysABill } from '@/core/features/bills/payments';

/** A day's spending from Spend. Bills had their own money, and a balance check's gap was spent on earlier days. */
export const spentFreelyOn = (ledger: Ledger, day: Day): Cents =>
  sumCents(
    ledger
      .where('transactions', 'date', day)
      .filter(
        ({ id, bucket }) => bucket === 'spend' && !paysABill(ledger, id) && !ledger.peek('balanceChecks', id),
      ),
  );
