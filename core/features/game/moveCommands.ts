import { z } from 'zod';
import { command } from '@/core/basics/commands/command';
import { idField } from '@/core/basics/commands/fields';
import { bucketField } from '@/core/features/buckets/bucketField';
import { checkMove } from '@/core/features/income/moved';

export const MOST_MOVES = 400;

const move = z.object({ incomeId: idField, bucket: bucketField });

export const moveCommands = {
  'move.check': command(
    'Check off a move',
    move.extend({ moved: z.boolean() }),
    ({ incomeId, bucket, moved }, context) => checkMove(context, incomeId, bucket, moved),
  ),

  // "Done all", or one move of a checklist that several incomes share.
  'moves.check': command(
    'Check off moves',
    z.object({ moves: z.array(move).min(1).max(MOST_MOVES), moved: z.boolean() }),
    ({ moves, moved }, context) => {
      // An income that another device has deleted does not hold up the rest.
      for (const { incomeId, bucket } of moves)
        if (context.get('incomes', incomeId)) checkMove(context, incomeId, bucket, moved);
    },
  ),
};
