import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { familySchema, inviteSchema, joinSchema } from '@/core/features/family/api';
import { limitAttempts, networkOf, refundAttempt, requireUser } from '../auth';
import { OK, okSchema, type Routes } from '../http/routes';
import { notifierFor } from '../push/notifier';
import { acceptInvite, createInvite, openInvitesOf } from './invites';
import { activeParentsOf, activeTeensOf, type Member } from './links';
import { linkParams, parentRoutes } from './parentRoutes';
import { revokeLink } from './unlink';

const HOURLY_LIMITS = { invites: 20, guessesByAccount: 10, guessesByNetwork: 100 };

const describe = ({ linkId, displayName, linkedAt }: Member) => ({
  linkId,
  name: displayName,
  since: linkedAt!.toISOString(),
});

export const familyRoutes: Routes = async (app, { services }) => {
  const { db, now } = services;
  app.addHook('onRequest', requireUser);
  await app.register(parentRoutes, { services });

  app.get(
    '/api/family',
    { schema: { summary: 'Open invites, linked parents and linked teens', response: { 200: familySchema } } },
    async ({ userId }) => ({
      invites: await openInvitesOf(db, userId, now()),
      parents: (await activeParentsOf(db, userId)).map((parent) => ({
        ...describe(parent),
        userId: parent.id,
        email: parent.email,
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
      const { linkId, teenId } = await db.transaction((tx) =>
        acceptInvite(tx, request.userId, request.body.code, now()),
      );
      for (const key of [account, network]) await refundAttempt(services, key);
      await notifierFor(services).send(teenId, {
        kind: 'family',
        title: 'A parent joined',
        body: 'Open the app to see who.',
      });
      return { linkId };
    },
  );

  app.delete(
    '/api/family/links/:linkId',
    {
      schema: { summary: 'End a link, or cancel an invite', params: linkParams, response: { 200: okSchema } },
    },
    async ({ userId, params }) => {
      await db.transaction((tx) => revokeLink(tx, userId, params.linkId, now()));
      return OK;
    },
  );
};
