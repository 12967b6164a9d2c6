import { z } from 'zod';
import { type CommandContext, command } from '@/core/basics/commands/command';
import { idField } from '@/core/basics/commands/fields';
import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { madeBefore } from '@/core/features/balanceCheck/madeBefore';
import { bucketField } from '@/core/features/buckets/bucketField';
import { fundWithLeftover } from '@/core/features/goals/funding';
import { allocationId, checkMove, unmovedCents } from '@/core/features/income/moved';

export const MOST_MOVES = 400;

const move = z.object({
  incomeId: idField,
  bucket: bucketField,
  /** Filled in by the device: the payday's leftover that goes with it. */
  leftoverCents: z.int().min(-MAX_CENTS).max(MAX_CENTS).optional(),
});

const check = {
  moved: z.boolean(),
  /** The Goals money that no goal held at the time. A check puts no more than that into goals. */
  unassignedCents: z.int().min(0).optional(),
  /** A balance check that the money had left before. */
  beforeCheckId: idField.optional(),
};

function tick(
  context: CommandContext,
  { incomeId, bucket, leftoverCents }: z.output<typeof move>,
  { moved, beforeCheckId }: { moved: boolean; beforeCheckId?: Id },
  roomCents?: Cents,
): void {
  checkMove(context, incomeId, bucket, moved, context.today, roomCents);
  if (!moved) return;
  const id = allocationId(incomeId, bucket);
  context.update('allocations', id, { leftoverCents });
  if (beforeCheckId) madeBefore(context, id, context.get('balanceChecks', beforeCheckId));
}

export const moveCommands = {
  'move.check': command('Check off a move', move.extend(check), (args, context) =>
    tick(context, args, args, args.unassignedCents),
  ),

  // "Done all", or one move of a checklist that several incomes share.
  'moves.check': command(
    'Check off moves',
    z.object({
      moves: z.array(move).min(1).max(MOST_MOVES),
      ...check,
      // What this paycheck's payday sent to Goals from Spend.
      leftover: z.object({ incomeId: idField, cents: z.int().min(1).max(MAX_CENTS) }).optional(),
    }),
    ({ moves, unassignedCents: roomCents = Infinity, leftover, ...answer }, context) => {
      for (const each of moves) {
        const { incomeId, bucket } = each;
        // An income that another device has deleted does not hold up the rest.
        if (!context.get('incomes', incomeId)) continue;
        const share = context.get('allocations', allocationId(incomeId, bucket));
        tick(context, each, answer, Math.max(0, roomCents));
        if (share?.bucket === 'goals') roomCents -= unmovedCents(share);
      }
      if (answer.moved && leftover && roomCents > 0)
        fundWithLeftover(context, leftover.incomeId, Math.min(leftover.cents, roomCents));
    },
  ),
};
