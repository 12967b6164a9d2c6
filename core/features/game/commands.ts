import { z } from 'zod';
import { command } from '@/core/basics/commands/command';
import { idField, textField } from '@/core/basics/commands/fields';
import { ACCENTS, FLAME_STYLES } from '@/core/basics/look/styles';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { achievementId, claimFor } from './badges';
import { BADGE_CODES, badgeOf } from './catalogue';
import { playedId } from './celebrations';
import { habitCommands } from './habitCommands';
import { moveCommands } from './moveCommands';
import { CELEBRATION_STYLES } from './records';
import { USUAL_CHOICES } from './settings';

const claim = z.object({ code: z.enum(BADGE_CODES), about: z.array(idField).max(12) });

export const gameCommands = {
  ...moveCommands,
  ...habitCommands,

  // A device may lack another's entries, so a claim is only a request to run the rule. The server runs it on
  // every device's rows, which is the one time that it reads a user's history, and drops a claim that fails.
  'badges.claim': command(
    'New badge',
    z.object({ claims: z.array(claim).max(BADGE_CODES.length) }),
    ({ claims }, context) => {
      for (const { code, about } of claims) {
        const [id, badge] = [achievementId(code), badgeOf(code)];
        if (context.peek('achievements', id)) continue;
        const proven = claimFor(badge, ledgerOf(badge.measure.evidence(context, about)), context.today);
        if (proven)
          context.insert('achievements', {
            id,
            code,
            earnedOn: proven.earnedOn,
            earnedAt: context.at,
            provenAt: context.at,
          });
      }
    },
  ),

  'celebration.markPlayed': command(
    'Celebration',
    z.object({ key: textField('Name the celebration.') }),
    ({ key }, context) =>
      void context.insert('playedCelebrations', { id: playedId(key), playedAt: context.at }),
  ),

  'game.setChoices': command(
    'Celebrations and reminders',
    z
      .object({
        celebrations: z.enum(CELEBRATION_STYLES),
        haptics: z.boolean(),
        paydayReminder: z.boolean(),
        deadlineReminder: z.boolean(),
        billReminder: z.boolean(),
        checkInReminder: z.boolean(),
        flameStyle: z.enum(FLAME_STYLES),
        accent: z.enum(ACCENTS),
      })
      .partial(),
    (choices, context) => {
      context.insert('gameSettings', { id: context.userId, ...USUAL_CHOICES });
      context.update('gameSettings', context.userId, choices);
    },
  ),
};
