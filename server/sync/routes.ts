import { syncRequestSchema } from '@/core/sync/protocol';
import { requireUser } from '../auth/sessions';
import type { Routes } from '../http/routes';
import { sync } from './sync';

export const syncRoutes: Routes = async (app, { services }) => {
  app.post(
    '/sync',
    {
      onRequest: requireUser,
      schema: { summary: 'Send unsent commands and pull changes', body: syncRequestSchema },
    },
    (request) => services.db.transaction((tx) => sync(tx, request.userId, request.body)),
  );
};
