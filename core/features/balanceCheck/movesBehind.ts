import type { Change, RowSource } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Instant } from '@/core/basics/time/day';
import { live } from '@/core/features/bank/nearby';
import type { Bucket } from '@/core/features/buckets/buckets';
import { movedCents } from '@/core/features/income/moved';
import type { Allocation } from '@/core/features/income/records';
import type { BalanceCheck } from './records';

/** More of a share, or less, turns out to have left the account at some time. */
export interface MoveChange {
  bucket: Bucket;
  cents: Cents;
  at: Instant;
  /** Only its box changed, and not its income. */
  isTick: boolean;
}

function madeIn(rows: RowSource, { id, incomeId }: Allocation): Allocation | undefined {
  const share = live(rows, 'allocations', id);
  if (!share || share.bucket === 'spend' || movedCents(share) === 0) return undefined;
  return live(rows, 'incomes', incomeId)?.returnedTo ? undefined : share;
}

/** What a change to a share says of the money that was moved, its leftover included. */
export function moveChangesOf(
  before: RowSource,
  after: RowSource,
  { row, deleted }: Change<'allocations'>,
): MoveChange[] {
  const [was, is] = [madeIn(before, row), madeIn(after, row)];
  if (!was && !is) return [];
  const stored = before.peek('allocations', row.id);
  const isTick = stored?.deleted === deleted && stored.row.amountCents === row.amountCents;
  const change = ({ movedAt, movedOn }: Allocation, cents: Cents): MoveChange => ({
    bucket: row.bucket,
    cents,
    at: movedAt ?? movedOn ?? '',
    isTick,
  });
  const [wasShare, isShare] = [was ? movedCents(was) : 0, is ? movedCents(is) : 0];
  const [wasCents, isCents] = [wasShare + (was?.leftoverCents ?? 0), isShare + (is?.leftoverCents ?? 0)];
  // What was moved before a raise keeps its own time.
  return wasShare === isShare
    ? [change(was!, -wasCents), change(is!, isCents)]
    : [change(wasShare > isShare ? was! : is!, isCents - wasCents)];
}

/** What more a check turns out to have seen leave its account. A starting balance never held the other shares. */
export function movedBehind(
  check: BalanceCheck,
  moves: readonly MoveChange[],
): Pick<BalanceCheck, 'spentUnmoved'> & { cents: Cents } {
  let { spentUnmoved } = check;
  let cents = 0;
  for (const move of check.standing === 'start' ? [] : moves) {
    if (move.at >= check.createdAt || check.alsoHolds.includes(move.bucket)) continue;
    cents += move.cents;
    const spent = spentUnmoved[move.bucket];
    if (!move.isTick || spent === undefined) continue;
    // The check did not expect to find what the bucket had already spent.
    cents -= Math.max(0, spent) - Math.max(0, spent - move.cents);
    spentUnmoved = { ...spentUnmoved, [move.bucket]: spent - move.cents };
  }
  return { cents, spentUnmoved };
}
