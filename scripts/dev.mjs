// The API, restarted on each change, beside Expo's dev server. Arguments go to `expo start`.
import { spawn } from 'node:child_process';

import { installIfNeeded } from './lib/install.mjs';
import { binOf, EXPO_ENV, ROOT } from './lib/run.mjs';

installIfNeeded();

const host = process.env.HOST || '0.0.0.0';
const port = process.env.PORT || '3000';
const isLoopback = ['127.0.0.1', 'localhost', '::1'].includes(host);
if (!isLoopback)
  console.log('Anyone on this network can reach the API. HOST=127.0.0.1 keeps it to this computer.');

const start = (args, env, stdin) =>
  spawn(process.execPath, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: [stdin, 'inherit', 'inherit'],
  });

const children = [
  start(
    [binOf('tsx'), 'watch', '--clear-screen=false', 'server/cli.ts'],
    { HOST: host, PORT: port, LOCAL_MODE: '1' },
    'ignore',
  ),
  // Expo gets the keyboard, for its menu.
  start(
    [binOf('expo'), 'start', ...(isLoopback ? ['--localhost'] : []), ...process.argv.slice(2)],
    { ...EXPO_ENV, API_PORT: port },
    'inherit',
  ),
];

// Each child gets one signal only: on a second, tsx kills the API before it has closed its database.
let isStopping = false;
function stopAll() {
  if (!isStopping) children.forEach((child) => child.kill());
  isStopping = true;
}
process.on('SIGTERM', stopAll);
// The terminal has already sent Ctrl+C to both.
process.on('SIGINT', () => (isStopping = true));
for (const child of children) {
  child.on('exit', (status) => {
    process.exitCode ??= status ?? 0;
    stopAll();
  });
}
