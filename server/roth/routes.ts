import type { Routes } from '../http/routes';

export const rothRoutes: Routes = async () => {};
