import { z } from 'zod';
import { sessionSchema } from '@/core/features/auth/schemas';
import { dayField } from '@/core/basics/commands/fields';
import { dateOf } from '@/core/basics/time/day';
import { sampleCommands } from '@/core/whole/sample/sampleCommands';
import { createSession } from '../auth/sessions';
import { users } from '../db/schema/accounts';
import type { Routes } from '../http/routes';
import { runCommands } from '../sync/runCommands';

/** The sample is our own, so a bug in one of its commands fails the request. */
function onFault(error: unknown): never {
  throw error;
}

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
        const [user] = await tx
          .insert(users)
          .values({ isSample: true, createdAt: services.now() })
          .returning();
        const { day } = request.body;
        await runCommands(tx, { userId: user!.id, commands: sampleCommands(day), now: dateOf(day), onFault });
        return { token: await createSession(services, user!.id, tx), user: user! };
      }),
  );
};
