import type { Change, TableName, Tables } from '@/core/basics/ledger/tables';
import { UPDATE_NOTE_ID } from '@/core/basics/sync/updateNote';

/** The rows from which an app of row format 1 would show something untrue. */
const MISREAD: { [Table in TableName]?: (row: Tables[Table]) => boolean } = {
  jobs: () => true,
  familyNews: ({ kind, read }) => !read && !['joined', 'left', 'split'].includes(kind),
  balanceChecks: () => true,
  bills: ({ every, lateDueDay, spread }) => every !== 'month' || lateDueDay !== null || spread === 'always',
  incomes: ({ held, jobId, isInBalance }) => Boolean(held?.length) || jobId !== null || isInBalance,
  splitSettings: ({ payFrequency, spreadsBills }) => payFrequency === 'varies' || spreadsBills === true,
};

// A note from a parent is the one text of the server's that such an app shows on Home. It comes back when dismissed.
const UPDATE_NOTE: Change<'encouragements'> = {
  table: 'encouragements',
  deleted: false,
  row: {
    id: UPDATE_NOTE_ID,
    fromId: UPDATE_NOTE_ID,
    fromName: 'Teen Budget Planner',
    message:
      'Please update the app. Your budget now uses features that this version can’t count, so its figures may be wrong. Nothing you enter is lost.',
    sentAt: '2000-01-01T00:00:00.000Z',
    read: false,
    reaction: null,
  },
};

const isMisread = ({ table, row, deleted }: Change): boolean =>
  !deleted && (MISREAD[table]?.(row as never) ?? false);

/** Such an app cannot draw Home, and so the note, for a schedule that it does not know. */
function drawable(change: Change): Change {
  const isUnknown = 'payFrequency' in change.row && change.row.payFrequency === 'varies';
  return isUnknown ? { ...change, row: { ...change.row, payFrequency: 'biweekly' } } : change;
}

/** An older app gets every row, and with any that it would misread, a note that asks for an update. */
export function withUpdateNote(format: number, changes: Change[]): Change[] {
  return format === 1 && changes.some(isMisread) ? [...changes.map(drawable), UPDATE_NOTE] : changes;
}
