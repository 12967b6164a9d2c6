import type { Routes } from '../http/routes';

export const bankRoutes: Routes = async () => {};
