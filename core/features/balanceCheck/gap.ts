import type { CommandContext } from '@/core/basics/commands/command';
import type { RowSource } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { live } from '@/core/features/bank/nearby';
import { newTransaction } from '@/core/features/spending/newTransaction';
import { recentChecks } from './checks';
import type { BalanceCheck } from './records';

/** What the entries fail to explain: negative for unlogged spending, positive for a correction. */
export const gapOf = (rows: RowSource, { id }: BalanceCheck): Cents =>
  (live(rows, 'transfers', id)?.amountCents ?? 0) - (live(rows, 'transactions', id)?.amountCents ?? 0);

/** A check's amounts with one more added. None is kept at zero, and adding nothing gives the same object. */
export function added(amounts: Record<string, Cents>, key: string, cents: Cents): Record<string, Cents> {
  if (cents === 0) return amounts;
  const sums = { ...amounts, [key]: (amounts[key] ?? 0) + cents };
  if (sums[key] === 0) delete sums[key];
  return sums;
}

export function setGap(context: CommandContext, check: BalanceCheck, gapCents: Cents): void {
  const { id, bucket, date, createdAt, standing } = check;
  const amountCents = Math.min(MAX_CENTS, Math.abs(gapCents));
  if (gapCents < 0) {
    const merchant = standing === 'start' ? 'Before your starting balance' : 'Unlogged spending';
    const fresh = {
      ...newTransaction(context, { id, amountCents, merchant, bucket, category: 'other' }),
      date,
      createdAt,
    };
    context.put('transactions', { ...(context.peek('transactions', id)?.row ?? fresh), amountCents });
  } else context.remove('transactions', id);
  if (gapCents > 0) {
    context.put('transfers', { id, fromBucket: null, toBucket: bucket, amountCents, date, createdAt });
  } else context.remove('transfers', id);
}

/** Takes back what news of earlier income would have added to the account. The device measures that. */
export function undoDrift(context: CommandContext, driftCents = 0): void {
  const check = driftCents !== 0 && recentChecks(context).at(-1);
  if (!check) return;
  setGap(context, check, gapOf(context, check) - driftCents);
  context.update('balanceChecks', check.id, { shifts: added(check.shifts, context.at, -driftCents) });
}
