import type { FastifyInstance, FastifyRequest } from 'fastify';
import { networkOf } from '../auth/network';
import { HttpError } from './errors';

/** The app gives up on a request after 15 seconds, so nobody is waiting for a slower one. */
export const UPLOAD_TIMEOUT_MS = 20_000;

/** Everyday requests are a tenth of this, and are never turned away. */
const SMALL_BYTES = 16_384;
const LARGE_PER_NETWORK = 16;
const LARGE_IN_ALL = 64;

function isLarge({ headers }: FastifyRequest): boolean {
  return 'transfer-encoding' in headers || Number(headers['content-length']) > SMALL_BYTES;
}

/** A body is held in memory until its last byte, so only so many large ones may be on their way at once. */
export function limitUploads(app: FastifyInstance): void {
  const arriving = new Map<FastifyRequest, string>();

  // This runs after a route has checked its token, so only uploads that will be read take a place.
  app.addHook('preParsing', async (request, reply) => {
    if (!isLarge(request)) return;
    const network = networkOf(request);
    const fromNetwork = [...arriving.values()].filter((other) => other === network).length;
    if (fromNetwork >= LARGE_PER_NETWORK || arriving.size >= LARGE_IN_ALL) {
      const limit = fromNetwork >= LARGE_PER_NETWORK ? LARGE_PER_NETWORK : LARGE_IN_ALL;
      void reply.header('connection', 'close');
      throw new HttpError(
        429,
        `Too many large uploads at once (the limit is ${limit}). Try again in a moment.`,
      );
    }
    if (request.raw.destroyed) return;
    arriving.set(request, network);
    for (const event of ['end', 'close']) request.raw.once(event, () => arriving.delete(request));
    reply.raw.once('close', () => arriving.delete(request));
  });
}
