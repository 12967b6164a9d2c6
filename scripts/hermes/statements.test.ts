import { expect, test } from 'vitest';
import { bytesOf, csvOf, LAYOUTS, MONTH, ofxOf } from '@/core/features/statements/testing/layouts';
import { hasHermes, runOnHermes } from './engine.mjs';

const FILES = [
  ...Object.values(LAYOUTS).map((layout) => bytesOf(csvOf(MONTH, layout))),
  Buffer.from(ofxOf(), 'latin1'),
  Buffer.from(`\ufeff${csvOf()}`, 'utf16le'),
];

test.runIf(hasHermes)('every layout and encoding of a statement is read on Hermes', async () => {
  const printed = await runOnHermes(`
    import { readStatement } from './core/features/statements/readStatement';
    for (var bytes of ${JSON.stringify(FILES.map((bytes) => [...bytes]))}) {
      print(encodeURIComponent(JSON.stringify(readStatement(new Uint8Array(bytes)).lines)));
    }`);
  expect(printed.map((line) => JSON.parse(decodeURIComponent(line)))).toMatchObject(FILES.map(() => MONTH));
});
