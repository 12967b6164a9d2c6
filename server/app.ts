import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { authRoutes } from './auth/routes';
import { replyWithError } from './http/errors';
import { statusRoutes } from './http/statusRoutes';
import { serveWebApp } from './http/webApp';
import { featureRoutes } from './routes';
import type { Services } from './services';

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const { config } = services;
  const app = Fastify({
    logger: { level: config.logLevel },
    bodyLimit: 2 ** 20,
    trustProxy: config.trustedProxies,
  });
  app.decorate('services', services);
  app.decorateRequest('userId', '');
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);

  for (const routes of [statusRoutes, authRoutes, ...featureRoutes]) await app.register(routes, { services });
  await serveWebApp(app, config.webDir);
  return app;
}
