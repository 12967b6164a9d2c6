import type { Routes } from '../http/routes';

export const planRoutes: Routes = async () => {};
