import { sql } from 'drizzle-orm';
import type { Id } from '@/core/ids';
import { createRowStore } from '@/core/ledger/rowStore';
import type { RowSource, TableName } from '@/core/ledger/tables';
import type { Transaction } from '../db/database';
import { readChanges } from './readChanges';
import { columnSql, selectChanges } from './rowSql';

interface Wanted {
  table: TableName;
  field: string;
  values: string[];
}

/**
 * Runs pure, synchronous rules against the database. A pass notes the rows it asked for and did not have;
 * one query loads them all, and the rules run again until a pass lacks nothing.
 */
export async function withLookUps<Result>(
  tx: Transaction,
  userId: Id,
  rules: (rows: RowSource) => Result,
): Promise<Result> {
  const { ledger, put } = createRowStore();
  const asked = new Set<string>();
  const wanted = new Map<string, Wanted>();

  function want(table: TableName, field: string, value: string): void {
    const column = `${table}.${field}`;
    if (asked.has(`${column}=${value}`)) return;
    asked.add(`${column}=${value}`);
    if (!wanted.has(column)) wanted.set(column, { table, field, values: [] });
    wanted.get(column)!.values.push(value);
  }

  const rows: RowSource = {
    peek(table, id) {
      const loaded = ledger.peek(table, id);
      if (!loaded) want(table, 'id', id);
      return loaded;
    },
    where(table, field, value) {
      want(table, field, value);
      return ledger.where(table, field, value);
    },
  };

  for (;;) {
    try {
      const result = rules(rows);
      if (wanted.size === 0) return result;
    } catch (error) {
      // A pass that lacked rows may have failed for that reason alone.
      if (wanted.size === 0) throw error;
    }
    const selects = [...wanted.values()].map(({ table, field, values }) =>
      selectChanges(table, userId, sql`t.${sql.raw(columnSql(field))} in ${values}`),
    );
    wanted.clear();
    (await readChanges(tx, selects)).forEach(put);
  }
}
