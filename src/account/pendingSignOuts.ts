import { api } from '@/src/api/client';
import { secrets } from '@/src/platform/secrets';
import { parseStored } from '@/src/sync/storage';

const KEY = 'signed-out';
const RETRY_MS = 10_000;
/** The keychain takes about 2,000 bytes under one key. */
const MOST_TOKENS = 30;

let retry: ReturnType<typeof setTimeout> | undefined;

async function pendingTokens(): Promise<string[]> {
  const stored = parseStored((await secrets.read(KEY).catch(() => null)) ?? '');
  return Array.isArray(stored) ? stored : [];
}

function keep(tokens: string[]): Promise<void> {
  const saving =
    tokens.length > 0 ? secrets.write(KEY, JSON.stringify(tokens.slice(-MOST_TOKENS))) : secrets.erase(KEY);
  return saving.catch(() => undefined);
}

/** Ends on the server each token that this device has signed out of, trying until it is reached. */
export async function sendSignOuts(...unstored: string[]): Promise<void> {
  try {
    for (const token of new Set([...(await pendingTokens()), ...unstored])) {
      await api.post('/auth/sign-out', {}, { headers: { Authorization: `Bearer ${token}` } });
      await keep((await pendingTokens()).filter((other) => other !== token));
    }
  } catch {
    clearTimeout(retry);
    retry = setTimeout(() => void sendSignOuts(...unstored), RETRY_MS);
  }
}

/** Signing out works offline too, so the token is kept for this one use, and the server is not waited for. */
export async function queueSignOut(token: string): Promise<void> {
  await keep([...(await pendingTokens()), token]);
  void sendSignOuts(token);
}
