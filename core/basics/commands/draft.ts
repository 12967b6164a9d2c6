import { type Change, changeKey, rowKey, type RowSource, type TableName } from '@/core/basics/ledger/tables';

export interface Draft extends RowSource {
  changes: Map<string, Change>;
  write(change: Change): void;
}

/** Uncommitted changes laid over a source of rows. */
export function createDraft(source: RowSource): Draft {
  const changes = new Map<string, Change>();
  return {
    changes,
    write: (change) => changes.set(changeKey(change), change),
    peek: (table, id) => (changes.get(rowKey(table, id)) as Change<typeof table>) ?? source.peek(table, id),
    where(table, field, value) {
      const rows = source.where(table, field, value).filter(({ id }) => !changes.has(rowKey(table, id)));
      changes.forEach((change) => {
        if (isOf(change, table) && !change.deleted && change.row[field] === value) rows.push(change.row);
      });
      return rows;
    },
  };
}

function isOf<Table extends TableName>(change: Change, table: Table): change is Change<Table> {
  return change.table === table;
}
