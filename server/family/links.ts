import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import type { Database, DatabaseTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { profiles } from '../db/schema/budget';
import { familyLinks } from '../db/schema/family';
import { takeTurns } from '../db/takeTurns';

export interface Member {
  id: Id;
  displayName: string;
  email: string | null;
  linkId: Id;
  linkedAt: Date | null;
}

type Side = 'teenId' | 'parentId';

function linkedTo(db: Database, side: Side, userId: Id, other: Side, unnamed: string): Promise<Member[]> {
  return db
    .select({
      id: users.id,
      displayName: sql<string>`coalesce(nullif(${profiles.displayName}, ''), ${unnamed})`,
      email: users.email,
      linkId: familyLinks.id,
      linkedAt: familyLinks.linkedAt,
    })
    .from(familyLinks)
    .innerJoin(users, eq(users.id, familyLinks[other]))
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(and(eq(familyLinks[side], userId), eq(familyLinks.status, 'active')))
    .orderBy(familyLinks.linkedAt, familyLinks.id);
}

export const activeParentsOf = (db: Database, teenId: Id): Promise<Member[]> =>
  linkedTo(db, 'teenId', teenId, 'parentId', 'Your parent');

export const activeTeensOf = (db: Database, parentId: Id): Promise<Member[]> =>
  linkedTo(db, 'parentId', parentId, 'teenId', 'Your teen');

/**
 * Makes changes to these teens' links take turns, then locks them, their parents and `userId` in id order.
 * Answers who was locked.
 */
export async function lockFamilies(tx: DatabaseTransaction, teenIds: Id[], userId: Id): Promise<Id[]> {
  const ids = [userId];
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
