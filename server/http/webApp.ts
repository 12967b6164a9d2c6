import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { HttpError } from './errors';

const API_PATH = /^\/(api|auth|sync|health)([/?]|$)/;
const BUILD_FILE_PATH = /^\/(_expo|assets)\//;
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

/** Serves the web build. Any other page address gets index.html, and the app's router takes it from there. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    // Both come from a file's size and time, which two packaged builds' index.html can share.
    etag: false,
    lastModified: false,
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const isScreen =
      ['GET', 'HEAD'].includes(request.method) &&
      !API_PATH.test(request.url) &&
      !BUILD_FILE_PATH.test(request.url);
    if (!isScreen) throw new HttpError(404, 'There’s nothing at this address.');
    if (!existsSync(join(webDir, 'index.html')))
      throw new HttpError(404, 'The web app isn’t built. Run npm start.');
    return reply.sendFile('index.html');
  });
}
