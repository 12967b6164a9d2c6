import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import { createRowCache } from './rowCache';
import { memoryStorage } from './testing/memoryStorage';

/** Sync number `version` adds `size` rows, and changes some that came before. */
const changesAt = (version, size) =>
  Array.from({ length: size + 20 }, (_, index) => ({
    table: 'transactions',
    deleted: index % 50 === version,
    row: { id: index < size ? `${version}/${index}` : `${version >> 1}/${index - size}`, version },
  }));

const described = (ledger) =>
  ledger
    .all('transactions')
    .map(({ id, version }) => `${id}@${version}`)
    .sort()
    .join();

async function open(stored) {
  const { cursor, blocks } = await createRowCache(memoryStorage(stored), '').load();
  return { cursor, rows: described(createRowStore(blocks).ledger) };
}

it('gathers small spans, so that years of syncs leave few pages', async () => {
  const stored = new Map();
  const cache = createRowCache(memoryStorage(stored), '');
  for (let since = 0; since < 45; since += 1)
    await cache.append({ since, cursor: since + 1, changes: changesAt(since, 100) }, `span${since}`);
  expect(stored.size).toBeLessThan(16);
});

it('opens as some sync left it, and no earlier than the last whole one, with two tabs and crashes', async () => {
  const anySync = fc.record({
    size: fc.constantFrom(1, 150, 450, 700),
    tab: fc.nat(1),
    writesBeforeCrash: fc.oneof(fc.nat(9), fc.constant(Infinity), fc.constant(Infinity)),
  });
  const property = fc.asyncProperty(fc.array(anySync, { minLength: 12, maxLength: 12 }), async (syncs) => {
    const [stored, server, history, states] = [new Map(), createRowStore(), [[]], ['', '']];
    let [writesLeft, lastWhole] = [Infinity, 1];
    const storage = memoryStorage(stored, () => (writesLeft -= 1) < 0 && Promise.reject(new Error('Crash')));
    await createRowCache(storage, '').append({ since: 0, cursor: 1, changes: [] }, 'first');
    async function start() {
      const cache = createRowCache(storage, '');
      return { cache, since: (await cache.load()).cursor };
    }
    const tabs = [await start(), await start()];

    for (const { size, tab, writesBeforeCrash } of syncs) {
      const cursor = history.push(changesAt(history.length, size));
      history.at(-1).forEach(server.put);
      states[cursor] = described(server.ledger);
      const { cache, since } = tabs[tab];
      writesLeft = writesBeforeCrash;
      await cache.append({ since, cursor, changes: history.slice(since).flat() }, `span${cursor}`).then(
        () => (lastWhole = tabs[tab].since = cursor),
        () => {},
      );
      const hasCrashed = writesLeft < 0;
      writesLeft = Infinity;
      if (hasCrashed) tabs[tab] = await start();

      const opened = await open(new Map(stored));
      expect(opened.cursor).toBe(lastWhole);
      expect(opened.rows === states[lastWhole]).toBe(true);
    }
  });
  await fc.assert(property, { numRuns: 8 });
});
