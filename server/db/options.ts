import { join } from 'node:path';
import { packageRoot } from '../packageRoot';

export const drizzleOptions = { casing: 'snake_case' } as const;

export const migrationOptions = { migrationsFolder: join(packageRoot, 'server/db/migrations') };
