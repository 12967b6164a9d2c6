import { getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Id } from '@/core/ids';
import type { TableName } from '@/core/ledger/tables';
import { syncedTables, tableNames } from './tables';

const BOOKKEEPING = ['userId', 'version', 'deleted'];

const columnSql = (field: string): string => `"${toSnakeCase(field)}"`;

export const asJson = (value: unknown): SQL => sql`${JSON.stringify(value)}::text::json`;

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
    matches: new Map(columns.map(({ field, name, type }) => [field, sql.raw(`t.${name} = sought::${type}`)])),
    select: sql.raw(
      `select '${table}' as "table", row_to_json(r) as "row", t.deleted from ${name} t, lateral (select ${read.join(', ')}) r`,
    ),
    insert: sql.raw(`insert into ${name} (user_id, ${written.map(({ name }) => name).join(', ')})`),
    record: sql.raw(`r(${written.map(({ field, type }) => `"${field}" ${type}`).join(', ')})`),
    replace: sql.raw(
      `on conflict (user_id, id) do update set ${written.map(({ name }) => `${name} = excluded.${name}`).join(', ')}`,
    ),
  };
}

const statements = new Map(tableNames.map((table) => [table, statementsFor(table)]));

export const unionOf = (selects: SQL[]): SQL => sql.join(selects, sql` union all `);

/** Selects `Change`s. The condition may name the table's columns as `t.<column>`. */
export function selectChanges(table: TableName, userId: Id | SQL, condition: SQL): SQL {
  return sql`${statements.get(table)!.select} where t.user_id = ${userId} and ${condition}`;
}

/** Runs `select` once for each value, as `sought`. `offset 0` stops the planner from scanning the user's history instead. */
export function selectEach(values: string[], select: SQL): SQL {
  return sql`select hit.* from json_array_elements_text(${asJson(values)}) sought, lateral (${select} offset 0) hit`;
}

export function selectHaving(table: TableName, userId: Id, field: string, values: string[]): SQL {
  return selectEach(values, selectChanges(table, userId, statements.get(table)!.matches.get(field)!));
}

export function upsertRows(table: TableName, userId: Id, rows: object[], condition: SQL): SQL {
  const { insert, record, replace } = statements.get(table)!;
  return sql`${insert} select ${userId}::uuid, r.* from json_to_recordset(${asJson(rows)}) as ${record} where ${condition} ${replace}`;
}
