import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { OK, okSchema, type Routes } from './routes';

export const statusRoutes: Routes = async (app, { services }) => {
  app.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Answers when the server and its database are ready',
        security: [],
        response: { 200: okSchema },
      },
    },
    async () => {
      await services.db.execute(sql`select 1`);
      return OK;
    },
  );

  app.get(
    '/api/meta',
    {
      schema: {
        summary: 'The mode that the server runs in',
        security: [],
        response: { 200: z.object({ mode: z.enum(['local', 'production']) }) },
      },
    },
    async () => ({ mode: services.config.mode }),
  );
};
