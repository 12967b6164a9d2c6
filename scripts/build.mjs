import { buildIfNeeded } from './lib/build.mjs';

await buildIfNeeded();
