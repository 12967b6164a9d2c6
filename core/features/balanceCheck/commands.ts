import { z } from 'zod';
import { type CommandContext, command } from '@/core/basics/commands/command';
import { amountOrZeroField, dayField, idField } from '@/core/basics/commands/fields';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { flowsFrom, noCardFlows } from '@/core/features/bank/cards';
import { MOST_IDS } from '@/core/features/bank/records';
import { bucketField } from '@/core/features/buckets/bucketField';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { answerCarry } from '@/core/features/period/commands';
import { recentChecks } from './checks';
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
  const blank = { alsoHolds: [], explained: {}, shifts: {}, cardFlows: noCardFlows(), spentUnmoved: {} };
  const check = { ...blank, date: context.today, createdAt: context.at, ...stated };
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
      // The rest of what the gap was worked out from, which later news of cards and moves builds on.
      imported: z
        .object({
          cards: z.array(z.object({ id: idField, cents: z.int() })).max(MOST_IDS),
          onTheWayCents: z.int(),
        })
        .default({ cards: [], onTheWayCents: 0 }),
      spentUnmoved: z.object({ save: z.int(), invest: z.int(), goals: z.int() }).partial().default({}),
    }),
    ({ id, statedCents, alsoHolds: buckets, cardCents, imported, spentUnmoved, ...gap }, context) => {
      if (context.peek('balanceChecks', id)) return;
      const alsoHolds = cardCents === undefined ? buckets : [...buckets, 'card' as const];
      const stated = { id, statedCents, alsoHolds, cardFlows: flowsFrom(imported), spentUnmoved };
      stateBalance(context, { ...stated, standing: 'recent', bucket: 'spend' }, gap);
      for (const old of recentChecks(context).slice(0, -RECENT_CHECKS))
        context.update('balanceChecks', old.id, { standing: 'old' });
    },
  ),

  'balance.undoCheck': command('Undo a balance check', z.object({ id: idField }), ({ id }, context) =>
    withdrawBalance(context, id),
  ),
};
