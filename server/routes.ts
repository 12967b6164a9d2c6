import { accountRoutes } from './account/routes';
import { bankRoutes } from './bank/routes';
import { familyRoutes } from './family/routes';
import type { Routes } from './http/routes';
import { planRoutes } from './plans/routes';
import { rothRoutes } from './roth/routes';
import { sampleRoutes } from './sample/routes';
import { storeSignInRoutes } from './storeSignIn/routes';
import { syncRoutes } from './sync/routes';

export const featureRoutes: Routes[] = [
  syncRoutes,
  sampleRoutes,
  storeSignInRoutes,
  accountRoutes,
  planRoutes,
  rothRoutes,
  bankRoutes,
  familyRoutes,
];
