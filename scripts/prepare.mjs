// npm runs this before packing and when installing from a git URL, where dist/ must be built.
// It also runs it after every install in the checkout itself, where a build would only be a wait.
import { relative } from 'node:path';

import { buildIfNeeded } from './lib/build.mjs';
import { ROOT } from './lib/run.mjs';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
const isPackaging = command === 'pack' || command === 'publish' || relative(ROOT, project) !== '';

if (isPackaging) await buildIfNeeded();
