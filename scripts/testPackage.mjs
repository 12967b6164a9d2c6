// Installs the package outside the checkout, from a tarball and from the last commit, and uses each copy.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { installIfNeeded } from './lib/install.mjs';
import { announce, binOf, node, npm, ROOT } from './lib/run.mjs';

installIfNeeded();
const scratch = mkdtempSync(join(tmpdir(), 'teen-budget-package-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

function installAndUse(name, source) {
  announce(`Installing from ${name}`);
  const project = join(scratch, name);
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{ "private": true }');
  npm(['install', source, '--prefer-offline', '--no-audit', '--no-fund'], { cwd: project });
  node([binOf('@playwright/test', 'playwright'), 'test', 'firstRun.spec.ts'], {
    env: { INSTALLED_IN: project },
  });
  rmSync(project, { recursive: true });
}

npm(['pack', '--loglevel=warn', '--pack-destination', scratch]);
installAndUse('tarball', join(scratch, readdirSync(scratch)[0]));

const commit = execFileSync('git', ['rev-parse', 'HEAD'], { cwd: ROOT, encoding: 'utf8' }).trim();
installAndUse('git', `git+${pathToFileURL(join(ROOT, '.git')).href}#${commit}`);
