import { z } from 'zod';
import { command } from '@/core/basics/commands/command';
import { dayField, idField, textField } from '@/core/basics/commands/fields';
import { ACCENTS, FLAME_STYLES } from '@/core/basics/look/styles';
import { achievementId } from './badges';
import { BADGE_CODES, badgeOf } from './catalogue';
import { playedId } from './celebrations';
import { habitCommands } from './habitCommands';
import { moveCommands } from './moveCommands';
import { CELEBRATION_STYLES } from './records';
import { USUAL_CHOICES } from './settings';

const claim = z.object({
  code: z.enum(BADGE_CODES),
  about: z.array(idField).max(12),
  earnedOn: dayField.optional(),
});

const celebrationKey = textField('Name the celebration.');

export const gameCommands = {
  ...moveCommands,
  ...habitCommands,

  // It only writes down when a badge was first seen. Whether one is held is worked out from the rows wherever it is
  // shown, so the server checks no more than the entry that a claim names, and never reads a history.
  'badges.claim': command(
    'New badge',
    z.object({ claims: z.array(claim).max(BADGE_CODES.length) }),
    ({ claims }, context) => {
      for (const { code, about, earnedOn = context.today } of claims) {
        const id = achievementId(code);
        const written = context.get('achievements', id);
        if (written && (written.provenAt === null || written.earnedOn >= earnedOn)) continue;
        if (!about[0] || !context.get(badgeOf(code).measure.table, about[0])) continue;
        const earnedAt = written?.earnedAt ?? context.at;
        context.put('achievements', { id, code, earnedOn, earnedAt, provenAt: context.at });
      }
    },
  ),

  'celebration.markPlayed': command(
    'Celebration',
    z.object({ key: celebrationKey, also: z.array(celebrationKey).max(100).optional() }),
    ({ key, also = [] }, context) => {
      for (const played of [key, ...also])
        context.insert('playedCelebrations', { id: playedId(played), playedAt: context.at });
    },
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
