import { and, desc, eq, gt, isNotNull, lte, sql } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { BYTES_PER_SYNC } from '@/core/basics/sync/limits';
import type { Command } from '@/core/basics/sync/protocol';
import type { Database } from '../db/database';
import { syncPoints } from '../db/schema/outcomes';

const BYTES_PER_ROW_WRITTEN = 2_000;
/** More than fit in an answer. */
const MOST_WRITES = 5_000;

/** As it is kept for the user's other devices. One padded far beyond what it writes is left to its own. */
export function keptForm(command: Command, rowsWritten: number): string[] {
  const text = JSON.stringify(command);
  return text.length <= (1 + rowsWritten) * BYTES_PER_ROW_WRITTEN ? [text] : [];
}

/** The commands accepted after one cursor and up to another, in order: as many of the newest as one request could carry. */
export async function commandsBetween(
  db: Database,
  userId: Id,
  after: number,
  upTo: number,
): Promise<Command[]> {
  const { version, commands } = syncPoints;
  const bytes = sql<number>`sum(octet_length(${commands})) over (order by ${version} desc)`.as('bytes');
  const newest = db
    .select({ version, commands, bytes })
    .from(syncPoints)
    .where(and(eq(syncPoints.userId, userId), gt(version, after), lte(version, upTo), isNotNull(commands)))
    .orderBy(desc(version))
    .limit(MOST_WRITES)
    .as('newest');
  const writes = await db
    .select({ commands: newest.commands })
    .from(newest)
    .where(lte(newest.bytes, BYTES_PER_SYNC))
    .orderBy(newest.version);
  return writes.flatMap((write) => JSON.parse(write.commands!) as Command[]);
}
