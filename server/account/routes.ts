import type { Routes } from '../http/routes';

export const accountRoutes: Routes = async () => {};
