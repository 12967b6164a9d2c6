import { z } from 'zod';
import { command } from '@/core/basics/commands/command';
import { idField } from '@/core/basics/commands/fields';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { bucketField } from '@/core/features/buckets/bucketField';
import { fundWithLeftover } from '@/core/features/goals/funding';
import { allocationId, checkMove, unmovedCents } from '@/core/features/income/moved';

export const MOST_MOVES = 400;

const move = z.object({ incomeId: idField, bucket: bucketField });

/** `unassignedCents` is the Goals money that no goal held at the time. A check puts no more than that into goals. */
const check = { moved: z.boolean(), unassignedCents: z.int().min(0).optional() };

export const moveCommands = {
  'move.check': command(
    'Check off a move',
    move.extend(check),
    ({ incomeId, bucket, moved, unassignedCents }, context) =>
      checkMove(context, incomeId, bucket, moved, context.today, unassignedCents),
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
    ({ moves, moved, unassignedCents: roomCents = Infinity, leftover }, context) => {
      for (const { incomeId, bucket } of moves) {
        // An income that another device has deleted does not hold up the rest.
        if (!context.get('incomes', incomeId)) continue;
        const share = context.get('allocations', allocationId(incomeId, bucket));
        checkMove(context, incomeId, bucket, moved, context.today, Math.max(0, roomCents));
        if (share?.bucket === 'goals') roomCents -= unmovedCents(share);
      }
      if (moved && leftover && roomCents > 0)
        fundWithLeftover(context, leftover.incomeId, Math.min(leftover.cents, roomCents));
    },
  ),
};
