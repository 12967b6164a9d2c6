import type { FastifyLoggerOptions, FastifyServerOptions } from 'fastify';
import type { Config } from '../config';

export type LogStream = NonNullable<FastifyLoggerOptions['stream']>;

/** These name what failed without quoting data: `query` has $1 where its values would be. */
const SAFE_FIELDS = ['code', 'query', 'table', 'column', 'constraint', 'responseCode'];

/**
 * An error's message is left out unless asked for, since so many quote their input: Drizzle lists a query's
 * values, PostgreSQL the offending one, a mail server the recipient.
 */
function describeError(thrown: unknown, withText: boolean): { type: string; message: string; stack: string } {
  const error = thrown instanceof Error ? thrown : new Error(String(thrown));
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return {
    type: error.constructor.name,
    message: withText ? error.message : 'hidden (LOG_ERROR_TEXT=1 shows it)',
    stack: frames.join('\n'),
    ...Object.fromEntries(Object.entries(error).filter(([field]) => SAFE_FIELDS.includes(field))),
    ...(error.cause ? { cause: describeError(error.cause, withText) } : {}),
  };
}

export function loggerOptions(config: Config, stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    level: config.logLevel,
    stream,
    serializers: {
      // The route's pattern, since a real address can carry a code or a token.
      req: (request) => ({ method: request.method, url: request.routeOptions?.url }),
      err: (error) => describeError(error, config.logErrorText),
    },
    hooks: {
      logMethod([details, text, ...rest], write) {
        // Given an error and no text, the logger would use the error's message as the text.
        const error = details instanceof Error ? details : (details as { err?: Error } | undefined)?.err;
        const wouldQuoteError = error && (text === undefined || text === error.message);
        write.call(this, details, wouldQuoteError ? 'failed' : text, ...rest);
      },
    },
  };
}
