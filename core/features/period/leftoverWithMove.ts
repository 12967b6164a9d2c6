import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { countBefore, oldestFirst } from '@/core/basics/ledger/order';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Bucket } from '@/core/features/buckets/buckets';
import { isPaycheck } from '@/core/features/income/incomes';
import { sweeps } from './periods';

/** A leftover travels with its bucket's move of the payday's first paycheck. What Save covers is negative. */
export function leftoverWithMove(ledger: Ledger, incomeId: Id, bucket: Bucket): Cents {
  const income = ledger.get('incomes', incomeId);
  if (!income || bucket === 'spend') return 0;
  const sweep = sweeps(ledger)[countBefore(sweeps(ledger), ({ date }) => date < income.date)];
  if (sweep?.date !== income.date || (sweep.toBucket !== bucket && sweep.fromBucket !== bucket)) return 0;
  const [first] = ledger
    .where('incomes', 'date', income.date)
    .filter((each) => isPaycheck(each) && each.status === 'split')
    .sort(oldestFirst);
  return first?.id !== incomeId ? 0 : sweep.toBucket === bucket ? sweep.amountCents : -sweep.amountCents;
}
