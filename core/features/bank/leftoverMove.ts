import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { daysBetween } from '@/core/basics/time/day';
import { sweeps } from '@/core/features/period/periods';
import { DAYS_TO_MOVE, moveMadeBy } from './madeMoves';
import type { BankRow } from './records';
import { DAYS_AFTER_PAYDAY } from './unclearMoves';

/**
 * The leftover that a transfer carries, alone or on top of a payday move, as its checklist said to. A command cannot
 * work a leftover out, so the user confirms it.
 */
export function leftoverIn(ledger: Ledger, row: BankRow): Cents | undefined {
  if (row.purpose === 'card') return undefined;
  const [days, purpose] =
    row.purpose === 'unclear' ? [DAYS_AFTER_PAYDAY, 'transfer' as const] : [DAYS_TO_MOVE, row.purpose];
  const all = sweeps(ledger);
  const tooEarly = all.findLastIndex(({ date }) => daysBetween(date, row.date) > days);
  return all.slice(tooEarly + 1).findLast(({ date, fromBucket, amountCents }) => {
    const restCents = row.amountCents - amountCents;
    if (fromBucket !== 'spend' || date > row.date || restCents < 0) return false;
    return restCents === 0 || !!moveMadeBy(ledger, { ...row, purpose, amountCents: restCents }, days);
  })?.amountCents;
}
