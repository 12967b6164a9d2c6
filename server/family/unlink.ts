import { and, eq, or } from 'drizzle-orm';
import { forgetParent, tellTeen } from '@/core/features/family/parentChanges';
import type { Id } from '@/core/basics/ids';
import type { DatabaseTransaction } from '../db/database';
import { familyLinks } from '../db/schema/family';
import { HttpError } from '../http/errors';
import { refreshCoverage } from '../plans/coverage';
import { activeParentsOf, lockFamilies } from './links';
import { changeTeenRows } from './teenRows';

export const noSuchLink = (): HttpError => new HttpError(404, 'That family link has ended.');

const involving = (userId: Id) => or(eq(familyLinks.teenId, userId), eq(familyLinks.parentId, userId));

/** Ends a link, or cancels an invite. Only the link's own teen or parent can. */
export async function revokeLink(tx: DatabaseTransaction, userId: Id, linkId: Id, now: Date): Promise<void> {
  const [link] = await tx
    .select()
    .from(familyLinks)
    .where(and(eq(familyLinks.id, linkId), involving(userId)));
  if (!link || link.status === 'revoked') throw noSuchLink();
  const household = await lockFamilies(tx, [link.teenId], userId);
  const leaving = (await activeParentsOf(tx, link.teenId)).find(({ id }) => id === userId);

  await tx.update(familyLinks).set({ status: 'revoked' }).where(eq(familyLinks.id, linkId));
  if (leaving) {
    await changeTeenRows(tx, link.teenId, now, (context) =>
      tellTeen(context, { id: userId, name: leaving.displayName }, 'left'),
    );
  }
  for (const id of household) await refreshCoverage(tx, id, now);
}

/** Before an account is deleted. Each teen keeps their records and split, and loses this parent's messages. */
export async function leaveAllFamilies(tx: DatabaseTransaction, userId: Id, now: Date): Promise<void> {
  const teenIds = (await tx.select().from(familyLinks).where(involving(userId))).map(({ teenId }) => teenId);
  const household = await lockFamilies(tx, teenIds, userId);
  await tx.delete(familyLinks).where(involving(userId));
  for (const id of household.filter((id) => id !== userId)) {
    if (teenIds.includes(id)) await changeTeenRows(tx, id, now, (context) => forgetParent(context, userId));
    await refreshCoverage(tx, id, now);
  }
}
