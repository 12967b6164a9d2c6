import type { CommandContext } from '@/core/basics/commands/command';
import { type Id, nameId } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import type { Day } from '@/core/basics/time/day';
import { type Bucket, BUCKETS } from '@/core/features/buckets/buckets';
import { type Check, followGoalsMove } from '@/core/features/goals/funding';
import type { Allocation } from './records';

export const allocationId = (incomeId: Id, bucket: Bucket): Id => nameId('allocation', incomeId, bucket);

/** How much of a share has been checked off. */
export const movedCents = ({ moved, amountCents, earlierCents }: Allocation): Cents =>
  moved ? amountCents : Math.min(amountCents, earlierCents ?? 0);

export const unmovedCents = (allocation: Allocation): Cents =>
  allocation.amountCents - movedCents(allocation);

/** Whether the streak counts it as checked, which it still does after its amount is raised. */
export const wasChecked = ({ moved, earlierCents }: Allocation): boolean => moved || earlierCents !== null;

/**
 * A share's fields once its amount changes. What was checked stays checked, and only a difference is left to move.
 * A share that had nothing needed no check, so it counts as checked when the rest of its income was.
 */
export function resized(share: Allocation, amountCents: Cents, isFinished: boolean): Partial<Allocation> {
  if (amountCents === share.amountCents) return {};
  if (!wasChecked(share) && !isFinished) return { amountCents };
  const earlierCents = Math.max(share.earlierCents ?? 0, movedCents(share));
  return { amountCents, earlierCents, moved: earlierCents > 0 && earlierCents >= amountCents };
}

/** Runs a change to an income or its moves, and keeps goals in step with how much of its Goals share is checked. */
export function keepingGoalsInStep(
  context: CommandContext,
  incomeId: Id,
  change: () => void,
  check?: Check,
): void {
  function checkedCents(): Cents {
    const share = context.get('allocations', allocationId(incomeId, 'goals'));
    return share ? movedCents(share) : 0;
  }
  const fromCents = checkedCents();
  change();
  followGoalsMove(context, incomeId, { fromCents, toCents: checkedCents(), check });
}

/** The one place where a move is checked or unchecked. `on` is the day that the money moved. */
export function checkMove(
  context: CommandContext,
  incomeId: Id,
  bucket: Bucket,
  moved: boolean,
  on: Day = context.today,
  goalRoomCents?: Cents,
): void {
  const share = context.need('allocations', allocationId(incomeId, bucket), 'income');
  keepingGoalsInStep(context, incomeId, () => setMoved(context, share, moved, on), {
    on,
    roomCents: goalRoomCents,
  });
}

/** Reads an income's checks, and answers a function that gives them to its double. Goals get no more than they got. */
export function checksOf(context: CommandContext, incomeId: Id): (doubleId: Id) => void {
  const shares = BUCKETS.flatMap(
    (bucket) => context.get('allocations', allocationId(incomeId, bucket)) ?? [],
  );
  const fundedCents = sumCents(context.where('goalContributions', 'sourceId', incomeId));
  return (doubleId) => {
    for (const { bucket, movedOn, movedAt } of shares.filter(({ moved }) => moved)) {
      checkMove(context, doubleId, bucket, true, movedOn ?? undefined, fundedCents);
      const double = context.need('allocations', allocationId(doubleId, bucket), 'income');
      if (movedAt && movedAt < double.movedAt!) context.update('allocations', double.id, { movedAt });
    }
  };
}

function setMoved(context: CommandContext, share: Allocation, moved: boolean, on: Day): void {
  const { id, amountCents, earlierCents, movedOn } = share;
  if (!moved) {
    // Unchecking a difference leaves what was moved before it.
    const isDifference = earlierCents !== null && earlierCents < amountCents;
    context.update('allocations', id, {
      moved,
      movedAt: null,
      earlierCents: isDifference ? undefined : null,
    });
    return;
  }
  // The first check's day counts, after an uncheck too, and whichever device synced first.
  const isFirst = movedOn === null ? earlierCents === null : on < movedOn;
  if (share.moved && !isFirst) return;
  const movedAt = share.moved && share.movedAt! < context.at ? share.movedAt : context.at;
  context.update('allocations', id, { moved, movedAt, movedOn: isFirst ? on : movedOn });
}
