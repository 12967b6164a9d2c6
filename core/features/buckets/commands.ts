import { z } from 'zod';
import { command, refuse } from '@/core/basics/commands/command';
import { bucketField } from './bucketField';
import { amountField, amountOrZeroField, idField } from '@/core/basics/commands/fields';
import { type Id, nameId } from '@/core/basics/ids';
import type { Bucket } from './buckets';

export const startingBalanceId = (bucket: Bucket): Id => nameId('starting balance', bucket);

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
    z.object({ bucket: bucketField, amountCents: amountOrZeroField }),
    ({ bucket, amountCents }, context) => {
      const id = startingBalanceId(bucket);
      if (amountCents === 0) return context.remove('transfers', id);
      // A correction keeps its first date, so it stays in the period it began in.
      const { date, createdAt } = context.get('transfers', id) ?? {
        date: context.today,
        createdAt: context.at,
      };
      context.put('transfers', { id, fromBucket: null, toBucket: bucket, amountCents, date, createdAt });
    },
  ),
};
