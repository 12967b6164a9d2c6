import { boolean, date, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { ACCENTS, FLAME_STYLES } from '@/core/basics/look/styles';
import { CELEBRATION_STYLES, CHALLENGE_KINDS, CHECK_IN_ANSWERS } from '@/core/features/game/records';
import { CATEGORIES } from '@/core/features/spending/records';
import { instant, syncedColumns, syncedKeys } from './synced';

export const celebrationStyle = pgEnum('celebration_style', CELEBRATION_STYLES);

export const achievements = pgTable(
  'achievements',
  {
    ...syncedColumns(),
    code: text().notNull(),
    earnedOn: date().notNull(),
    earnedAt: instant().notNull(),
    provenAt: instant(),
  },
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
    billReminder: boolean().notNull().default(true),
    checkInReminder: boolean().notNull().default(false),
    flameStyle: text({ enum: FLAME_STYLES }).notNull().default('classic'),
    accent: text({ enum: ACCENTS }).notNull().default('aubergine'),
  },
  (table) => syncedKeys('game_settings', table),
);

export const checkIns = pgTable(
  'check_ins',
  {
    ...syncedColumns(),
    date: date().notNull(),
    answer: text({ enum: CHECK_IN_ANSWERS }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => syncedKeys('check_ins', table),
);

export const challenges = pgTable(
  'challenges',
  {
    ...syncedColumns(),
    kind: text({ enum: CHALLENGE_KINDS }).notNull(),
    startsOn: date().notNull(),
    endsOn: date().notNull(),
    target: integer().notNull(),
    category: text({ enum: CATEGORIES }),
    createdAt: instant().notNull(),
  },
  (table) => syncedKeys('challenges', table),
);

export const gameTables = { achievements, playedCelebrations, gameSettings, checkIns, challenges };
