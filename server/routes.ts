import type { Routes } from './http/routes';

export const featureRoutes: Routes[] = [];
