import type { ComponentType } from 'react';

/** Shows the provider's own sheet. Answers the identity token, or null if the user backed out. */
export type AskForToken = (hashedNonce: string) => Promise<string | null>;

export interface AppleSignIn {
  ask: AskForToken;
  /** Apple's own button, which its review asks for. */
  Button: ComponentType<{ onDarkPage: boolean; onPress: () => void }>;
}
