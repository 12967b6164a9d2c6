import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { expect, test } from 'vitest';
import { ROOT } from '@/scripts/lib/run.mjs';

const source = ['app', 'components', 'core', 'src', 'widgets']
  .flatMap((folder) => readdirSync(join(ROOT, folder), { recursive: true }).map((path) => join(folder, path)))
  .filter((path) => /(?<!\.test)\.tsx?$/.test(path) && !path.includes('testing'))
  .map((path) => readFileSync(join(ROOT, path), 'utf8'))
  .join('\n');

// After using a new icon: npx vitest run glyphs -u
test('glyphs.json has the font’s code for each icon that the source names', async () => {
  const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const named = Object.entries(ionicons).filter(([name]) => quoted.has(name));
  await expect(`${JSON.stringify(Object.fromEntries(named), null, 2)}\n`).toMatchFileSnapshot(
    './glyphs.json',
  );
});
