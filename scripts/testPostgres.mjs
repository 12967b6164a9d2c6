// The server's tests on a throw-away PostgreSQL cluster. Arguments go to Vitest.
import { installIfNeeded } from './lib/install.mjs';
import { startPostgres } from './lib/postgres.mjs';
import { binOf, node } from './lib/run.mjs';

installIfNeeded();
const postgres = await startPostgres();
node([binOf('vitest'), 'run', '--dir', 'server', ...process.argv.slice(2)], {
  env: { TEST_DATABASE_URL: postgres.url },
});
postgres.stop();
