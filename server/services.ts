import type { Endings } from './account/endings';
import type { Config } from './config';
import type { Database } from './db/database';
import type { Jobs } from './jobs';
import type { Mailer } from './mailer';

/** Everything that a route needs from outside itself. */
export interface Services {
  config: Config;
  db: Database;
  now: () => Date;
  jobs: Jobs;
  mailer: Mailer;
  endings: Endings;
}
