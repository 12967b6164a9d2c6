import { z } from 'zod';
import { type Budget, command } from '@/core/commands/command';
import { amountField, dayField, idField, refuseFuture } from '@/core/commands/fields';
import type { Id } from '@/core/ids';
import { needUnspentGoal, settleGoal } from './upkeep';

const details = z.object({ id: idField, amountCents: amountField, date: dayField });

const recordContribution = (title: string, sign: 1 | -1) =>
  command(title, details.extend({ goalId: idField }), (entry, budget) => {
    needUnspentGoal(budget, entry.goalId);
    refuseFuture(entry.date, budget);
    budget.insert('goalContributions', {
      ...entry,
      amountCents: sign * entry.amountCents,
      createdAt: budget.at,
    });
    settleGoal(budget, entry.goalId, 'amountCents');
  });

function setDeleted(budget: Budget, id: Id, deleted: boolean): void {
  const stored = budget.peek('goalContributions', id);
  if (!stored || stored.deleted === deleted) return;
  needUnspentGoal(budget, stored.row.goalId);
  (deleted ? budget.remove : budget.restore)('goalContributions', id);
  settleGoal(budget, stored.row.goalId);
}

export const contributionCommands = {
  'goal.contribute': recordContribution('Add to a goal', 1),

  'goal.takeBack': recordContribution('Take back from a goal', -1),

  'goalContribution.edit': command(
    'Edit a goal entry',
    details.partial({ amountCents: true, date: true }),
    ({ id, amountCents, date }, budget) => {
      const entry = budget.need('goalContributions', id, 'entry');
      needUnspentGoal(budget, entry.goalId);
      refuseFuture(date, budget);
      budget.update('goalContributions', id, {
        date,
        amountCents: amountCents && amountCents * Math.sign(entry.amountCents),
      });
      settleGoal(budget, entry.goalId, 'amountCents');
    },
  ),

  'goalContribution.delete': command('Delete a goal entry', z.object({ id: idField }), ({ id }, budget) =>
    setDeleted(budget, id, true),
  ),

  'goalContribution.restore': command(
    'Bring back a goal entry',
    z.object({ id: idField }),
    ({ id }, budget) => setDeleted(budget, id, false),
  ),
};
