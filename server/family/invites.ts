import { addHours } from 'date-fns/addHours';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { customAlphabet } from 'nanoid';
import {
  type Family,
  INVITE_ALPHABET,
  INVITE_HOURS,
  INVITE_LENGTH,
  MAX_PARENTS,
} from '@/core/features/family/api';
import { tell, withdrawNews } from '@/core/features/family/tell';
import type { Id } from '@/core/basics/ids';
import type { Database, DatabaseTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { profiles } from '../db/schema/budget';
import { familyLinks } from '../db/schema/family';
import { HttpError } from '../http/errors';
import { refreshCoverage } from '../plans/coverage';
import { activeParentsOf, lockFamilies } from './links';
import { changeMemberRows } from './memberRows';

type Invite = Family['invites'][number];

const newCode = customAlphabet(INVITE_ALPHABET, INVITE_LENGTH);

const asInvite = ({ id, inviteCode, expiresAt }: typeof familyLinks.$inferSelect): Invite => ({
  linkId: id,
  code: inviteCode,
  expiresAt: expiresAt.toISOString(),
});

export async function openInvitesOf(db: Database, teenId: Id, now: Date): Promise<Invite[]> {
  const links = await db
    .select()
    .from(familyLinks)
    .where(
      and(eq(familyLinks.teenId, teenId), eq(familyLinks.status, 'pending'), gt(familyLinks.expiresAt, now)),
    )
    .orderBy(familyLinks.expiresAt, familyLinks.id);
  return links.map(asInvite);
}

export async function createInvite(tx: DatabaseTransaction, teenId: Id, now: Date): Promise<Invite> {
  await lockFamilies(tx, [teenId], teenId);
  if ((await activeParentsOf(tx, teenId)).length >= MAX_PARENTS) {
    throw new HttpError(409, `You can link up to ${MAX_PARENTS} parents. Remove one to invite another.`);
  }
  if ((await openInvitesOf(tx, teenId, now)).length >= MAX_PARENTS) {
    throw new HttpError(
      409,
      `You can have up to ${MAX_PARENTS} codes at a time. Cancel one to make another.`,
    );
  }
  for (;;) {
    const [link] = await tx
      .insert(familyLinks)
      .values({ teenId, status: 'pending', inviteCode: newCode(), expiresAt: addHours(now, INVITE_HOURS) })
      .onConflictDoNothing()
      .returning();
    if (link) return asInvite(link);
  }
}

/** Links a parent to the teen who made the code. Trying again after a lost answer finds the same link. */
export async function acceptInvite(
  tx: DatabaseTransaction,
  parentId: Id,
  code: string,
  now: Date,
): Promise<{ linkId: Id; teenId: Id; isNew: boolean }> {
  const refusal = (message: string): HttpError => new HttpError(400, message, 'code');
  async function findInvite(): Promise<typeof familyLinks.$inferSelect> {
    const [link] = await tx.select().from(familyLinks).where(eq(familyLinks.inviteCode, code));
    if (!link) throw refusal('We can’t find that code. Check it with your teen.');
    if (link.status === 'active' && link.parentId === parentId) return link;
    if (link.status !== 'pending')
      throw refusal('That code was already used or cancelled. Ask for a new one.');
    if (link.expiresAt <= now)
      throw refusal(`That code has expired. Codes last ${INVITE_HOURS} hours, so ask for a new one.`);
    return link;
  }

  const [profile] = await tx.select().from(profiles).where(eq(profiles.userId, parentId));
  if (profile?.role !== 'parent')
    throw refusal('Only a parent’s account can enter a code. You can switch in Settings.');

  const { teenId } = await findInvite();
  if (teenId === parentId) throw refusal('That’s your own code.');
  const samples = await tx.$count(
    users,
    and(inArray(users.id, [teenId, parentId]), eq(users.isSample, true)),
  );
  if (samples === 1) throw refusal('A sample account can’t be linked to a real one.');
  const household = await lockFamilies(tx, [teenId], parentId);
  // Read again: it may have been used while this request waited for the lock.
  const { id: linkId, status } = await findInvite();
  if (status === 'active') return { linkId, teenId, isNew: false };
  const parents = await activeParentsOf(tx, teenId);
  if (parents.some(({ id }) => id === parentId)) throw refusal('You’re already linked to this teen.');
  if (parents.length >= MAX_PARENTS)
    throw refusal(`This teen already has ${MAX_PARENTS} parents linked, which is the limit.`);

  await tx
    .update(familyLinks)
    .set({ parentId, status: 'active', linkedAt: now })
    .where(eq(familyLinks.id, linkId));
  const parent = (await activeParentsOf(tx, teenId)).find(({ id }) => id === parentId)!;
  await changeMemberRows(tx, teenId, now, (context) => tell(context, parent, 'joined'));
  await changeMemberRows(tx, parentId, now, (context) => withdrawNews(context, teenId, 'link'));
  for (const id of household) await refreshCoverage(tx, id, now);
  return { linkId, teenId, isNew: true };
}
