import type { Outcome, SyncRequest } from '@/core/basics/sync/protocol';
import type { Database } from '../db/database';
import { type Page, pull } from './pull';
import { type Batch, isBadRow, runAtVersion, runUnderLock } from './runCommands';

const responseJson = (outcomes: Outcome[], { since, cursor, more, changesJson }: Page): string =>
  `{"outcomes":${JSON.stringify(outcomes)},"since":${since},"cursor":${cursor},"more":${more},"changes":${changesJson}}`;

/**
 * Runs the commands not seen before, then answers with what the device lacks, as a `SyncResponse` in JSON.
 * `version` is the user's as last read. While it holds, no transaction is opened, and an idle poll asks nothing.
 */
export async function answerSync(
  db: Database,
  { userId, version, onFault }: Omit<Batch, 'commands'> & { version: number },
  { cursor, commands }: SyncRequest,
): Promise<string> {
  const batch = { userId, commands, onFault };
  const ran =
    commands.length === 0
      ? { outcomes: [], changes: [], version }
      : await runAtVersion(db, batch, version).catch((error: unknown) => {
          if (isBadRow(error)) return null;
          throw error;
        });
  if (ran && cursor === version) {
    const changesJson = JSON.stringify(ran.changes);
    return responseJson(ran.outcomes, { since: cursor, cursor: ran.version, more: false, changesJson });
  }
  const outcomes = ran?.outcomes ?? (await db.transaction((tx) => runUnderLock(tx, batch)));
  return responseJson(outcomes, await pull(db, userId, cursor));
}
