import type { ComponentType } from 'react';
import type { StoreSignInBody } from '@/core/features/auth/storeSignIn';

export type Proof = Pick<StoreSignInBody, 'identityToken' | 'authorizationCode'>;

/** Shows the provider's own sheet. Answers null if the user backed out. */
export type AskForToken = (hashedNonce: string) => Promise<Proof | null>;

export interface AppleSignIn {
  ask: AskForToken;
  /** Apple's own button, which its review asks for. */
  Button: ComponentType<{ onDarkPage: boolean; onPress: () => void }>;
}
