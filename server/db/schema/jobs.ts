import { boolean, date, integer, jsonb, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { JOB_STATUSES, type MovedPayday } from '@/core/features/jobs/records';
import { payFrequency, semimonthlyDays } from './budget';
import { syncedColumns, syncedKeys, validAmount } from './synced';

export const jobStatus = pgEnum('job_status', JOB_STATUSES);

export const jobs = pgTable(
  'jobs',
  {
    ...syncedColumns(),
    name: text().notNull(),
    status: jobStatus().notNull(),
    payFrequency: payFrequency().notNull(),
    semimonthlyDays: semimonthlyDays().notNull(),
    usualCents: integer(),
    isAllowance: boolean().notNull(),
    anchorOn: date(),
    setAfter: date(),
    movedPaydays: jsonb().$type<MovedPayday[]>().notNull(),
    keptDespiteDays: integer(),
  },
  (table) => [...syncedKeys('jobs', table), validAmount('jobs', table.usualCents)],
);

export const jobTables = { jobs };
