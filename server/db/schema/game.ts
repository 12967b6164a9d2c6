import { boolean, date, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { CELEBRATION_STYLES } from '@/core/features/game/records';
import { instant, syncedColumns, syncedKeys } from './synced';

export const celebrationStyle = pgEnum('celebration_style', CELEBRATION_STYLES);

export const achievements = pgTable(
  'achievements',
  { ...syncedColumns(), code: text().notNull(), earnedOn: date().notNull(), earnedAt: instant().notNull() },
  (table) => syncedKeys('achievements', table),
);

export const playedCelebrations = pgTable(
  'played_celebrations',
  { ...syncedColumns(), playedAt: instant().notNull() },
  (table) => syncedKeys('played_celebrations', table),
);

export const gameSettings = pgTable(
  'game_settings',
  {
    ...syncedColumns(),
    celebrations: celebrationStyle().notNull(),
    haptics: boolean().notNull(),
    paydayReminder: boolean().notNull(),
    deadlineReminder: boolean().notNull(),
  },
  (table) => syncedKeys('game_settings', table),
);

export const gameTables = { achievements, playedCelebrations, gameSettings };
