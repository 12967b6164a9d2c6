import { and, eq, type SQL } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import type { Session } from '@/core/features/auth/schemas';
import { PROVIDER_NAMES, signInFailed } from '@/core/features/auth/storeSignIn';
import { createSession, findOrCreateUserByEmail } from '../auth';
import { sha256 } from '../auth/hash';
import type { DatabaseTransaction } from '../db/database';
import { attemptCounters, type User, users } from '../db/schema/accounts';
import { identities } from '../db/schema/identities';
import { takeTurns } from '../db/takeTurns';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import type { Identity } from './verifyIdentity';

const isIdentity = ({ provider, subject }: Identity): SQL | undefined =>
  and(eq(identities.provider, provider), eq(identities.subject, subject));

/** It is remembered for as long as its token is good, even if the account is deleted meanwhile. */
async function useUpNonce(
  tx: DatabaseTransaction,
  nonce: string,
  { provider, expiresAt }: Identity,
): Promise<void> {
  const [firstUse] = await tx
    .insert(attemptCounters)
    .values({ keyHash: sha256(`store-nonce:${nonce}`), attempts: 1, expiresAt })
    .onConflictDoNothing()
    .returning();
  if (!firstUse) throw new HttpError(400, signInFailed(provider));
}

async function userForNewIdentity(
  services: Services,
  tx: DatabaseTransaction,
  { email, ownsEmail }: Identity,
): Promise<User> {
  if (email && ownsEmail) return findOrCreateUserByEmail(services, email, tx);
  // A second, empty account would look as if the first had been lost.
  if (email && (await tx.$count(users, eq(users.email, email))) > 0)
    throw new HttpError(409, 'Your email already has a budget here. Sign in with a code to open it.');
  // The address is not kept, or whoever owns it now would sign in to this account.
  const [user] = await tx.insert(users).values({ createdAt: services.now() }).returning();
  return user!;
}

/** Refuses an identity that is not one of this user's. */
export function checkIdentityOf(
  { db }: Services,
  userId: Id,
  identity: Identity,
  nonce: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    await useUpNonce(tx, nonce, identity);
    if ((await tx.$count(identities, and(isIdentity(identity), eq(identities.userId, userId)))) > 0) return;
    const name = PROVIDER_NAMES[identity.provider];
    throw new HttpError(403, `That’s a different ${name} account. Use the one that you sign in here with.`);
  });
}

export function signInAs(services: Services, identity: Identity, nonce: string): Promise<Session> {
  const { provider, subject } = identity;
  return services.db.transaction(async (tx) => {
    await useUpNonce(tx, nonce, identity);
    // Two first sign-ins at once must make one account.
    await takeTurns(tx, `${provider}:${subject}`);
    const [known] = await tx
      .select({ user: users })
      .from(identities)
      .innerJoin(users, eq(users.id, identities.userId))
      .where(isIdentity(identity));
    const user = known?.user ?? (await userForNewIdentity(services, tx, identity));
    if (!known) await tx.insert(identities).values({ provider, subject, userId: user.id });
    return { token: await createSession(services, user.id, tx), user };
  });
}
