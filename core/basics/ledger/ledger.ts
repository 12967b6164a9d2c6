import type { Columns } from './columns';
import type { Change, Field, RowSource, TableName, Tables } from './tables';

/** One user's rows in memory, with the indexes and cached figures built on them. */
export interface Ledger extends RowSource {
  get<Table extends TableName>(table: Table, id: string): Tables[Table] | undefined;
  /** The live rows, in no particular order. */
  all<Table extends TableName>(table: Table): readonly Tables[Table][];
  /** The values that a field has in live rows. */
  valuesOf<Table extends TableName>(table: Table, field: Field<Table>): Iterable<string>;
  running<Table extends TableName, State>(definition: Tally<Table, State>): State;
  /** The last value for `key`, until `args` or a table that `compute` read changes. */
  cached<Value>(key: object, args: unknown[], compute: () => Value): Value;
  /** What `ask` answers with these rows in place. They are gone again when it returns. */
  supposing<Answer>(changes: Change[], ask: () => Answer): Answer;
}

export interface Tally<Table extends TableName, State> {
  table: Table;
  start: () => State;
  count: (state: State, row: Tables[Table], sign: 1 | -1) => void;
  /** Counts many rows at once, without their being built. See `tallyColumns`. */
  countColumns?: (state: State, columns: Columns<Table>, sign: 1 | -1) => void;
}

/**
 * A running total over one table, kept current row by row so that its cost does not grow with history.
 * The state is changed in place: read from it, but do not hold it.
 */
export function tally<Table extends TableName, State>(
  table: Table,
  start: () => State,
  count: Tally<Table, State>['count'],
): (ledger: Ledger) => State {
  const definition = { table, start, count };
  return (ledger) => ledger.running(definition);
}

/** A figure that is worked out again only when a table that it read, or an argument, has changed. */
export function derive<Args extends unknown[], Value>(
  compute: (ledger: Ledger, ...args: Args) => Value,
): (ledger: Ledger, ...args: Args) => Value {
  return (ledger, ...args) => ledger.cached(compute, args, () => compute(ledger, ...args));
}

export type Groups<Row> = Map<string, Row[]>;
