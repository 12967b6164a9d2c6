import { z } from 'zod';
import { type CommandContext, command } from '@/core/basics/commands/command';
import { amountOrZeroField, dayField, idField } from '@/core/basics/commands/fields';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { bucketField } from '@/core/features/buckets/bucketField';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { answerCarry } from '@/core/features/period/commands';
import { standingChecks } from './checks';
import { setGap } from './gap';
import type { BalanceCheck } from './records';

/** An entry from before all of these is explained by the oldest, which leaves today's figure just as alone. */
const RECENT_CHECKS = 12;

/** Filled in by the device, from the figures that the user saw. */
export const gapFields = {
  gapCents: z.int().min(-MAX_CENTS).max(MAX_CENTS).optional(),
  /** A payday whose leftover has no answer yet. A stated balance is all there is, so it counts from now on. */
  unansweredPayday: dayField.optional(),
};

type Stated = Pick<BalanceCheck, 'id' | 'standing' | 'bucket' | 'statedCents'> & Partial<BalanceCheck>;

export function stateBalance(
  context: CommandContext,
  stated: Stated,
  { gapCents = 0, unansweredPayday }: { gapCents?: number; unansweredPayday?: string },
): void {
  const check = { alsoHolds: [], explained: {}, date: context.today, createdAt: context.at, ...stated };
  context.put('balanceChecks', check);
  setGap(context, check, gapCents);
  if (unansweredPayday)
    answerCarry(context, unansweredPayday, { leftoverChoice: 'spend', overspendChoice: 'spend' });
}

export function withdrawBalance(context: CommandContext, id: string): void {
  const check = context.get('balanceChecks', id);
  if (check) setGap(context, check, 0);
  context.remove('balanceChecks', id);
}

export const balanceCheckCommands = {
  'balance.check': command(
    'Balance check',
    z.object({
      id: idField,
      statedCents: amountOrZeroField,
      alsoHolds: z.array(bucketField).max(BUCKETS.length).default([]),
      /** What is owed on credit cards. Without it, that is taken from imported statements. */
      cardCents: amountOrZeroField.optional(),
      ...gapFields,
      gapCents: gapFields.gapCents.unwrap(),
    }),
    ({ id, statedCents, alsoHolds: buckets, cardCents, ...gap }, context) => {
      if (context.peek('balanceChecks', id)) return;
      const alsoHolds = cardCents === undefined ? buckets : [...buckets, 'card' as const];
      stateBalance(context, { id, standing: 'recent', bucket: 'spend', statedCents, alsoHolds }, gap);
      const recent = standingChecks(context).filter(({ standing }) => standing === 'recent');
      for (const old of recent.slice(0, -RECENT_CHECKS))
        context.update('balanceChecks', old.id, { standing: 'old' });
    },
  ),

  'balance.undoCheck': command('Undo a balance check', z.object({ id: idField }), ({ id }, context) =>
    withdrawBalance(context, id),
  ),
};
