import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Id } from '@/core/ids';
import type { TableName } from '@/core/ledger/tables';
import type { Sql } from '../db/query';
import { syncedTables, tableNames } from './tables';

const BOOKKEEPING = ['userId', 'version', 'deleted'];

/** Rows cross as JSON in their wire shape, so one statement can serve many tables and rows. */
function statementsFor(table: TableName) {
  const name = `"${getTableName(syncedTables[table])}"`;
  const columns = Object.entries(getTableColumns(syncedTables[table])).map(([field, column]) => ({
    field,
    name: `"${toSnakeCase(field)}"`,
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
    matches: new Map(columns.map(({ field, name, type }) => [field, `t.${name} = sought::${type}`])),
    select: `select '${table}' as "table", row_to_json(r) as "row", t.deleted from ${name} t, lateral (select ${read.join(', ')}) r`,
    insert: `insert into ${name} (user_id, ${written.map(({ name }) => name).join(', ')})`,
    record: `r(${written.map(({ field, type }) => `"${field}" ${type}`).join(', ')})`,
    replace: `on conflict (user_id, id) do update set ${written.map(({ name }) => `${name} = excluded.${name}`).join(', ')}`,
  };
}

const statements = new Map(tableNames.map((table) => [table, statementsFor(table)]));

export function asJson(value: unknown): Sql {
  return (bind) => `${bind(JSON.stringify(value))}::text::json`;
}

export function unionOf(selects: Sql[]): Sql {
  return (bind) => selects.map((select) => select(bind)).join(' union all ');
}

/** Selects `Change`s. The condition may name the table's columns as `t.<column>`. */
export function selectChanges(table: TableName, userId: Id, condition: string): Sql {
  return (bind) => `${statements.get(table)!.select} where t.user_id = ${bind(userId)} and ${condition}`;
}

/** Runs `select` once for each value, as `sought`. `offset 0` stops the planner from scanning the user's history instead. */
export function selectEach(values: string[], select: Sql): Sql {
  return (bind) =>
    `select hit.* from json_array_elements_text(${asJson(values)(bind)}) sought, lateral (${select(bind)} offset 0) hit`;
}

export function selectHaving(table: TableName, userId: Id, field: string, values: string[]): Sql {
  return selectEach(values, selectChanges(table, userId, statements.get(table)!.matches.get(field)!));
}

/** Writes the rows for the user in `owners`, a relation with one `id` or none. */
export function upsertRows(table: TableName, rows: object[], owners: string): Sql {
  const { insert, record, replace } = statements.get(table)!;
  return (bind) =>
    `${insert} select ${owners}.id, r.* from ${owners}, json_to_recordset(${asJson(rows)(bind)}) as ${record}
     where exists (select from ${owners}) ${replace}`;
}
