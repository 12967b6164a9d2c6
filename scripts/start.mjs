import { buildIfNeeded } from './lib/build.mjs';

await buildIfNeeded();
// In this same process, so that a stop signal reaches the server and it closes its database.
await import(new URL('../dist/server/cli.mjs', import.meta.url).href);
