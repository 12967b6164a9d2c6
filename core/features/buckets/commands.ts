import { z } from 'zod';
import { command, refuse } from '@/core/basics/commands/command';
import { bucketField } from './bucketField';
import { amountField, amountOrZeroField, idField } from '@/core/basics/commands/fields';
import { gapFields } from '@/core/features/balanceCheck/commands';
import { clearStartingBalance, setStartingBalance } from './startingBalance';

export const bucketCommands = {
  'transfer.add': command(
    'Move money',
    z.object({ id: idField, fromBucket: bucketField, toBucket: bucketField, amountCents: amountField }),
    (args, context) => {
      if (args.fromBucket === args.toBucket) refuse('toBucket', 'Pick a different bucket to move it to.');
      context.insert('transfers', { ...args, date: context.today, createdAt: context.at });
    },
  ),

  'transfer.delete': command('Undo a move', z.object({ id: idField }), ({ id }, context) =>
    context.remove('transfers', id),
  ),

  'transfer.restore': command('Bring back a move', z.object({ id: idField }), ({ id }, context) =>
    context.restore('transfers', id),
  ),

  'bucket.setStartingBalance': command(
    'Starting balance',
    z.object({ bucket: bucketField, amountCents: amountOrZeroField, ...gapFields }),
    ({ bucket, amountCents, ...gap }, context) =>
      amountCents === 0
        ? clearStartingBalance(context, bucket)
        : setStartingBalance(context, bucket, amountCents, gap),
  ),
};
