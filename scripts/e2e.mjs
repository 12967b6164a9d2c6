import { buildIfNeeded } from './lib/build.mjs';
import { binOf, node } from './lib/run.mjs';

await buildIfNeeded();
node([binOf('@playwright/test', 'playwright'), 'test', ...process.argv.slice(2)]);
