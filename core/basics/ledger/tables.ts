import type { BankTables } from '@/core/features/bank/records';
import type { BillTables } from '@/core/features/bills/records';
import type { BucketTables } from '@/core/features/buckets/records';
import type { FamilyTables } from '@/core/features/family/records';
import type { GameTables } from '@/core/features/game/records';
import type { GoalTables } from '@/core/features/goals/records';
import type { IncomeTables } from '@/core/features/income/records';
import type { PlanTables } from '@/core/features/plans/records';
import type { ProfileTables } from '@/core/features/profile/records';
import type { RothTables } from '@/core/features/roth/records';
import type { SpendingTables } from '@/core/features/spending/records';
import type { TabTables } from '@/core/features/tabs/records';
import type { BalanceCheckTables } from '@/core/features/balanceCheck/records';
import type { JobTables } from '@/core/features/jobs/records';

/** Every kind of row that a user's devices and the server share. */
export type Tables = ProfileTables &
  JobTables &
  IncomeTables &
  BalanceCheckTables &
  SpendingTables &
  BucketTables &
  BillTables &
  GameTables &
  GoalTables &
  RothTables &
  TabTables &
  PlanTables &
  BankTables &
  FamilyTables;

export type TableName = keyof Tables;
export type Field<Table extends TableName> = keyof Tables[Table] & string;

/** A whole row and whether it is deleted. A tombstone keeps its fields, so that a delete can be undone. */
export interface Change<Table extends TableName = TableName> {
  table: Table;
  row: Tables[Table];
  deleted: boolean;
}

export const rowKey = (table: TableName, id: string): string => `${table}/${id}`;
export const changeKey = (change: Change): string => rowKey(change.table, change.row.id);

/** The narrow look-ups that a command may make. The server answers each from an index. */
export interface RowSource {
  /** By id, tombstones included. */
  peek<Table extends TableName>(table: Table, id: string): Change<Table> | undefined;
  /** The live rows with this value in a field, in no particular order. */
  where<Table extends TableName>(table: Table, field: Field<Table>, value: string): readonly Tables[Table][];
}
