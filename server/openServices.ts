import { endingsIn } from './account/endings';
import type { Config } from './config';
import { openDatabase } from './db/database';
import { createJobs } from './jobs';
import { createMailer } from './mailer';
import type { Services } from './services';

export type ServiceOverrides = Partial<Pick<Services, 'now' | 'mailer'>>;

export async function openServices(
  config: Config,
  { now = () => new Date(), mailer = createMailer(config) }: ServiceOverrides = {},
): Promise<{ services: Services; close(): Promise<void> }> {
  const connection = await openDatabase(config);
  return {
    services: {
      config,
      db: connection.db,
      now,
      jobs: createJobs(connection),
      mailer,
      endings: endingsIn(config.dataDir, now),
    },
    close: connection.close,
  };
}
