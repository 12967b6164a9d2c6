import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { SIGN_OUT_REASONS } from '@/core/features/auth/signOutReasons';
import { isDatabaseUnavailable } from '../db/unavailable';

export const errorBodySchema = z.object({
  message: z.string(),
  field: z.string().optional(),
  reason: z.enum(SIGN_OUT_REASONS).optional(),
});

/** A refusal whose message is written for the user, to be shown beside `field` when there is one. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly field?: string,
    /** For the app to act on. */
    readonly reason?: (typeof SIGN_OUT_REASONS)[number],
  ) {
    super(message);
  }
}

/** PostgreSQL's codes for a NUL character in text and in JSON. */
const UNSTORABLE_TEXT: unknown[] = ['22021', '22P05'];

function asRefusal(error: FastifyError, request: FastifyRequest): HttpError | undefined {
  if (error instanceof HttpError) return error;
  const issue = hasZodFastifySchemaValidationErrors(error) ? error.validation[0] : undefined;
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    return new HttpError(400, issue.message ?? 'That isn’t valid.', field || undefined);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const megabytes = Number((request.routeOptions.bodyLimit / 2 ** 20).toFixed(2));
    return new HttpError(413, `That’s too much to send at once. The limit is ${megabytes} MB.`);
  }
  if (UNSTORABLE_TEXT.includes((error.cause as { code?: unknown } | undefined)?.code)) {
    return new HttpError(400, 'That text has a hidden character we can’t save. Try typing it again.');
  }
  // Fastify's own refusals: broken JSON, a wrong content type, a malformed address.
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(error.statusCode, error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'We can’t reach your records right now. Try again in a little while.');
  }
  return undefined;
}

export function replyWithError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, message, field, reason } =
    asRefusal(error as FastifyError, request) ??
    new HttpError(500, 'Something went wrong on our side. Try again in a moment.');
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  void reply.code(status).send({ message, field, reason });
}
