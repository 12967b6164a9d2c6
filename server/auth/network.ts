import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** Who is asking, for limits that apply before sign-in: an IPv4 address, or a whole IPv6 /64. */
export function networkOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}
