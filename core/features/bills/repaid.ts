import type { Id } from '@/core/basics/ids';
import { derive } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';

/** What roommates pay back each time that a bill is due, by the bill's id. */
export const repaidByBill = derive((ledger): Map<Id, Cents> => {
  const repaid = new Map<Id, Cents>();
  for (const { id, billId, shares, endedOn } of ledger.all('recurringSplits')) {
    if (endedOn || !ledger.get('bills', billId ?? id)) continue;
    const owing = shares.filter(({ personId }) => ledger.get('people', personId));
    repaid.set(
      billId ?? id,
      owing.reduce((sum, { cents }) => sum + cents, 0),
    );
  }
  return repaid;
});
