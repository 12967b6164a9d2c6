import { millisecondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { splitSchema } from '@/core/features/buckets/splitSchema';
import type { CommandContext } from '@/core/basics/commands/command';
import { encouragementSchema, NOTES_A_DAY, teenNameSchema } from '@/core/features/family/api';
import { changeTeenSplit, encourage } from '@/core/features/family/parentChanges';
import type { Sender } from '@/core/features/family/tell';
import type { Id } from '@/core/basics/ids';
import { limitAttempts } from '../auth';
import { familyLinks } from '../db/schema/family';
import { OK, okSchema, type Routes } from '../http/routes';
import { refreshCoverage } from '../plans/coverage';
import { linkParams, lockLink } from './links';
import { changeMemberRows, notifyMember } from './memberRows';

/** What a linked parent may do. */
export const parentRoutes: Routes = async (app, { services }) => {
  const { db, now } = services;

  /** `rules` answers whether it changed anything, in which case the teen is notified. */
  async function guide(
    parentId: Id,
    linkId: Id,
    news: string,
    rules: (context: CommandContext, parent: Sender) => boolean,
  ): Promise<typeof OK> {
    const told = await db.transaction(async (tx) => {
      const { teen, parent } = await lockLink(tx, linkId, 'parent', parentId);
      return (await changeMemberRows(tx, teen.id, now(), (context) => rules(context, parent))) && teen.id;
    });
    if (told) await notifyMember(services, told, news);
    return OK;
  }

  app.put(
    '/api/family/links/:linkId/split',
    {
      schema: {
        summary: 'Set a linked teen’s split for later income',
        params: linkParams,
        body: z.object({ split: splitSchema }),
        response: { 200: okSchema },
      },
    },
    ({ userId, params, body }) =>
      guide(userId, params.linkId, 'A parent changed your split', (context, parent) =>
        changeTeenSplit(context, parent, body.split),
      ),
  );

  app.post(
    '/api/family/links/:linkId/encouragements',
    {
      schema: {
        summary: 'Send a linked teen a message',
        params: linkParams,
        body: encouragementSchema,
        response: { 200: okSchema },
      },
    },
    async ({ userId, params, body }) => {
      await limitAttempts(services, `encouragement:${userId}`, NOTES_A_DAY, millisecondsInDay);
      return guide(userId, params.linkId, 'A parent sent you a note', (context, parent) =>
        encourage(context, parent, body.id, body.message),
      );
    },
  );

  app.put(
    '/api/family/links/:linkId/name',
    {
      schema: {
        summary: 'Say what to call a linked teen who has given no name',
        params: linkParams,
        body: teenNameSchema,
        response: { 200: okSchema },
      },
    },
    ({ userId, params: { linkId }, body }) =>
      db.transaction(async (tx) => {
        await lockLink(tx, linkId, 'parent', userId);
        await tx.update(familyLinks).set({ teenName: body.name }).where(eq(familyLinks.id, linkId));
        await refreshCoverage(tx, userId, now());
        return OK;
      }),
  );
};
