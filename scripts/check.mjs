// `npm test` runs every check, and `npm test -- lint types` only those named.
import { installIfNeeded } from './lib/install.mjs';
import { announce, binOf, node } from './lib/run.mjs';

// The first has daylight saving time; the second is as far ahead of UTC as a zone gets.
const ZONES = ['America/Los_Angeles', 'Pacific/Kiritimati'];

const vitest = (args, env) => node([binOf('vitest'), 'run', ...args], { env });

const CHECKS = {
  lint: () => node([binOf('eslint'), '.', '--max-warnings=0', '--cache', '--cache-location=.expo/eslint/']),
  format: () => node([binOf('prettier'), '.', '--check', '--cache']),
  types: () => node([binOf('typescript', 'tsc'), '--noEmit']),
  unit: () => vitest([], { TZ: 'UTC' }),
  zones() {
    for (const TZ of ZONES) {
      console.log(TZ);
      vitest(['core/', 'src/', 'widgets/', '--exclude', 'server/**'], { TZ });
    }
  },
  screens: () => node([binOf('jest')], { env: { NODE_ENV: 'test' } }),
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(CHECKS, name));
if (unknown) {
  console.error(`There is no check "${unknown}". Choose from: ${Object.keys(CHECKS).join(', ')}.`);
  process.exit(2);
}

installIfNeeded();
for (const name of asked.length > 0 ? asked : Object.keys(CHECKS)) {
  announce(name);
  CHECKS[name]();
}
