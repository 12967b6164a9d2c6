import { millisecondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { tell, withdrawNews } from '@/core/features/family/tell';
import { limitAttempts, requireUser } from '../auth';
import type { DatabaseTransaction } from '../db/database';
import { familyLinks } from '../db/schema/family';
import { linkParams, lockLink } from '../family/links';
import { changeMemberRows, notifyMember } from '../family/memberRows';
import { HttpError } from '../http/errors';
import { OK, okSchema, type Routes } from '../http/routes';
import { hasPremium } from './access';
import { refreshCoverage } from './coverage';

const ASKS_A_DAY = 4;
const PATH = '/api/family/links/:linkId/ask-to-pay';

/** A teen asks a linked parent for the Family plan. Buying it is the parent's yes. */
export const askRoutes: Routes = async (app, { services }) => {
  const { db, now } = services;
  app.addHook('onRequest', requireUser);

  async function setAsked(tx: DatabaseTransaction, linkId: Id, parentId: Id, at: Date | null): Promise<void> {
    await tx.update(familyLinks).set({ askedToPayAt: at }).where(eq(familyLinks.id, linkId));
    await refreshCoverage(tx, parentId, now());
  }

  app.post(
    PATH,
    {
      schema: {
        summary: 'Ask a linked parent to pay for Family',
        params: linkParams,
        response: { 200: okSchema },
      },
    },
    async ({ userId, params: { linkId } }) => {
      await limitAttempts(services, `ask to pay:${userId}`, ASKS_A_DAY, millisecondsInDay);
      const told = await db.transaction(async (tx) => {
        const { parent } = await lockLink(tx, linkId, 'teen', userId);
        if (await hasPremium(tx, userId, now())) throw new HttpError(409, 'You already have bank linking.');
        if (parent.askedToPayAt) return null;
        await changeMemberRows(tx, userId, now(), (context) => withdrawNews(context, parent.id, 'plan'));
        await setAsked(tx, linkId, parent.id, now());
        return parent.id;
      });
      if (told) await notifyMember(services, told, 'Your teen has a question');
      return OK;
    },
  );

  app.delete(
    PATH,
    {
      schema: {
        summary: 'Answer a teen’s request with “not now”',
        params: linkParams,
        response: { 200: okSchema },
      },
    },
    async ({ userId, params: { linkId } }) => {
      const told = await db.transaction(async (tx) => {
        const { teen, parent } = await lockLink(tx, linkId, 'parent', userId);
        await setAsked(tx, linkId, userId, null);
        if (!teen.askedToPayAt) return null;
        await changeMemberRows(tx, teen.id, now(), (context) => tell(context, parent, 'declinedToPay'));
        return teen.id;
      });
      if (told) await notifyMember(services, told, 'A parent answered you');
      return OK;
    },
  );
};
