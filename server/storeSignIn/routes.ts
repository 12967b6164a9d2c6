import type { Routes } from '../http/routes';

export const storeSignInRoutes: Routes = async () => {};
