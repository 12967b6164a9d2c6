import { type Column, getTableColumns, getTableName, is } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { PgEnumColumn } from 'drizzle-orm/pg-core';
import type { Id } from '@/core/basics/ids';
import type { TableName } from '@/core/basics/ledger/tables';
import { asJson, selectEach, type Sql } from '../db/query';
import { syncedTables, tableNames } from './tables';

const BOOKKEEPING = ['userId', 'version', 'deleted'];

/** A value's JSON text, and the quote that it still lacks. The slow `to_json` is spared what needs no escaping. */
function textOf(column: Column, value: string): { text: string; quote: string } {
  const type = column.getSQLType();
  if (type === 'integer') return { text: value, quote: '' };
  if (type === 'uuid' || is(column, PgEnumColumn)) return { text: value, quote: '"' };
  if (!type.startsWith('timestamp')) return { text: `to_json(${value})`, quote: '' };
  return { text: `to_char(${value} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`, quote: '"' };
}

/** Steps out of a string literal among `concat`'s arguments, to put a value in as JSON. */
function jsonSlot(column: Column, value: string): string {
  const { text, quote } = textOf(column, value);
  return column.notNull
    ? `${quote}', ${text}, '${quote}`
    : `', coalesce('${quote}' || ${text}::text || '${quote}', 'null'), '`;
}

/**
 * Rows cross as JSON in their wire shape, so one statement can serve many tables and rows.
 * `concat` writes them in about half the time of `row_to_json`.
 */
function statementsFor(table: TableName) {
  const name = `"${getTableName(syncedTables[table])}"`;
  const columns = Object.entries(getTableColumns(syncedTables[table])).map(([field, column]) => ({
    field,
    column,
    name: `"${toSnakeCase(field)}"`,
    type: column.getSQLType(),
  }));
  const fields = columns
    .filter(({ field }) => !BOOKKEEPING.includes(field))
    .map(({ field, column, name }) => `"${field}":${jsonSlot(column, `t.${name}`)}`);
  const written = columns.filter(({ field }) => field !== 'userId');
  return {
    matches: new Map(columns.map(({ field, name, type }) => [field, `t.${name} = sought::${type}`])),
    select: `select concat('{"table":"${table}","row":{${fields.join()}},"deleted":', t.deleted::text, '}') as json from ${name} t`,
    insert: `insert into ${name} (user_id, ${written.map(({ name }) => name).join(', ')})`,
    record: `r(${written.map(({ field, type }) => `"${field}" ${type}`).join(', ')})`,
    replace: `on conflict (user_id, id) do update set ${written.map(({ name }) => `${name} = excluded.${name}`).join(', ')}`,
  };
}

const statements = new Map(tableNames.map((table) => [table, statementsFor(table)]));

export function unionOf(selects: Sql[]): Sql {
  return (bind) => selects.map((select) => select(bind)).join(' union all ');
}

/** Selects each `Change` as `json`. The condition may name the table's columns as `t.<column>`. */
export function selectChanges(table: TableName, userId: Id, condition: string): Sql {
  return (bind) => `${statements.get(table)!.select} where t.user_id = ${bind(userId)} and ${condition}`;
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
