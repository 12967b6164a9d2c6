import type { Database } from '../db/database';
import { type User, users } from '../db/schema/accounts';
import type { Services } from '../services';

/** `email` is as `emailSchema` gives it, and proven to be the caller's. */
export async function findOrCreateUserByEmail(
  services: Services,
  email: string,
  tx: Database = services.db,
): Promise<User> {
  const [user] = await tx
    .insert(users)
    .values({ email, createdAt: services.now() })
    // Changes nothing, but returns the existing row even when two first sign-ins race.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return user!;
}
