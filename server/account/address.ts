import { createHash } from 'node:crypto';
import { and, eq, ne, notExists } from 'drizzle-orm';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Id } from '@/core/basics/ids';
import type { Database } from '../db/database';
import { type User, users } from '../db/schema/accounts';

/** Answers false when another account has that address. */
export async function setEmail(db: Database, userId: Id, email: string, at: Date): Promise<boolean> {
  const isOthers = and(eq(users.email, email), ne(users.id, userId));
  const changed = await db
    .update(users)
    .set({ email, emailChangedAt: at })
    .where(and(eq(users.id, userId), notExists(db.select().from(users).where(isOthers))))
    .returning();
  return changed.length > 0;
}

/** Made from the user's row as it was before the change, so only a backup can open what it seals. */
const keyOf = ({ id, createdAt, email }: User): Buffer =>
  createHash('sha256').update(`${id} ${createdAt.getTime()} ${email}`).digest();

export const sealAddress = (before: User, email: string): Promise<string> =>
  new CompactEncrypt(Buffer.from(email))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyOf(before));

/** Makes a change of address again, if this user's row is from before it. */
export async function repeatAddressChange(db: Database, userId: Id, at: Date, sealed: string): Promise<void> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  const opened = user && (await compactDecrypt(sealed, keyOf(user)).catch(() => undefined));
  if (opened) await setEmail(db, userId, Buffer.from(opened.plaintext).toString(), at);
}
