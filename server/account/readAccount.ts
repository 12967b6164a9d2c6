import { desc, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Account } from '@/core/features/auth/account';
import { isConfirmed } from '../auth/confirmation';
import { ownSession } from '../auth/sessions';
import { sessions } from '../db/schema/accounts';
import { identities } from '../db/schema/identities';

const MOST_DEVICES = 100;

export async function readAccount(request: FastifyRequest): Promise<Account> {
  const { db } = request.server.services;
  const { session: own, user } = await ownSession(request);
  const stores = await db
    .selectDistinct({ provider: identities.provider })
    .from(identities)
    .where(eq(identities.userId, user.id));
  const signedIn = await db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, user.id))
    .orderBy(desc(eq(sessions.id, own.id)), desc(sessions.lastUsedAt), sessions.id)
    .limit(MOST_DEVICES);
  return {
    user,
    providers: stores.map(({ provider }) => provider),
    isConfirmed: await isConfirmed(request),
    devices: signedIn.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
      id,
      name: deviceName,
      signedInAt: createdAt.toISOString(),
      lastUsedAt: lastUsedAt.toISOString(),
      isThis: id === own.id,
    })),
  };
}
