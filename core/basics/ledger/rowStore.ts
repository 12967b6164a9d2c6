import type { Block } from './blocks';
import { type Columns, idsBy } from './columns';
import { createFigureCache } from './figureCache';
import type { Groups, Ledger, Tally } from './ledger';
import { createTableRows, type TableRows } from './tableRows';
import type { Change, Field, TableName, Tables } from './tables';

interface TableState {
  rows: TableRows;
  revision: number;
  tallies: Map<Tally<TableName, unknown>, unknown>;
  /** For each field, the ids of the live rows with each value. */
  indexes: Map<string, (ledger: Ledger) => Groups<string>>;
}

export interface RowStore {
  ledger: Ledger;
  put(change: Change): void;
  /** Takes a row out altogether, leaving no tombstone. */
  forget(table: TableName, id: string): void;
}

const NO_ROWS: readonly never[] = Object.freeze([]);

function recount({ tallies }: TableState, previous: Change | undefined, next: Change | undefined): void {
  tallies.forEach((running, { count }) => {
    if (previous && !previous.deleted) count(running, previous.row, -1);
    if (next && !next.deleted) count(running, next.row, 1);
  });
}

/** It starts with the rows of `stored`, of which a later block has the newer ones. */
export function createRowStore(stored: Block[] = []): RowStore {
  const tables = new Map<TableName, TableState>();
  const figures = createFigureCache();

  function stateOf(table: TableName): TableState {
    let state = tables.get(table);
    if (!state) {
      const rows = createTableRows(stored.filter((block) => block.table === table));
      state = { rows, revision: 0, tallies: new Map(), indexes: new Map() };
      tables.set(table, state);
    }
    return state;
  }

  const read = (table: TableName): TableState => figures.noteRead(stateOf(table));

  function indexOf<Table extends TableName>(table: Table, field: Field<Table>): Groups<string> {
    const { indexes } = stateOf(table);
    if (!indexes.has(field)) indexes.set(field, idsBy(table, field));
    return indexes.get(field)!(ledger);
  }

  function replace(table: TableName, id: string, next: Change | undefined): void {
    const state = stateOf(table);
    // A first sync puts every row before any tally is asked for.
    if (state.tallies.size > 0) recount(state, state.rows.peek(id), next);
    state.rows.set(id, next);
    state.revision += 1;
  }

  const ledger: Ledger = {
    peek: (table, id) => read(table).rows.peek(id) as Change<typeof table> | undefined,
    get(table, id) {
      const stored = ledger.peek(table, id);
      return stored?.deleted ? undefined : stored?.row;
    },
    all: (table) =>
      figures.cached(stateOf(table), [], () => read(table).rows.live() as Tables[typeof table][]),
    where(table, field, value) {
      const ids = indexOf(table, field).get(value);
      if (!ids) return NO_ROWS;
      const { rows } = stateOf(table);
      return ids.map((id) => rows.peek(id)!.row as Tables[typeof table]);
    },
    valuesOf: (table, field) => indexOf(table, field).keys(),
    running<Table extends TableName, State>(definition: Tally<Table, State>) {
      const state = read(definition.table);
      const tallies = state.tallies as Map<unknown, unknown>;
      if (!tallies.has(definition)) {
        const { start, count, countColumns } = definition;
        const running = start();
        if (!countColumns) state.rows.live().forEach((row) => count(running, row as Tables[Table], 1));
        else state.rows.liveColumns().forEach((batch) => countColumns(running, batch as Columns<Table>, 1));
        tallies.set(definition, running);
      }
      return tallies.get(definition) as State;
    },
    cached: figures.cached,
    supposing(changes, ask) {
      const before = changes.map(({ table, row }) => ledger.peek(table, row.id));
      changes.forEach((change) => replace(change.table, change.row.id, change));
      try {
        return ask();
      } finally {
        changes.forEach(({ table, row }, at) => replace(table, row.id, before[at]));
      }
    },
  };

  return {
    ledger,
    put: (change) => replace(change.table, change.row.id, change),
    forget: (table, id) => replace(table, id, undefined),
  };
}

export function ledgerOf(changes: Iterable<Change>): Ledger {
  const store = createRowStore();
  for (const change of changes) store.put(change);
  return store.ledger;
}
