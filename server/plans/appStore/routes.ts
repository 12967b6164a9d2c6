import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { periodField, planField, signedField } from '@/core/features/plans/protocol';
import { requireUser } from '../../auth';
import { OK, okSchema } from '../../http/routes';
import type { Services } from '../../services';
import { noteDownload } from '../consent';
import type { PlanSettings } from '../settings';
import { signNoTrial } from './noTrial';
import { hearNotification } from './notifications';
import { readDownload } from './receipts';
import type { Issuer } from './signedData';

export const appStoreRoutes: FastifyPluginAsyncZod<{
  services: Services;
  settings: PlanSettings;
  issuers(): Promise<Issuer[]>;
}> = async (app, { services, settings, issuers }) => {
  app.post(
    '/api/plans/downloads',
    {
      onRequest: requireUser,
      schema: {
        summary: 'Say which App Store download the caller uses, so that a withdrawn consent can find them',
        body: z.object({ signedDownload: signedField }),
        response: { 200: okSchema },
      },
    },
    async ({ userId, body }) => {
      await noteDownload(services, userId, await readDownload(await issuers(), body.signedDownload));
      return OK;
    },
  );

  app.post(
    '/api/plans/no-trial',
    {
      onRequest: requireUser,
      schema: {
        summary: 'Sign an App Store purchase as having no free trial',
        body: z.object({ plan: planField, period: periodField, signedDownload: signedField }),
        response: { 200: z.object({ signature: z.string().optional() }) },
      },
    },
    async ({ body: { signedDownload, ...product } }) => {
      const { id } = await readDownload(await issuers(), signedDownload);
      return { signature: await signNoTrial(settings, product, id, services.now()) };
    },
  );

  app.post(
    '/api/plans/notifications/app-store',
    {
      schema: {
        summary: 'App Store Server Notifications V2',
        security: [],
        body: z.object({ signedPayload: signedField }),
        response: { 200: okSchema },
      },
    },
    async ({ body }) => {
      await hearNotification(services, await issuers(), body.signedPayload);
      return OK;
    },
  );
};
