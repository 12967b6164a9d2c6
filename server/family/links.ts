import { and, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { idField } from '@/core/basics/commands/fields';
import type { Id } from '@/core/basics/ids';
import type { Database, DatabaseTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { profiles } from '../db/schema/budget';
import { familyLinks } from '../db/schema/family';
import { takeTurns } from '../db/takeTurns';
import { HttpError } from '../http/errors';

export interface Member {
  id: Id;
  name: string;
  isNamed: boolean;
  email: string | null;
  timeZone: string | null;
  linkId: Id;
  linkedAt: Date | null;
  askedToPayAt: Date | null;
}

export type Sides = Record<'teen' | 'parent', Member>;

export const linkParams = z.object({ linkId: idField });

export const noSuchLink = (): HttpError => new HttpError(404, 'That family link has ended.');

/** Those on one side of the active links whose `column` has this value. */
function membersOn(
  db: Database,
  side: keyof Sides,
  column: 'id' | 'teenId' | 'parentId',
  value: Id,
): Promise<Member[]> {
  const name = sql`coalesce(nullif(${profiles.displayName}, ''), ${side === 'teen' ? familyLinks.teenName : null})`;
  return db
    .select({
      id: users.id,
      name: sql<string>`coalesce(${name}, ${`Your ${side}`})`,
      isNamed: sql<boolean>`${name} is not null`,
      email: users.email,
      timeZone: users.timeZone,
      linkId: familyLinks.id,
      linkedAt: familyLinks.linkedAt,
      askedToPayAt: familyLinks.askedToPayAt,
    })
    .from(familyLinks)
    .innerJoin(users, eq(users.id, familyLinks[`${side}Id`]))
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(and(eq(familyLinks[column], value), eq(familyLinks.status, 'active')))
    .orderBy(familyLinks.linkedAt, familyLinks.id);
}

export const activeParentsOf = (db: Database, teenId: Id): Promise<Member[]> =>
  membersOn(db, 'parent', 'teenId', teenId);

export const activeTeensOf = (db: Database, parentId: Id): Promise<Member[]> =>
  membersOn(db, 'teen', 'parentId', parentId);

/** Undefined unless the link is active. */
export async function sidesOf(db: Database, linkId: Id): Promise<Sides | undefined> {
  const [teen] = await membersOn(db, 'teen', 'id', linkId);
  const [parent] = await membersOn(db, 'parent', 'id', linkId);
  return teen && parent && { teen, parent };
}

/**
 * Makes changes to these teens' links take turns, then locks them, their parents and `userIds` in id order.
 * Answers who was locked.
 */
export async function lockFamilies(tx: DatabaseTransaction, teenIds: Id[], ...userIds: Id[]): Promise<Id[]> {
  const ids = [...userIds];
  for (const teenId of [...new Set(teenIds)].sort()) {
    await takeTurns(tx, `family ${teenId}`);
    ids.push(teenId, ...(await activeParentsOf(tx, teenId)).map(({ id }) => id));
  }
  const locked = await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, ids))
    .orderBy(users.id)
    .for('no key update');
  return locked.map(({ id }) => id);
}

/** Locks the family of an active link that has `userId` on this side, or refuses. */
export async function lockLink(
  tx: DatabaseTransaction,
  linkId: Id,
  side: keyof Sides,
  userId: Id,
): Promise<Sides> {
  async function ownLink(): Promise<Sides> {
    const sides = await sidesOf(tx, linkId);
    if (sides?.[side].id !== userId) throw noSuchLink();
    return sides;
  }
  await lockFamilies(tx, [(await ownLink()).teen.id]);
  // Read again under the lock, so that nothing lands after an unlink.
  return ownLink();
}
