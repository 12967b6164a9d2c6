import { type Ledger, tally } from './ledger';
import { createRowStore } from './rowStore';
import type { TableName, Tables } from './tables';

/** Asks a question of some of the ledger's rows. */
export type Narrowed = <Answer>(ask: (view: Ledger) => Answer) => Answer;

/** It copies a table's kept rows when that is first read, and then follows it, so asking again costs what changed. */
export function narrowed(ledger: Ledger, isKept: (row: Tables[TableName]) => boolean): Narrowed {
  const { ledger: copy, put, forget } = createRowStore();
  const followers = new Map<TableName, (ledger: Ledger) => null>();

  function holding(table: TableName): Ledger {
    if (followers.has(table)) return copy;
    const follow = tally(
      table,
      () => null,
      (_, row, sign) =>
        isKept(row) && (sign > 0 ? put({ table, row, deleted: false }) : forget(table, row.id)),
    );
    followers.set(table, follow);
    follow(ledger);
    return copy;
  }

  const view: Ledger = {
    ...copy,
    peek: (table, id) => holding(table).peek(table, id),
    get: (table, id) => holding(table).get(table, id),
    all: (table) => holding(table).all(table),
    where: (table, field, value) => holding(table).where(table, field, value),
    valuesOf: (table, field) => holding(table).valuesOf(table, field),
    running: (definition) => holding(definition.table).running(definition),
    supposing(changes, ask) {
      changes.forEach(({ table }) => holding(table));
      return copy.supposing(changes, ask);
    },
  };

  return (ask) => {
    const answer = ask(view);
    // A figure that uses the answer depends on these tables.
    followers.forEach((follow) => follow(ledger));
    return answer;
  };
}
