import type { Routes } from '../http/routes';

export const familyRoutes: Routes = async () => {};
