import type { Change } from '@/core/basics/ledger/tables';
import { UPDATE_NOTE_ID } from '@/core/basics/sync/updateNote';
import { ADDED_FIELDS } from './addedFields';

/** A row that an earlier release stored, with the fields that it lacks filled in. */
export function upgradeRow(change: Change): Change {
  const { table, row } = change;
  if (row.id === UPDATE_NOTE_ID) return { ...change, deleted: true };
  const filled = Object.entries(ADDED_FIELDS[table] ?? {}).map(([field, filler]) => [
    field,
    typeof filler === 'function' ? (filler as (older: object) => unknown)(row) : filler,
  ]);
  return filled.length === 0 ? change : { ...change, row: { ...Object.fromEntries(filled), ...row } };
}
