import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { type Provider, signInFailed, type StoreSignInBody } from '@/core/features/auth/storeSignIn';
import { refuse } from '@/core/basics/commands/command';
import { newId } from '@/src/platform/newId';
import type { AskForToken } from '@/src/platform/storeSignIn/types';
import { signInWith } from '@/src/store/session';
import { checkAge } from './checkAge';

const POP_UP_BLOCKED = 'Your browser blocked the sign-in window. Allow pop-ups and try again.';

/** Null if the user backs out. Throws `Refused`. */
export async function askStore(provider: Provider, ask: AskForToken): Promise<StoreSignInBody | null> {
  const nonce = newId();
  const proof = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce)
    .then(ask)
    .catch(({ code }: { code?: string }) =>
      refuse(null, code === 'ERR_WEB_BROWSER_BLOCKED' ? POP_UP_BLOCKED : signInFailed(provider)),
    );
  return proof ? { provider, nonce, ...proof } : null;
}

export async function signInWithStore(provider: Provider, ask: AskForToken): Promise<void> {
  const body = await askStore(provider, ask);
  if (!body) return;
  await checkAge();
  await signInWith('/auth/store', body);
}
