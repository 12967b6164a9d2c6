import { z } from 'zod';
import { type CommandContext, command } from '@/core/basics/commands/command';
import { amountField, dayField, idField, refuseFuture } from '@/core/basics/commands/fields';
import type { Id } from '@/core/basics/ids';
import { needUnspentGoal, settleGoal } from './upkeep';

const details = z.object({ id: idField, amountCents: amountField, date: dayField });

const recordContribution = (title: string, sign: 1 | -1) =>
  command(title, details.extend({ goalId: idField }), (entry, context) => {
    needUnspentGoal(context, entry.goalId);
    refuseFuture(entry.date, context);
    context.insert('goalContributions', {
      ...entry,
      amountCents: sign * entry.amountCents,
      sourceId: null,
      createdAt: context.at,
    });
    settleGoal(context, entry.goalId, 'amountCents');
  });

function setDeleted(context: CommandContext, id: Id, deleted: boolean): void {
  const stored = context.peek('goalContributions', id);
  if (!stored || stored.deleted === deleted) return;
  needUnspentGoal(context, stored.row.goalId);
  (deleted ? context.remove : context.restore)('goalContributions', id);
  settleGoal(context, stored.row.goalId);
}

export const contributionCommands = {
  'goal.contribute': recordContribution('Add to a goal', 1),

  'goal.takeBack': recordContribution('Take back from a goal', -1),

  'goalContribution.edit': command(
    'Edit a goal entry',
    details.partial({ amountCents: true, date: true }),
    ({ id, amountCents, date }, context) => {
      const entry = context.need('goalContributions', id, 'entry');
      needUnspentGoal(context, entry.goalId);
      refuseFuture(date, context);
      context.update('goalContributions', id, {
        date,
        amountCents: amountCents && amountCents * Math.sign(entry.amountCents),
      });
      settleGoal(context, entry.goalId, 'amountCents');
    },
  ),

  'goalContribution.delete': command('Delete a goal entry', z.object({ id: idField }), ({ id }, context) =>
    setDeleted(context, id, true),
  ),

  'goalContribution.restore': command(
    'Bring back a goal entry',
    z.object({ id: idField }),
    ({ id }, context) => setDeleted(context, id, false),
  ),
};
