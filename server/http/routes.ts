import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '../services';

/** A feature's routes. Hooks that it adds apply to its own routes alone. */
export type Routes = FastifyPluginAsyncZod<{ services: Services }>;

export const okSchema = z.object({ ok: z.literal(true) });
export const OK = { ok: true } as const;

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
  }
}
