import type { Ledger } from '@/core/basics/ledger/ledger';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import type { TableName } from '@/core/basics/ledger/tables';
import type { Instant } from '@/core/basics/time/day';

/** The rows that had been entered by `at`, with every correction made to them since. It copies a table when asked. */
export function enteredBy(ledger: Ledger, at: Instant): Ledger {
  const { ledger: copy, put } = createRowStore();
  const copied = new Set<TableName>();

  function copying<Table extends TableName>(table: Table): Table {
    if (copied.has(table)) return table;
    copied.add(table);
    for (const row of ledger.all(table))
      if (!('createdAt' in row) || row.createdAt <= at) put({ table, row, deleted: false });
    return table;
  }

  return {
    peek: (table, id) => copy.peek(copying(table), id),
    get: (table, id) => copy.get(copying(table), id),
    all: (table) => copy.all(copying(table)),
    where: (table, field, value) => copy.where(copying(table), field, value),
    valuesOf: (table, field) => copy.valuesOf(copying(table), field),
    running(definition) {
      copying(definition.table);
      return copy.running(definition);
    },
    cached: copy.cached,
  };
}
