import { balances } from '@/core/features/buckets/balances';
import { streakOf } from '@/core/features/game/streak';
import type { Id } from '@/core/basics/ids';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { dayOf } from '@/core/basics/time/day';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { type HeadStart, readHeadStart } from '@/src/sync/headStart';
import { storedSession } from './storedSession';

let ahead: { userId: Id; reading: Promise<HeadStart | null> } | undefined;

/** Reads the stored rows and has the ledger remember Home's figures, before anything asks for them. */
export async function readAhead(): Promise<void> {
  const userId = (await storedSession())?.user.id;
  if (!userId) return;
  ahead = { userId, reading: readHeadStart(deviceStorage, userId) };
  const ledger = (await ahead.reading)?.rows.ledger;
  if (!ledger) return;
  const today = dayOf(new Date());
  safeToSpend(ledger, today);
  balances(ledger);
  streakOf(ledger, today);
}

/** What was read ahead serves only the first budget to be opened. */
export function takeHeadStart(userId: Id): Promise<HeadStart | null> {
  const taken = ahead;
  ahead = undefined;
  return taken?.userId === userId ? taken.reading : readHeadStart(deviceStorage, userId);
}
