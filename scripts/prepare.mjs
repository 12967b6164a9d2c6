// npm runs this before packing and when installing from a git URL, where dist/ must be built.
// It also runs it after every install in the checkout itself, where it applies patches/ and builds nothing.
import { relative } from 'node:path';

import { buildIfNeeded } from './lib/build.mjs';
import { binOf, node, ROOT } from './lib/run.mjs';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
const isPackaging = command === 'pack' || command === 'publish' || relative(ROOT, project) !== '';

if (isPackaging) await buildIfNeeded();
else node([binOf('patch-package'), '--error-on-fail']);
