import type { FastifyRequest } from 'fastify';

/** Who is asking, for limits that apply before sign-in. */
export function networkOf(request: FastifyRequest): string {
  return request.ip;
}
