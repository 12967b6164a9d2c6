import type { Ledger } from './ledger';
import { createRowStore } from './rowStore';
import type { TableName, Tables } from './tables';

/** A table's live rows as they are to be taken, or nothing to leave it as it is. */
export type Alteration = <Table extends TableName>(table: Table) => readonly Tables[Table][] | undefined;

/** A ledger with other rows in some tables, to be asked one question and dropped. It copies a table when that is read. */
export function altered(ledger: Ledger, rowsOf: Alteration): Ledger {
  const { ledger: copy, put } = createRowStore();
  const holders = new Map<TableName, Ledger>();

  function holderOf(table: TableName): Ledger {
    if (!holders.has(table)) {
      const rows = rowsOf(table);
      rows?.forEach((row) => put({ table, row, deleted: false }));
      holders.set(table, rows ? copy : ledger);
    }
    return holders.get(table)!;
  }

  return {
    peek: (table, id) => holderOf(table).peek(table, id),
    get: (table, id) => holderOf(table).get(table, id),
    all: (table) => holderOf(table).all(table),
    where: (table, field, value) => holderOf(table).where(table, field, value),
    valuesOf: (table, field) => holderOf(table).valuesOf(table, field),
    running: (definition) => holderOf(definition.table).running(definition),
    cached: copy.cached,
  };
}
