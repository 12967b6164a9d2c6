import { randomUUID } from 'node:crypto';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { buildApp } from '../app';
import { createSession } from '../auth/sessions';
import { findOrCreateUserByEmail } from '../auth/users';
import { type Env, loadConfig } from '../config';
import type { LogStream } from '../http/logging';
import { createJobs } from '../jobs';
import { createMailer } from '../mailer';
import type { Services } from '../services';
import { openTestDatabase } from './database';

type Send = (url: string, body?: object) => Promise<LightMyRequestResponse>;

export type TestClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Send>;
export type TestUser = TestClient & { userId: string; token: string; email: string };
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

function clientFor(app: FastifyInstance, token?: string, others = {}): TestClient {
  const headers = { ...(token && { authorization: `Bearer ${token}` }), ...others };
  const send =
    (method: InjectOptions['method']): Send =>
    (url, payload) =>
      app.inject({ method, url, payload, headers });
  return {
    get: send('GET'),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

/** The real app on a fresh database, with a clock that stands still until a test moves it. */
export async function startTestServer({
  env = {},
  now = '2027-01-08T18:00:00Z',
  logStream,
}: { env?: Env; now?: Date | string; logStream?: LogStream } = {}) {
  let time = new Date(now).getTime();
  const clock = {
    now: () => new Date(time),
    set: (to: Date | string) => void (time = new Date(to).getTime()),
    advance: (ms: number) => void (time += ms),
  };

  const config = loadConfig({ LOG_LEVEL: 'error', LOG_ERROR_TEXT: '1', ...env });
  const sentCodes: { email: string; code: string }[] = [];
  const mailer = config.smtpUrl
    ? createMailer(config)
    : {
        ...createMailer(config),
        sendSignInCode: async (email: string, code: string) => void sentCodes.push({ email, code }),
      };
  const connection = await openTestDatabase();
  const services: Services = {
    config,
    db: connection.db,
    now: clock.now,
    jobs: createJobs(connection),
    mailer,
    endings: { note: async () => {}, open: async () => [] },
  };
  const app = await buildApp(services, logStream);

  return {
    app,
    services,
    clock,
    /** Sign-in codes, oldest first, unless SMTP_URL is set. */
    sentCodes,
    anonymous: clientFor(app),
    withToken: (token: string, headers?: object) => clientFor(app, token, headers),
    async signIn(email = `${randomUUID()}@example.com`): Promise<TestUser> {
      const { id: userId } = await findOrCreateUserByEmail(services, email);
      const token = await createSession(services, userId);
      return { userId, token, email, ...clientFor(app, token) };
    },
    runJob: services.jobs.run,
    async close() {
      await app.close();
      await connection.close();
    },
  };
}
