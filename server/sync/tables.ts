import type { PgTable } from 'drizzle-orm/pg-core';
import type { TableName, Tables } from '@/core/basics/ledger/tables';
import { balanceCheckTables } from '../db/schema/balanceChecks';
import { bankTables } from '../db/schema/bank';
import { billTables } from '../db/schema/bills';
import { budgetTables } from '../db/schema/budget';
import { familyTables } from '../db/schema/family';
import { gameTables } from '../db/schema/game';
import { goalTables } from '../db/schema/goals';
import { jobTables } from '../db/schema/jobs';
import { planTables } from '../db/schema/plans';
import { rothTables } from '../db/schema/roth';
import { tabTables } from '../db/schema/tabs';

/** The type makes the compiler check each table against its record in core. */
export const syncedTables: { [Table in TableName]: PgTable & { $inferSelect: Tables[Table] } } = {
  ...budgetTables,
  ...jobTables,
  ...balanceCheckTables,
  ...billTables,
  ...gameTables,
  ...goalTables,
  ...rothTables,
  ...tabTables,
  ...planTables,
  ...bankTables,
  ...familyTables,
};

export const tableNames = Object.keys(syncedTables) as TableName[];
