import { z } from 'zod';
import { command } from '@/core/commands/command';
import { idField, textField } from '@/core/commands/fields';
import { ledgerOf } from '@/core/ledger/rowStore';
import { achievementId, claimFor } from './badges';
import { BADGE_CODES, badgeOf } from './catalogue';
import { playedId } from './celebrations';
import { CELEBRATION_STYLES } from './records';
import { USUAL_CHOICES } from './settings';

const claim = z.object({ code: z.enum(BADGE_CODES), about: z.array(idField).max(12) });

export const gameCommands = {
  // A device may lack another's entries, so a claim is only a request to run the rule. The server runs it on
  // every device's rows, which is the one time that it reads a user's history, and drops a claim that fails.
  'badges.claim': command(
    'New badge',
    z.object({ claims: z.array(claim).max(BADGE_CODES.length) }),
    ({ claims }, budget) => {
      for (const { code, about } of claims) {
        const [id, badge] = [achievementId(code), badgeOf(code)];
        if (budget.peek('achievements', id)) continue;
        const proven = claimFor(badge, ledgerOf(badge.measure.evidence(budget, about)), budget.today);
        if (proven)
          budget.insert('achievements', { id, code, earnedOn: proven.earnedOn, earnedAt: budget.at });
      }
    },
  ),

  'celebration.markPlayed': command(
    'Celebration',
    z.object({ key: textField('Name the celebration.') }),
    ({ key }, budget) => void budget.insert('playedCelebrations', { id: playedId(key), playedAt: budget.at }),
  ),

  'game.setChoices': command(
    'Celebrations and reminders',
    z
      .object({
        celebrations: z.enum(CELEBRATION_STYLES),
        haptics: z.boolean(),
        paydayReminder: z.boolean(),
        deadlineReminder: z.boolean(),
      })
      .partial(),
    (choices, budget) => {
      budget.insert('gameSettings', { id: budget.userId, ...USUAL_CHOICES });
      budget.update('gameSettings', budget.userId, choices);
    },
  ),
};
