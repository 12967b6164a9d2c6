import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { authRoutes } from './auth/routes';
import { explainSignOut, useSessions } from './auth/sessions';
import { scheduleHousekeeping } from './housekeeping';
import { replyWithError } from './http/errors';
import { loggerOptions, type LogStream } from './http/logging';
import { describeApi } from './http/openApi';
import { protect } from './http/protections';
import { statusRoutes } from './http/statusRoutes';
import { limitUploads, UPLOAD_TIMEOUT_MS } from './http/uploads';
import { serveWebApp } from './http/webApp';
import { featureRoutes } from './routes';
import type { Services } from './services';

export async function buildApp(services: Services, logStream?: LogStream): Promise<FastifyInstance> {
  const { config } = services;
  const app = Fastify({
    logger: loggerOptions(config, logStream),
    bodyLimit: 2 ** 20,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    http: { headersTimeout: UPLOAD_TIMEOUT_MS, connectionsCheckingInterval: 1000 },
    // Ends a download that nobody reads.
    connectionTimeout: 60_000,
    trustProxy: config.trustedProxies,
    frameworkErrors: replyWithError,
    // The database outlives the listener, so a request that arrives during shutdown can still be served.
    return503OnClosing: false,
  });
  app.decorate('services', services);
  useSessions(app, services.db);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler<Error>(async (error, request, reply) => {
    replyWithError(await explainSignOut(error, request).catch((failure: Error) => failure), request, reply);
    return reply;
  });

  await protect(app, config);
  limitUploads(app);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await describeApi(app);
  for (const routes of [statusRoutes, authRoutes, ...featureRoutes]) await app.register(routes, { services });
  await serveWebApp(app, config.webDir);
  scheduleHousekeeping(services);
  return app;
}
