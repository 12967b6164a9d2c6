import { eq } from 'drizzle-orm';
import type { Id } from '@/core/ids';
import { bankCursors } from '../db/schema/bank';
import type { Services } from '../services';

/** For account deletion. Call it before the user's rows go, and outside any transaction. */
export async function unlinkAllBanks({ db }: Services, userId: Id): Promise<void> {
  await db.delete(bankCursors).where(eq(bankCursors.userId, userId));
}
