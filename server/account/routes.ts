import { requireUser } from '../auth';
import { OK, okSchema, type Routes } from '../http/routes';
import { deleteAccount } from './deleteAccount';

export const accountRoutes: Routes = async (app, { services }) => {
  app.addHook('onRequest', requireUser);

  app.delete(
    '/api/account',
    {
      schema: { summary: 'Delete the caller’s account and every record in it', response: { 200: okSchema } },
    },
    async ({ userId }) => {
      await deleteAccount(services, userId);
      return OK;
    },
  );
};
