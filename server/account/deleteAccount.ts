import { eq } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { sha256 } from '../auth/hash';
import { revokeSessions } from '../auth/sessions';
import { unlinkAllBanks } from '../bank/unlink';
import { sessions, signInCodes, users } from '../db/schema/accounts';
import { leaveAllFamilies } from '../family/unlink';
import type { Services } from '../services';
import { readAppleGrants } from '../storeSignIn/appleGrants';

/** Every table that holds a user's rows, sessions included, cascades from `users`. */
export async function deleteAccount(services: Services, userId: Id): Promise<void> {
  await unlinkAllBanks(services, userId);
  await readAppleGrants(services)?.revoke(userId);
  await services.db.transaction(async (tx) => {
    await leaveAllFamilies(tx, userId, services.now());
    await revokeSessions(tx, eq(sessions.userId, userId), services.now(), true);
    const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
    if (user?.email) await tx.delete(signInCodes).where(eq(signInCodes.emailHash, sha256(user.email)));
  });
}
