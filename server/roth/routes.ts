import { annualLimitsSchema } from '@/core/features/roth/limits';
import { requireUser } from '../auth/sessions';
import type { Routes } from '../http/routes';
import { listLimits, seedLimits } from './annualLimits';

export const rothRoutes: Routes = async (app, { services: { db } }) => {
  await seedLimits(db);

  app.get(
    '/api/roth/limits',
    {
      onRequest: requireUser,
      schema: { summary: 'The Roth IRA limit for each tax year', response: { 200: annualLimitsSchema } },
    },
    async () => ({ limits: await listLimits(db) }),
  );
};
