const CHECK_EVERY_MS = 5_000;

/** Subscribes `useSyncExternalStore` to a value that is read from the clock. */
export function onTick(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}
