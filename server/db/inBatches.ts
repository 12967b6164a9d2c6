import { setImmediate } from 'node:timers/promises';

/**
 * Serves all the look-ups of one turn of the event loop with one `load`, so a busy server asks fewer, larger
 * questions. Nothing is cached: each answer is read after it was asked for.
 */
export function inBatches<Key, Value>(
  load: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  const waiting: Key[] = [];
  let loaded: Promise<Map<Key, Value>>;
  return async (key) => {
    if (waiting.push(key) === 1) loaded = setImmediate().then(() => load(waiting.splice(0)));
    return (await loaded).get(key);
  };
}
