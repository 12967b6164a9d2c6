import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { repeatEndings } from './account/endings';
import { buildApp } from './app';
import { type Env, httpAddress, loadConfig } from './config';
import { openServices, type ServiceOverrides } from './openServices';
import { OperatorError } from './operatorError';
import type { Services } from './services';

const DRAIN_MS = 5000;

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  services: Services;
  /** Finishes requests and jobs in hand, then closes the database. */
  close(): Promise<void>;
}

/** Starts the server and prints its address. `env` is laid over the process's own settings. */
export async function serve({
  env,
  ...overrides
}: ServiceOverrides & { env?: Env } = {}): Promise<RunningServer> {
  const config = loadConfig({ ...process.env, ...env });
  if (config.mode === 'production' && !config.smtpUrl) {
    throw new OperatorError(
      'Production mode needs SMTP_URL to send sign-in codes. To try the app on your own network, set LOCAL_MODE=1 and leave NODE_ENV unset.',
    );
  }

  const { services, close: closeDatabase } = await openServices(config, overrides);
  let app: FastifyInstance | undefined;
  async function close(): Promise<void> {
    // A browser's spare connection or a stalled upload would otherwise hold the server open.
    const cutOff = setTimeout(() => app?.server.closeAllConnections(), DRAIN_MS);
    await Promise.all([app?.close(), services.jobs.stop()]);
    clearTimeout(cutOff);
    await closeDatabase();
  }

  try {
    app = await buildApp(services);
    await repeatEndings(services, app.log);
    await services.jobs.start(app.log);
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${config.port} is in use. Set PORT to another one.`);
  }

  const url = httpAddress(config.host, (app.server.address() as AddressInfo).port);
  // With PORT=0 the address is known only now.
  if (!config.env.PUBLIC_URL) config.publicUrl = url;
  console.log(`Teen Budget Planner is running at ${url} (${config.mode} mode)`);
  return { url, app, services, close };
}
