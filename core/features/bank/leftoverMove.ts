import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { daysBetween } from '@/core/basics/time/day';
import { sweeps } from '@/core/features/period/periods';
import { DAYS_TO_MOVE, moveMadeBy } from './madeMoves';
import type { BankRow } from './records';

/**
 * The leftover that a transfer carries, alone or on top of a payday move, as its checklist said to. A command cannot
 * work a leftover out, so the user confirms it.
 */
export function leftoverIn(ledger: Ledger, row: BankRow): Cents | undefined {
  if (row.purpose === 'card') return undefined;
  return sweeps(ledger).findLast(({ date, fromBucket, amountCents }) => {
    const daysAfter = daysBetween(date, row.date);
    if (fromBucket !== 'spend' || daysAfter < 0 || daysAfter > DAYS_TO_MOVE) return false;
    const restCents = row.amountCents - amountCents;
    return restCents === 0 || !!moveMadeBy(ledger, { ...row, amountCents: restCents });
  })?.amountCents;
}
