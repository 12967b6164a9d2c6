import { getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Id } from '@/core/ids';
import type { TableName } from '@/core/ledger/tables';
import { syncedTables, tableNames } from './tables';

const BOOKKEEPING = ['userId', 'version', 'deleted'];

export const columnSql = (field: string): string => `"${toSnakeCase(field)}"`;

/** Rows cross as JSON in their wire shape, so one statement can serve many tables and rows. */
function statementsFor(table: TableName) {
  const name = `"${getTableName(syncedTables[table])}"`;
  const columns = Object.entries(getTableColumns(syncedTables[table])).map(([field, column]) => ({
    field,
    name: columnSql(field),
    type: column.getSQLType(),
  }));
  const read = columns
    .filter(({ field }) => !BOOKKEEPING.includes(field))
    .map(({ field, name, type }) =>
      type.startsWith('timestamp')
        ? `to_char(t.${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${field}"`
        : `t.${name} as "${field}"`,
    );
  const written = columns.filter(({ field }) => field !== 'userId');
  return {
    select: sql.raw(
      `select '${table}' as "table", (select row_to_json(r) from (select ${read.join(', ')}) r) as "row", t.deleted from ${name} t`,
    ),
    insert: sql.raw(`insert into ${name} (user_id, ${written.map(({ name }) => name).join(', ')})`),
    upsert: sql.raw(
      `as r(${written.map(({ field, type }) => `"${field}" ${type}`).join(', ')}) ` +
        `on conflict (user_id, id) do update set ${written.map(({ name }) => `${name} = excluded.${name}`).join(', ')}`,
    ),
  };
}

const statements = new Map(tableNames.map((table) => [table, statementsFor(table)]));

/** Selects `Change`s. The condition may name the table's columns as `t.<column>`. */
export function selectChanges(table: TableName, userId: Id, condition: SQL): SQL {
  return sql`${statements.get(table)!.select} where t.user_id = ${userId} and ${condition}`;
}

export function upsertRows(table: TableName, userId: Id, rows: object[]): SQL {
  const { insert, upsert } = statements.get(table)!;
  return sql`${insert} select ${userId}::uuid, r.* from json_to_recordset(${JSON.stringify(rows)}::text::json) ${upsert}`;
}
