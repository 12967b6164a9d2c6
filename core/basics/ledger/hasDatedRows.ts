import type { Ledger } from './ledger';
import type { TableName, Tables } from './tables';

type DatedTable = { [Table in TableName]: 'date' extends keyof Tables[Table] ? Table : never }[TableName];

/** Asks the date index, so that no table is listed just to learn whether it is empty. */
export const hasDatedRows = (ledger: Ledger, tables: readonly DatedTable[]): boolean =>
  tables.some((table) => !ledger.valuesOf(table, 'date')[Symbol.iterator]().next().done);
