import { z } from 'zod';
import { command, refuse } from '@/core/commands/command';
import { amountField, amountOrZeroField, bucketField, idField } from '@/core/commands/fields';
import { type Id, nameId } from '@/core/ids';
import type { Bucket } from './buckets';

export const startingBalanceId = (bucket: Bucket): Id => nameId('starting balance', bucket);

export const bucketCommands = {
  'transfer.add': command(
    'Move money',
    z.object({ id: idField, fromBucket: bucketField, toBucket: bucketField, amountCents: amountField }),
    (args, budget) => {
      if (args.fromBucket === args.toBucket) refuse('toBucket', 'Pick a different bucket to move it to.');
      budget.insert('transfers', { ...args, date: budget.today, createdAt: budget.at });
    },
  ),

  'transfer.delete': command('Undo a move', z.object({ id: idField }), ({ id }, budget) =>
    budget.remove('transfers', id),
  ),

  'transfer.restore': command('Bring back a move', z.object({ id: idField }), ({ id }, budget) =>
    budget.restore('transfers', id),
  ),

  'bucket.setStartingBalance': command(
    'Starting balance',
    z.object({ bucket: bucketField, amountCents: amountOrZeroField }),
    ({ bucket, amountCents }, budget) => {
      const id = startingBalanceId(bucket);
      if (amountCents === 0) return budget.remove('transfers', id);
      // A correction keeps its first date, so it stays in the period it began in.
      const { date, createdAt } = budget.get('transfers', id) ?? { date: budget.today, createdAt: budget.at };
      budget.put('transfers', { id, fromBucket: null, toBucket: bucket, amountCents, date, createdAt });
    },
  ),
};
