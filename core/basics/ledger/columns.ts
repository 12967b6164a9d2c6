import type { Groups, Ledger, Tally } from './ledger';
import type { Field, TableName, Tables } from './tables';

/** Some rows, read a field at a time. Every field's values come in the same order. */
export type Columns<Table extends TableName> = <Name extends Field<Table>>(
  field: Name,
) => readonly Tables[Table][Name][];

export const columnsOf =
  <Table extends TableName>(rows: readonly Tables[Table][]): Columns<Table> =>
  (field) =>
    rows.map((row) => row[field]);

/** A `tally` for a long table. It reads the stored columns, so a start builds no rows for it. */
export function tallyColumns<Table extends TableName, State>(
  table: Table,
  start: () => State,
  countColumns: NonNullable<Tally<Table, State>['countColumns']>,
): (ledger: Ledger) => State {
  const definition: Tally<Table, State> = {
    table,
    start,
    countColumns,
    count: (state, row, sign) => countColumns(state, columnsOf([row]), sign),
  };
  return (ledger) => ledger.running(definition);
}

/** The ids of the live rows, by their value in one field. */
export function idsBy<Table extends TableName>(
  table: Table,
  field: Field<Table>,
): (ledger: Ledger) => Groups<string> {
  return tallyColumns(
    table,
    (): Groups<string> => new Map(),
    (groups, column, sign) => {
      const [ids, values] = [column('id'), column(field) as readonly string[]];
      let group: string[] | undefined;
      for (let at = 0; at < ids.length; at += 1) {
        const value = values[at]!;
        // Neighbours often share a value.
        if (!group || value !== values[at - 1]) group = groups.get(value);
        if (!group) groups.set(value, (group = [ids[at]!]));
        else if (sign > 0) group.push(ids[at]!);
        else if (group.length === 1) groups.delete(value);
        // From the end, because the rows that change are mostly recent.
        else group.splice(group.lastIndexOf(ids[at]!), 1);
      }
    },
  );
}
