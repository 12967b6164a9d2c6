import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../config';
import { HttpError } from './errors';

/** Where Expo's development server can be: this computer or a private network, on any port. */
const DEVELOPMENT_ORIGIN =
  /^http:\/\/(localhost|\[::1\]|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)(:\d+)?$/;

/** Security headers, cross-origin rules and the request rate, for every route. */
export async function protect(app: FastifyInstance, config: Config): Promise<void> {
  // Over plain http these headers would break the page or fill the console with warnings.
  const isHttps = config.publicUrl.startsWith('https:');
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    strictTransportSecurity: isHttps,
    originAgentCluster: isHttps,
    // A sign-in or bank pop-up reports back to the page that opened it.
    crossOriginOpenerPolicy: false,
  });

  // Fastify's helmet plugin would work these out again for every request. A route may replace any of them.
  app.addHook('onRequest', (request, reply, done) => {
    reply.raw.setHeader('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  if (config.mode === 'local') {
    await app.register(cors, {
      origin: DEVELOPMENT_ORIGIN,
      methods: 'GET,HEAD,POST,PUT,PATCH,DELETE',
      maxAge: 600,
    });
  }

  if (config.rateLimit > 0) {
    await app.register(rateLimit, {
      global: false,
      max: config.rateLimit,
      timeWindow: '1 minute',
      allowList: (request) => request.routeOptions.url === '/health',
      errorResponseBuilder: (_request, { max, after }) =>
        new HttpError(429, `Too many requests (the limit is ${max} a minute). Try again in ${after}.`),
    });
    // One hook ahead of all others, so refused tokens and unknown addresses count too.
    app.addHook('onRequest', app.rateLimit());
  }
}
