// After a restore, a command can name a row that is not back yet, such as one that the bank will bring again. Sent now,
// it would be spent on nothing. So it stays in the outbox until that row is there.
import { idField } from '@/core/basics/commands/fields';
import type { Id } from '@/core/basics/ids';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import type { Change, RowSource } from '@/core/basics/ledger/tables';
import type { SyncResponse } from '@/core/basics/sync/protocol';
import { tryCommand } from '@/core/whole/commands/runCommand';
import { TABLE_NAMES } from '@/core/whole/export/exportCsv';
import type { OutboxEntry } from './outbox';
import type { Replica } from './replica';
import type { Waiting } from './waiting';

const NOT_BACK_YET = {
  field: null,
  message: 'This needs an entry that was lost with a backup. It’s sent by itself if that entry comes back.',
};

function idsIn(value: unknown): Id[] {
  if (typeof value === 'object') return Object.values(value ?? {}).flatMap(idsIn);
  const id = idField.safeParse(value).data;
  return id ? [id] : [];
}

const hasRow = (rows: RowSource, id: Id): boolean => TABLE_NAMES.some((table) => rows.peek(table, id));

/**
 * Tries the entries in order over the server's rows. Answers those that must wait: they do nothing, and name a row that
 * the server does not have, even as deleted. One that is refused for it is shown meanwhile.
 */
export function awaitingRows(
  entries: OutboxEntry[],
  { changes, ran }: Pick<SyncResponse, 'changes' | 'ran'>,
  userId: Id,
): OutboxEntry[] {
  const hasRun = new Set(ran?.map(({ id }) => id));
  const untried = entries.filter(({ command }) => !hasRun.has(command.id));
  if (untried.length === 0) return [];
  const { ledger, put } = createRowStore();
  changes.forEach(put);
  return untried.flatMap((entry) => {
    let lastFound: Change | undefined | null = null;
    const watched: RowSource = {
      where: ledger.where,
      peek: (table, id) => (lastFound = ledger.peek(table, id)),
    };
    const result = tryCommand(entry.command, userId, watched);
    if (result.ok) result.changes.forEach(put);
    if (result.ok ? result.changes.length > 0 : lastFound !== undefined) return [];
    const awaits = idsIn(entry.command.args).filter((id) => !hasRow(ledger, id));
    return awaits.length > 0 ? { ...entry, awaits, ...(!result.ok && { refusal: NOT_BACK_YET }) } : [];
  });
}

/** Lets go the entries whose rows are back, and then those that waited for theirs. Answers whether there were any. */
export async function releaseAwaiting(waiting: Waiting, replica: Replica): Promise<boolean> {
  let hasReleased = false;
  for (const entry of waiting.awaiting()) {
    if (!entry.awaits!.some((id) => hasRow(replica.ledger, id))) continue;
    await waiting.hold({ ...entry, awaits: undefined, refusal: undefined });
    replica.play(entry.command);
    hasReleased = true;
  }
  return hasReleased;
}
