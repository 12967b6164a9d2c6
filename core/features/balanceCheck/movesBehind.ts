import type { Change, RowSource } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Instant } from '@/core/basics/time/day';
import { live } from '@/core/features/bank/nearby';
import type { Bucket } from '@/core/features/buckets/buckets';
import { isPaycheck } from '@/core/features/income/incomes';
import { movedCents } from '@/core/features/income/moved';
import type { Allocation } from '@/core/features/income/records';
import { type Effect, on } from './effects';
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

/** What a change to a share says of the money that was moved. `effects` has the leftover of a payday that goes or returns. */
export function moveChangesOf(
  before: RowSource,
  after: RowSource,
  { row, deleted }: Change<'allocations'>,
): { moves: MoveChange[]; effects: Effect[] } {
  const [was, is] = [madeIn(before, row), madeIn(after, row)];
  if (!was && !is) return { moves: [], effects: [] };
  const stored = before.peek('allocations', row.id);
  const isTick = stored?.deleted === deleted && stored.row.amountCents === row.amountCents;
  const income =
    row.leftoverCents && stored?.deleted === !deleted && after.peek('incomes', row.incomeId)?.row;
  // The day's other paycheck keeps the payday, and so its leftover.
  const isPaydayKept =
    income &&
    after.where('incomes', 'date', income.date).some((each) => isPaycheck(each) && each.id !== income.id);

  const [wasShare, isShare] = [was ? movedCents(was) : 0, is ? movedCents(is) : 0];
  const wasCents = wasShare + (was && !isPaydayKept ? was.leftoverCents : 0);
  const isCents = isShare + (is && !isPaydayKept ? is.leftoverCents : 0);
  const change = ({ movedAt, movedOn }: Allocation, cents: Cents): MoveChange => ({
    bucket: row.bucket,
    cents,
    at: movedAt ?? movedOn ?? '',
    isTick,
  });
  return {
    // What was moved before a raise keeps its own time.
    moves:
      wasShare === isShare
        ? [change(was!, -wasCents), change(is!, isCents)]
        : [change(wasShare > isShare ? was! : is!, isCents - wasCents)],
    effects:
      income && !isPaydayKept
        ? [{ ...on('spend', deleted ? row.leftoverCents : -row.leftoverCents, income), cents: 0 }]
        : [],
  };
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
