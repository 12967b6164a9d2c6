/** The device's key-value store. Only a write of one key is assumed to be atomic. */
export interface Storage {
  /** Every entry whose key starts with `prefix`. Reads are answered in the order asked. */
  entries(prefix: string): Promise<[key: string, value: string][]>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export async function removeAll(storage: Storage, prefix: string): Promise<void> {
  await storage.remove((await storage.entries(prefix)).map(([key]) => key));
}

/** Undefined when the stored text is damaged. */
export function parseStored(text: string | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** The JSON under one key. Undefined when it is missing, damaged or blocked. */
export async function readStored(storage: Storage, key: string): Promise<unknown> {
  const [entry] = await storage.entries(key).catch(() => []);
  return parseStored(entry?.[1]);
}
