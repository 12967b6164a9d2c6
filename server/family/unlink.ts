import { and, eq, or } from 'drizzle-orm';
import { forgetMember, stopHearingFrom } from '@/core/features/family/parentChanges';
import { FORMER_MEMBER, tell } from '@/core/features/family/tell';
import type { Id } from '@/core/basics/ids';
import type { DatabaseTransaction } from '../db/database';
import { familyLinks } from '../db/schema/family';
import { refreshCoverage } from '../plans/coverage';
import { lockFamilies, noSuchLink, sidesOf } from './links';
import { changeMemberRows } from './memberRows';

const involving = (userId: Id) => or(eq(familyLinks.teenId, userId), eq(familyLinks.parentId, userId));

/** Ends a link, or cancels an invite. Only the link's own teen or parent can. Answers who was told. */
export async function revokeLink(
  tx: DatabaseTransaction,
  userId: Id,
  linkId: Id,
  now: Date,
): Promise<Id | undefined> {
  const [link] = await tx
    .select()
    .from(familyLinks)
    .where(and(eq(familyLinks.id, linkId), involving(userId)));
  if (!link || link.status === 'revoked') throw noSuchLink();
  const household = await lockFamilies(tx, [link.teenId], userId);
  const sides = await sidesOf(tx, linkId);
  await tx.update(familyLinks).set({ status: 'revoked' }).where(eq(familyLinks.id, linkId));
  if (!sides) return undefined;

  const isTeen = userId === link.teenId;
  const [leaver, other] = isTeen ? [sides.teen, sides.parent] : [sides.parent, sides.teen];
  await changeMemberRows(tx, userId, now, (context) => stopHearingFrom(context, other.id));
  await changeMemberRows(tx, other.id, now, (context) => {
    stopHearingFrom(context, userId);
    tell(context, leaver, isTeen ? 'teenLeft' : 'left');
  });
  for (const id of household) await refreshCoverage(tx, id, now);
  return other.id;
}

/** Before an account is deleted. Whoever is still linked to it is told, and keeps their records and split. */
export async function leaveAllFamilies(tx: DatabaseTransaction, userId: Id, now: Date): Promise<void> {
  const known = await tx.select().from(familyLinks).where(involving(userId));
  const household = await lockFamilies(
    tx,
    known.map(({ teenId }) => teenId),
    userId,
    ...known.flatMap(({ parentId }) => parentId ?? []),
  );
  const links = await tx.delete(familyLinks).where(involving(userId)).returning();
  for (const { teenId, parentId, status } of links) {
    if (!parentId) continue;
    await changeMemberRows(tx, teenId === userId ? parentId : teenId, now, (context) => {
      forgetMember(context, userId);
      if (status === 'active') tell(context, FORMER_MEMBER, teenId === userId ? 'teenLeft' : 'left');
    });
  }
  for (const id of household) if (id !== userId) await refreshCoverage(tx, id, now);
}
