import { boolean, date, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { GOAL_ICONS, GOAL_STATUSES, type GoalShare, STARTING_SOURCES } from '@/core/features/goals/records';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { childOf, instant, lookUpBy, syncedColumns, syncedKeys, validAmount } from './synced';

export const goalStatus = pgEnum('goal_status', GOAL_STATUSES);
export const goalStartingSource = pgEnum('goal_starting_source', STARTING_SOURCES);

export const goals = pgTable(
  'goals',
  {
    ...syncedColumns(),
    name: text().notNull(),
    targetCents: integer().notNull(),
    startingCents: integer().notNull(),
    startingSource: goalStartingSource().notNull(),
    targetDate: date(),
    icon: text({ enum: GOAL_ICONS }).notNull(),
    status: goalStatus().notNull(),
    completedAt: instant(),
    completedOn: date(),
    createdOn: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...syncedKeys('goals', table),
    lookUpBy('goals_status', table, table.status),
    validAmount('goals_target', table.targetCents),
    validAmount('goals_starting', table.startingCents, 0),
  ],
);

export const goalContributions = pgTable(
  'goal_contributions',
  {
    ...syncedColumns(),
    goalId: uuid().notNull(),
    amountCents: integer().notNull(),
    date: date().notNull(),
    sourceId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...syncedKeys('goal_contributions', table),
    ...childOf('goal_contributions_goal', table, table.goalId, goals),
    lookUpBy('goal_contributions_source', table, table.sourceId),
    lookUpBy('goal_contributions_date', table, table.date),
    validAmount('goal_contributions', table.amountCents, -MAX_CENTS),
  ],
);

export const goalFundings = pgTable(
  'goal_fundings',
  { ...syncedColumns(), isOn: boolean().notNull(), shares: jsonb().$type<GoalShare[]>() },
  (table) => syncedKeys('goal_fundings', table),
);

export const goalTables = { goals, goalContributions, goalFundings };
