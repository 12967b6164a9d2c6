import { createFigureCache } from './figureCache';
import { grouping, type Groups, type Ledger, type Tally } from './ledger';
import type { Change, Field, TableName, Tables } from './tables';

type Row = Tables[TableName];

interface TableState {
  rows: Map<string, Change>;
  revision: number;
  tallies: Map<Tally<TableName, unknown>, unknown>;
  indexes: Map<string, (ledger: Ledger) => Groups<Row>>;
}

export interface RowStore {
  ledger: Ledger;
  put(change: Change): void;
  /** Takes a row out altogether, leaving no tombstone. */
  forget(table: TableName, id: string): void;
}

function recount({ tallies }: TableState, previous: Change | undefined, next: Change | undefined): void {
  tallies.forEach((running, { count }) => {
    if (previous && !previous.deleted) count(running, previous.row, -1);
    if (next && !next.deleted) count(running, next.row, 1);
  });
}

export function createRowStore(): RowStore {
  const tables = new Map<TableName, TableState>();
  const figures = createFigureCache();

  function stateOf(table: TableName): TableState {
    let state = tables.get(table);
    if (!state) {
      state = { rows: new Map(), revision: 0, tallies: new Map(), indexes: new Map() };
      tables.set(table, state);
    }
    return state;
  }

  const read = (table: TableName): TableState => figures.noteRead(stateOf(table));

  function indexOf<Table extends TableName>(table: Table, field: Field<Table>): Groups<Tables[Table]> {
    const { indexes } = stateOf(table);
    if (!indexes.has(field)) {
      indexes.set(
        field,
        grouping(table, (row) => row[field] as string),
      );
    }
    return indexes.get(field)!(ledger) as Groups<Tables[Table]>;
  }

  function replace(table: TableName, id: string, next: Change | undefined): void {
    const state = stateOf(table);
    // A start puts every row before any tally is asked for.
    if (state.tallies.size > 0) recount(state, state.rows.get(id), next);
    if (next) state.rows.set(id, next);
    else state.rows.delete(id);
    state.revision += 1;
  }

  const ledger: Ledger = {
    peek: (table, id) => read(table).rows.get(id) as Change<typeof table> | undefined,
    get(table, id) {
      const stored = ledger.peek(table, id);
      return stored?.deleted ? undefined : stored?.row;
    },
    all(table) {
      return figures.cached(stateOf(table), [], () => {
        const live: Row[] = [];
        read(table).rows.forEach(({ row, deleted }) => deleted || live.push(row));
        return live as Tables[typeof table][];
      });
    },
    where: (table, field, value) => indexOf(table, field).get(value)?.slice() ?? [],
    valuesOf: (table, field) => indexOf(table, field).keys(),
    running<Table extends TableName, State>(definition: Tally<Table, State>) {
      const state = read(definition.table);
      const tallies = state.tallies as Map<unknown, unknown>;
      if (!tallies.has(definition)) {
        const running = definition.start();
        state.rows.forEach(
          ({ row, deleted }) => deleted || definition.count(running, row as Tables[Table], 1),
        );
        tallies.set(definition, running);
      }
      return tallies.get(definition) as State;
    },
    cached: figures.cached,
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
