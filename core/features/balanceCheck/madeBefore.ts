import type { CommandContext } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Day } from '@/core/basics/time/day';
import { movedCents, unmovedCents } from '@/core/features/income/moved';
import type { Allocation } from '@/core/features/income/records';
import { covers, justBefore, recentChecks } from './checks';
import { gapOf } from './gap';
import type { BalanceCheck } from './records';

// A check takes a purchase that was not logged, or a move that was not checked off, for unlogged spending. So it
// matters which came first.

/** Dates a checked move just before a balance check. The streak still goes by the day of its box. */
export function madeBefore(context: CommandContext, shareId: Id, check: BalanceCheck | undefined): void {
  const movedAt = context.get('allocations', shareId)?.movedAt;
  if (!check || !movedAt || movedAt < check.createdAt) return;
  context.update('allocations', shareId, { movedAt: justBefore(check) });
}

/** A check that found a difference on the day of an expense, which may or may not have been part of that. */
export const sameDayGap = (ledger: Ledger, date: Day): BalanceCheck | undefined =>
  recentChecks(ledger).findLast((check) => check.date === date && gapOf(ledger, check) !== 0);

export interface MoveDoubt {
  /** The check to ask about. */
  latest: BalanceCheck;
  /** The one most likely to have taken the move for spending. */
  checkId: Id;
}

/** Set when one checklist's shares may have been moved before a check. One that matched shows that they were not. */
export function doubtAbout(ledger: Ledger, shares: readonly Allocation[]): MoveDoubt | undefined {
  const income = shares[0] && ledger.get('incomes', shares[0].incomeId);
  const checks = income ? recentChecks(ledger).filter((check) => covers(check, income)) : [];
  const latest = checks.at(-1);
  const [widest] = checks
    .map((check) => ({ id: check.id, cents: gapOf(ledger, check) }))
    .filter(({ cents }) => cents !== 0)
    .sort((a, b) => a.cents - b.cents);
  if (!latest || !widest) return undefined;
  const leaves = ({ bucket }: Allocation): boolean =>
    bucket !== 'spend' && !latest.alsoHolds.includes(bucket);
  // Once one of its moves came after the check, so did any other that is more than was missing.
  const isLater = ledger
    .where('allocations', 'incomeId', income!.id)
    .some((share) => leaves(share) && movedCents(share) > 0 && (share.movedAt ?? '') > latest.createdAt);
  const mayBeInGap = (share: Allocation): boolean =>
    leaves(share) && (!isLater || unmovedCents(share) + share.leftoverCents <= -widest.cents);
  return shares.some(mayBeInGap) ? { latest, checkId: widest.id } : undefined;
}
