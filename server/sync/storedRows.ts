import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Change, TableName } from '@/core/basics/ledger/tables';
import { syncedTables, tableNames } from './tables';

/** A row as the database has it, by column name. */
export type StoredRow = Record<string, unknown>;

interface TableLayout {
  /** Quoted, for use in a statement. */
  name: string;
  fields: { field: string; column: string; type: string; isInstant: boolean }[];
}

const BOOKKEEPING = ['userId', 'version', 'deleted'];

function describe(table: TableName): TableLayout {
  const fields = Object.entries(getTableColumns(syncedTables[table]))
    .filter(([field]) => !BOOKKEEPING.includes(field))
    .map(([field, column]) => {
      const type = column.getSQLType();
      return { field, column: toSnakeCase(column.name), type, isInstant: type.startsWith('timestamp') };
    });
  return { name: `"${getTableName(syncedTables[table])}"`, fields };
}

export const layouts = Object.fromEntries(tableNames.map((table) => [table, describe(table)])) as Record<
  TableName,
  TableLayout
>;

export function fromStored(table: TableName, stored: StoredRow): Change {
  const row: StoredRow = {};
  for (const { field, column, isInstant } of layouts[table].fields) {
    const value = stored[column];
    row[field] = isInstant && value ? new Date(value as string).toISOString() : value;
  }
  return { table, row: row as unknown as Change['row'], deleted: stored.deleted as boolean };
}

export function toStored({ table, row, deleted }: Change, userId: string, version: number): StoredRow {
  const stored: StoredRow = { user_id: userId, version, deleted };
  for (const { field, column } of layouts[table].fields) stored[column] = row[field as keyof typeof row];
  return stored;
}
