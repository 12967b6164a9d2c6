const RETRY_MS = 2_000;

export type Later = typeof import('@/later');

let loading: Promise<Later> | undefined;

// A browser can lose its connection before it has kept the whole app.
const keepTrying = (): Promise<Later> =>
  import('@/later').catch(() => new Promise((resolve) => setTimeout(resolve, RETRY_MS)).then(keepTrying));

/** Everything that Home can be drawn without. */
export const loadLater = (): Promise<Later> => (loading ??= keepTrying());
