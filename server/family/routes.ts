import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { familySchema, inviteSchema, joinSchema, teenSummarySchema } from '@/core/features/family/api';
import { limitAttempts, networkOf, refundAttempt, requireUser } from '../auth';
import { OK, okSchema, type Routes } from '../http/routes';
import { acceptInvite, createInvite, openInvitesOf } from './invites';
import { activeParentsOf, activeTeensOf, linkParams, type Member, noSuchLink, sidesOf } from './links';
import { notifyMember } from './memberRows';
import { parentRoutes } from './parentRoutes';
import { prepareSummaries, scheduleSummaries } from './past';
import { summaryOf } from './summary';
import { revokeLink } from './unlink';

const HOURLY_LIMITS = { invites: 20, guessesByAccount: 10, guessesByNetwork: 100 };

/** The response's schema keeps what each side may see. */
const describe = (member: Member) => ({ ...member, since: member.linkedAt!.toISOString() });

export const familyRoutes: Routes = async (app, { services }) => {
  const { db, now } = services;
  app.addHook('onRequest', requireUser);
  await app.register(parentRoutes, { services });
  scheduleSummaries(services);

  app.get(
    '/api/family',
    { schema: { summary: 'Open invites, linked parents and linked teens', response: { 200: familySchema } } },
    async ({ userId }) => ({
      invites: await openInvitesOf(db, userId, now()),
      parents: (await activeParentsOf(db, userId)).map((parent) => ({
        ...describe(parent),
        userId: parent.id,
        isAskedToPay: parent.askedToPayAt !== null,
      })),
      teens: (await activeTeensOf(db, userId)).map(describe),
    }),
  );

  app.post(
    '/api/family/invites',
    { schema: { summary: 'Make an invite code', response: { 200: inviteSchema } } },
    async ({ userId }) => {
      await limitAttempts(services, `invite:${userId}`, HOURLY_LIMITS.invites, millisecondsInHour);
      return db.transaction((tx) => createInvite(tx, userId, now()));
    },
  );

  app.post(
    '/api/family/join',
    {
      schema: {
        summary: 'Link to a teen by their code',
        body: joinSchema,
        response: { 200: z.object({ linkId: z.string() }) },
      },
    },
    async (request) => {
      const [account, network] = [`invite guess:${request.userId}`, `invite guess:${networkOf(request)}`];
      await limitAttempts(services, account, HOURLY_LIMITS.guessesByAccount, millisecondsInHour);
      await limitAttempts(services, network, HOURLY_LIMITS.guessesByNetwork, millisecondsInHour);
      const { linkId, teenId, isNew } = await db.transaction((tx) =>
        acceptInvite(tx, request.userId, request.body.code, now()),
      );
      for (const key of [account, network]) await refundAttempt(services, key);
      await prepareSummaries(services, teenId);
      if (isNew) await notifyMember(services, teenId, 'A parent joined');
      return { linkId };
    },
  );

  app.get(
    '/api/family/links/:linkId/summary',
    {
      schema: {
        summary: 'A linked teen’s totals, split, goals and streak, the same for the parent and the teen',
        params: linkParams,
        response: { 200: teenSummarySchema },
      },
    },
    async ({ userId, params }) => {
      const sides = await sidesOf(db, params.linkId);
      if (sides?.parent.id !== userId && sides?.teen.id !== userId) throw noSuchLink();
      return summaryOf(db, sides, now());
    },
  );

  app.delete(
    '/api/family/links/:linkId',
    {
      schema: { summary: 'End a link, or cancel an invite', params: linkParams, response: { 200: okSchema } },
    },
    async ({ userId, params }) => {
      const told = await db.transaction((tx) => revokeLink(tx, userId, params.linkId, now()));
      await services.endings.note(['link', params.linkId, userId]);
      if (told) await notifyMember(services, told, 'A family link has ended');
      return OK;
    },
  );
};
