import type { CommandContext } from '@/core/basics/commands/command';
import { type Id, nameId } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import { stateBalance, withdrawBalance } from '@/core/features/balanceCheck/commands';
import type { Bucket } from './buckets';

export const startingBalanceId = (bucket: Bucket): Id => nameId('starting balance', bucket);

export const startingCheckId = (bucket: Bucket): Id => nameId('starting check', bucket);

/** What a bucket held as today began. Entries from before then explain it, and do not add to it. */
export function setStartingBalance(
  context: CommandContext,
  bucket: Bucket,
  amountCents: Cents,
  gap: Parameters<typeof stateBalance>[2] = {},
): void {
  const [id, checkId] = [startingBalanceId(bucket), startingCheckId(bucket)];
  const stored = context.get('transfers', id);
  if (stored) {
    // A correction keeps its first date, so it stays in the period it began in.
    context.update('transfers', id, { amountCents });
    context.update('balanceChecks', checkId, { statedCents: amountCents });
  } else {
    const { today: date, at: createdAt } = context;
    if (amountCents > 0)
      context.put('transfers', { id, fromBucket: null, toBucket: bucket, amountCents, date, createdAt });
    // With nothing to spend on day one, it is still true that earlier pay is gone.
    if (context.get('balanceChecks', checkId))
      context.update('balanceChecks', checkId, { statedCents: amountCents });
    else stateBalance(context, { id: checkId, standing: 'start', bucket, statedCents: amountCents }, gap);
  }
}

export function clearStartingBalance(context: CommandContext, bucket: Bucket): void {
  context.remove('transfers', startingBalanceId(bucket));
  withdrawBalance(context, startingCheckId(bucket));
}
