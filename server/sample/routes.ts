import { z } from 'zod';
import { sessionSchema } from '@/core/features/auth/schemas';
import { dayField } from '@/core/basics/commands/fields';
import { createSession } from '../auth/sessions';
import type { Routes } from '../http/routes';
import { createSampleAccount } from './createSampleAccount';

export const sampleRoutes: Routes = async (app, { services }) => {
  if (services.config.mode !== 'local') return;

  app.post(
    '/auth/sample',
    {
      schema: {
        security: [],
        summary: 'Open a throw-away account filled with sample data (local mode only)',
        body: z.object({ day: dayField }),
        response: { 200: sessionSchema },
      },
    },
    (request) =>
      services.db.transaction(async (tx) => {
        const user = await createSampleAccount(tx, services.now(), request.body.day);
        return { token: await createSession(services, user.id, tx), user };
      }),
  );
};
