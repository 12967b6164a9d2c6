import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { commandNames } from '@/core/testing/argsFor';
import { ROOT } from '../lib/run.mjs';
import { hasHermes, runOnHermes, runOnNode } from './engine.mjs';

/** An export that takes the ledger, perhaps the day, and nothing else that it needs. So a new figure is found. */
const FIGURE =
  /export (?:function\*? |const )(\w+)(?: =\s*(?:derive\(\s*)?)?\(\s*ledger(?:: Ledger)?(?:,\s*(?:today|day): Day)?(?:,\s*\w+(?:: [\w |]+)? = [^,]+?)*,?\s*\)/g;

const figures = readdirSync(join(ROOT, 'core'), { recursive: true })
  .map((path) => `core/${path.replaceAll('\\', '/')}`)
  .filter((path) => path.endsWith('.ts') && !/\.test\.ts$|\/testing\//.test(path))
  .flatMap((path) =>
    [...readFileSync(join(ROOT, path), 'utf8').matchAll(FIGURE)].map(([, name]) => ({ name, path })),
  );

const program = `
  import { printTranscript } from './scripts/hermes/transcript';
  ${figures.map(({ name, path }, index) => `import { ${name} as figure${index} } from './${path}';`).join('\n')}
  printTranscript(
    { ${figures.map(({ name, path }, index) => `'${name}@${path}': figure${index}`)} },
    ${Number(process.env.SEED ?? 1)},
  );`;

test('the figures of Home, the widgets and the export are among those found', () => {
  expect(figures.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['safeToSpend', 'balances', 'streakOf', 'todosOf', 'widgetSnapshot', 'csvParts']),
  );
});

test.runIf(hasHermes)('a seeded history gives the same figures on Hermes as on Node', async () => {
  const env = { TZ: 'America/Los_Angeles' };
  const [onNode, onHermes] = [await runOnNode(program, env), await runOnHermes(program, env)];

  const accepted = onNode.flatMap((line) => line.match(/^command (\S+) .*,null\]\]$/)?.[1] ?? []);
  expect(new Set(accepted).size).toBeGreaterThan(commandNames.length * 0.6);
  onNode.forEach((line, index) => expect(onHermes[index]).toBe(line));
  expect(onHermes).toHaveLength(onNode.length);
});
