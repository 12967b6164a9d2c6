import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { splitSchema } from '@/core/features/buckets/splitSchema';
import type { CommandContext } from '@/core/basics/commands/command';
import { idField } from '@/core/basics/commands/fields';
import { encouragementSchema, teenSummarySchema } from '@/core/features/family/api';
import { changeTeenSplit, encourage, type Parent } from '@/core/features/family/parentChanges';
import { SUMMARY_TABLES, summaryFor } from '@/core/features/family/summary';
import type { Id } from '@/core/basics/ids';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { limitAttempts } from '../auth';
import { OK, okSchema, type Routes } from '../http/routes';
import { notifierFor } from '../push/notifier';
import { liveRows } from '../sync/readChanges';
import { lockUser } from '../sync/writeChanges';
import { activeParentsOf, activeTeensOf, type Member } from './links';
import { changeTeenRows, latestRunningDay } from './teenRows';
import { noSuchLink } from './unlink';

const MESSAGES_A_DAY = 50;

export const linkParams = z.object({ linkId: idField });

/** What a linked parent may see and do. */
export const parentRoutes: Routes = async (app, { services }) => {
  const { db, now } = services;

  async function teenOf(parentId: Id, linkId: Id): Promise<Member> {
    const teen = (await activeTeensOf(db, parentId)).find((member) => member.linkId === linkId);
    if (!teen) throw noSuchLink();
    return teen;
  }

  /** `rules` answers whether it changed anything, in which case the teen is notified. */
  async function guide(
    parentId: Id,
    linkId: Id,
    news: string,
    rules: (context: CommandContext, parent: Parent) => boolean,
  ): Promise<typeof OK> {
    const teen = await teenOf(parentId, linkId);
    const changed = await db.transaction(async (tx) => {
      // Checked again under the teen's lock, so that nothing lands after a revoke.
      await lockUser(tx, teen.id);
      const parent = (await activeParentsOf(tx, teen.id)).find((member) => member.linkId === linkId);
      if (!parent) throw noSuchLink();
      return changeTeenRows(tx, teen.id, now(), (context) =>
        rules(context, { id: parentId, name: parent.displayName }),
      );
    });
    if (changed)
      await notifierFor(services).send(teen.id, {
        kind: 'family',
        title: news,
        body: 'Open the app to see it.',
      });
    return OK;
  }

  app.get(
    '/api/family/links/:linkId/summary',
    {
      schema: {
        summary: 'A linked teen’s totals, split, goals and streak',
        params: linkParams,
        response: { 200: teenSummarySchema },
      },
    },
    async ({ userId, params }) => {
      const teen = await teenOf(userId, params.linkId);
      const ledger = ledgerOf(await liveRows(db, teen.id, SUMMARY_TABLES));
      return { name: teen.displayName, ...summaryFor(ledger, userId, latestRunningDay(now())) };
    },
  );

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
      await limitAttempts(services, `encouragement:${userId}`, MESSAGES_A_DAY, millisecondsInDay);
      return guide(userId, params.linkId, 'A parent sent you a note', (context, parent) =>
        encourage(context, parent, body.id, body.message),
      );
    },
  );
};
