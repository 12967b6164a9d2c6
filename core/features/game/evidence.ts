import { BUCKETS } from '@/core/features/buckets/buckets';
import type { Id } from '@/core/basics/ids';
import type { Change, Field, RowSource, TableName } from '@/core/basics/ledger/tables';

/** Gathers the rows that a badge's rule reads, so that the server can run the rule on its own copy. */
export type Evidence = (rows: RowSource, about: Id[]) => Change[];

function having<Table extends TableName>(
  rows: RowSource,
  table: Table,
  field: Field<Table>,
  values: readonly string[],
): Change[] {
  return values.flatMap((value) =>
    rows.where(table, field, value).map((row) => ({ table, row, deleted: false })),
  );
}

/** The named rows of one table. */
export const rowsOf =
  (table: TableName): Evidence =>
  (rows, about) =>
    about.flatMap((id) => rows.peek(table, id) ?? []);

export const incomeRows: Evidence = (rows) => [
  ...having(rows, 'incomes', 'status', ['split']),
  ...having(rows, 'allocations', 'bucket', BUCKETS),
];

export const spendRows: Evidence = (rows) => [
  ...having(rows, 'incomes', 'status', ['split']),
  ...having(rows, 'transactions', 'bucket', ['spend']),
  ...having(rows, 'transfers', 'toBucket', BUCKETS),
];

export const tabRows: Evidence = (rows, people) => [
  ...rowsOf('people')(rows, people),
  ...having(rows, 'tabItems', 'personId', people),
  ...having(rows, 'repayments', 'personId', people),
];
