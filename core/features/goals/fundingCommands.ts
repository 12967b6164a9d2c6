import { z } from 'zod';
import { command, refuse } from '@/core/basics/commands/command';
import { amountField, idField } from '@/core/basics/commands/fields';
import { fundGoals } from './funding';
import type { GoalShare } from './records';
import { MOST_FUNDED } from './shareOut';

const PERCENT = 'Use whole numbers from 0 to 100.';

export function sharesProblem(shares: readonly GoalShare[]): string | null {
  const total = shares.reduce((sum, { percent }) => sum + percent, 0);
  return total === 100 ? null : `Shares must total 100. These come to ${total}.`;
}

export const fundingCommands = {
  'goals.shareOut': command(
    'Share out Goals money',
    z.object({ id: idField, amountCents: amountField }),
    ({ id, amountCents }, context) => {
      if (context.where('goalContributions', 'sourceId', id).length === 0)
        fundGoals(context, id, amountCents, context.today);
    },
  ),

  'goals.setFunding': command(
    'How goals fill',
    z.object({
      isOn: z.boolean(),
      shares: z
        .array(z.object({ goalId: idField, percent: z.int(PERCENT).min(0, PERCENT).max(100, PERCENT) }))
        .max(MOST_FUNDED)
        .nullable(),
    }),
    (funding, context) => {
      const problem = funding.shares && sharesProblem(funding.shares);
      if (problem) refuse('shares', problem);
      context.put('goalFundings', { id: context.userId, ...funding });
    },
  ),
};
