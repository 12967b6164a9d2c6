import { chargeJoining } from '@/core/features/bank/doubles';
import type { BillDue } from '@/core/features/bills/unpaid';
import { safeAfterSpending } from '@/core/features/period/safeAfterSpending';
import type { Transaction } from '@/core/features/spending/records';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

type Typed = Pick<Transaction, 'id' | 'amountCents' | 'merchant' | 'date' | 'bucket' | 'category'> & {
  isInBalance: boolean;
};

const UNSAVED = { origin: 'manual', bankTxnId: null, bankAccountId: null, createdAt: '' } as const;

/** What a new expense would do to Safe to Spend. */
export function useLeavesNote(typed: Typed | undefined, pays: BillDue | undefined): string | undefined {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  if (!typed || typed.amountCents <= 0) return undefined;
  const charge = chargeJoining(ledger, { ...typed, ...UNSAVED });
  if (charge?.outcome === 'imported') {
    return `Your bank already shows ${money(charge.amountCents)} at ${charge.merchant} on ${shortDate(charge.date, today)}, so it will count once.`;
  }
  const left = safeAfterSpending(ledger, today, typed, pays);
  if (left === null) return undefined;
  return left < 0 ? `This puts you over by ${money(-left)}.` : `That leaves ${money(left)} safe to spend.`;
}
