import { type SQL, sql } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import type { RowSource, TableName } from '@/core/basics/ledger/tables';
import type { DatabaseTransaction } from '../db/database';
import { type Selected, selectRows, unionOf } from './readChanges';
import { fromStored, layouts } from './storedRows';

interface LookUp {
  table: TableName;
  field: string;
  values: string[];
}

export class TooManyRows extends Error {}

/** One index search for each value. Given them as a list, the planner may read all of the user's rows instead. */
function selectMatches(userId: Id, { table, field, values }: LookUp): SQL {
  const { column, type } = layouts[table].fields.find((each) => each.field === field)!;
  const match = selectRows(table, userId, sql.raw(`t."${column}" = sought::${type}`));
  return sql`select hit.* from unnest(${sql.param(values)}::text[]) sought, lateral (${match} offset 0) hit`;
}

/**
 * Runs pure, synchronous rules against the database. A look-up of a row that is not loaded yet finds nothing and is
 * noted. One query then loads all that were noted, and the rules run again, until they lack no row.
 */
export async function withLookUps<Result>(
  tx: DatabaseTransaction,
  userId: Id,
  rules: (rows: RowSource) => Result,
  mostRows = Number.MAX_SAFE_INTEGER - 1,
): Promise<Result> {
  const { ledger, put } = createRowStore();
  const asked = new Set<string>();
  const noted = new Map<string, LookUp>();
  let loaded = 0;

  function note(table: TableName, field: string, value: string): void {
    const column = `${table}.${field}`;
    if (asked.has(`${column}=${value}`)) return;
    asked.add(`${column}=${value}`);
    if (!noted.has(column)) noted.set(column, { table, field, values: [] });
    noted.get(column)!.values.push(value);
  }

  /** Answers whether it found any row. */
  async function loadNoted(): Promise<boolean> {
    if (noted.size === 0) return false;
    const selects = [...noted.values()].map((lookUp) => selectMatches(userId, lookUp));
    noted.clear();
    const { rows } = await tx.execute<Selected>(sql`${unionOf(selects)} limit ${mostRows - loaded + 1}`);
    if ((loaded += rows.length) > mostRows) throw new TooManyRows();
    for (const { table, row } of rows) put(fromStored(table, row));
    return rows.length > 0;
  }

  const rows: RowSource = {
    peek(table, id) {
      const found = ledger.peek(table, id);
      if (!found) note(table, 'id', id);
      return found;
    },
    where(table, field, value) {
      note(table, field, value);
      return ledger.where(table, field, value);
    },
  };

  for (;;) {
    let result: Result;
    try {
      result = rules(rows);
    } catch (error) {
      // They may have failed only for lack of a row.
      if (await loadNoted()) continue;
      throw error;
    }
    if (!(await loadNoted())) return result;
  }
}
