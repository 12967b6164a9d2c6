import { sql } from 'drizzle-orm';
import type { Refusal } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import type { RowSource, TableName } from '@/core/basics/ledger/tables';
import type { Outcome } from '@/core/basics/sync/protocol';
import type { DatabaseTransaction } from '../db/database';
import { runFor } from '../db/statements';
import { fromStored, layouts, type StoredRow } from './storedRows';

type Source = TableName | 'outcomes';

interface LookUp {
  source: Source;
  field: string;
  values: string[];
}

/** A user's rows, and the outcomes of their commands. */
export interface Stored extends RowSource {
  outcomeOf(commandId: Id): Outcome | undefined;
}

export class TooManyRows extends Error {}

const SOURCES = {
  ...layouts,
  outcomes: { name: 'command_outcomes', fields: [{ field: 'id', column: 'id', type: 'uuid' }] },
};

const FOUND = { userId: sql<Id>`"userId"`, source: sql<Source>`source`, row: sql<StoredRow>`"row"` };

/** `offset 0` makes it one index search for each value. Else the planner may read all of the user's rows. */
function selectMatches({ source, field }: LookUp, index: number): string {
  const { column, type } = SOURCES[source].fields.find((each) => each.field === field)!;
  return `select '${source}' as source, to_json(t) as row
    from json_array_elements_text(asked.lists -> ${index}) sought,
      lateral (select * from ${SOURCES[source].name} where user_id = asked."userId" and "${column}" = sought::${type} offset 0) t`;
}

function find(tx: DatabaseTransaction, userId: Id, lookUps: LookUp[], most: number | null) {
  return runFor(
    tx,
    `find ${lookUps.map(({ source, field }) => `${source}.${field}`).join()}`,
    (db, asks) =>
      db.select(FOUND).from(
        sql`json_to_recordset(${asks}) as asked("userId" uuid, lists json, most int),
          lateral (${sql.raw(lookUps.map(selectMatches).join(' union all '))} limit asked.most) found`,
      ),
    { userId, lists: lookUps.map(({ values }) => values), most },
  );
}

/**
 * Runs pure, synchronous rules against the database. A look-up of a row that is not loaded yet finds nothing and is
 * noted. One query then loads all that were noted, and the rules run again, until they lack no row.
 */
export async function withLookUps<Result>(
  tx: DatabaseTransaction,
  userId: Id,
  rules: (stored: Stored) => Result,
  mostRows = Infinity,
): Promise<Result> {
  const { ledger, put } = createRowStore();
  const outcomes = new Map<Id, Outcome>();
  const asked = new Set<string>();
  const noted = new Map<string, LookUp>();
  let loaded = 0;

  function note(source: Source, field: string, value: string): undefined {
    const column = `${source}.${field}`;
    if (asked.has(`${column}=${value}`)) return;
    asked.add(`${column}=${value}`);
    if (!noted.has(column)) noted.set(column, { source, field, values: [] });
    noted.get(column)!.values.push(value);
  }

  /** Answers whether it found any row. */
  async function loadNoted(): Promise<boolean> {
    if (noted.size === 0) return false;
    const found = await find(tx, userId, [...noted.values()], mostRows < Infinity ? mostRows + 1 : null);
    noted.clear();
    if ((loaded += found.length) > mostRows) throw new TooManyRows();
    for (const { source, row } of found) {
      if (source !== 'outcomes') put(fromStored(source, row));
      else outcomes.set(row.id as Id, { id: row.id as Id, refusal: row.refusal as Refusal | null });
    }
    return found.length > 0;
  }

  const stored: Stored = {
    outcomeOf: (id) => outcomes.get(id) ?? note('outcomes', 'id', id),
    peek: (table, id) => ledger.peek(table, id) ?? note(table, 'id', id),
    where(table, field, value) {
      note(table, field, value);
      return ledger.where(table, field, value);
    },
  };

  for (;;) {
    let result: Result;
    try {
      result = rules(stored);
    } catch (error) {
      // They may have failed only for lack of a row.
      if (await loadNoted()) continue;
      throw error;
    }
    if (!(await loadNoted())) return result;
  }
}
