import type { Id } from '@/core/basics/ids';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import type { Change, RowSource, TableName } from '@/core/basics/ledger/tables';
import type { DatabaseTransaction } from '../db/database';
import type { Sql } from '../db/query';
import { readChanges } from './readChanges';
import { selectHaving } from './rowSql';

export interface LookUps {
  /** Answers from the rows added so far, and notes each question that the database has not been asked. */
  rows: RowSource;
  /** The selects for the questions noted since the last call. */
  takeUnasked(): Sql[];
  add(change: Change): void;
}

export function createLookUps(userId: Id): LookUps {
  const { ledger, put } = createRowStore();
  const asked = new Set<string>();
  const unasked = new Map<string, { table: TableName; field: string; values: string[] }>();

  function ask(table: TableName, field: string, value: string): void {
    const column = `${table}.${field}`;
    if (asked.has(`${column}=${value}`)) return;
    asked.add(`${column}=${value}`);
    if (!unasked.has(column)) unasked.set(column, { table, field, values: [] });
    unasked.get(column)!.values.push(value);
  }

  return {
    add: put,
    rows: {
      peek(table, id) {
        const loaded = ledger.peek(table, id);
        if (!loaded) ask(table, 'id', id);
        return loaded;
      },
      where(table, field, value) {
        ask(table, field, value);
        return ledger.where(table, field, value);
      },
    },
    takeUnasked() {
      const questions = [...unasked.values()];
      unasked.clear();
      return questions.map(({ table, field, values }) => selectHaving(table, userId, field, values));
    },
  };
}

/** Runs pure, synchronous rules against the database: again and again, until a pass lacks no row. */
export async function withLookUps<Result>(
  tx: DatabaseTransaction,
  userId: Id,
  rules: (rows: RowSource) => Result,
): Promise<Result> {
  const { rows, takeUnasked, add } = createLookUps(userId);
  for (;;) {
    let unasked: Sql[];
    try {
      const result = rules(rows);
      unasked = takeUnasked();
      if (unasked.length === 0) return result;
    } catch (error) {
      // A pass that lacked rows may have failed for that reason alone.
      unasked = takeUnasked();
      if (unasked.length === 0) throw error;
    }
    (await readChanges(tx, unasked)).forEach(add);
  }
}
