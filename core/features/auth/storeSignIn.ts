import { z } from 'zod';

export const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const PROVIDER_NAMES: Record<Provider, string> = { apple: 'Apple', google: 'Google' };

export const signInFailed = (provider: Provider): string =>
  `Signing in with ${PROVIDER_NAMES[provider]} didn’t work. Try again, or use your email.`;

export const signInOptionsSchema = z.object({
  apple: z.boolean(),
  google: z.object({
    clientIds: z.object({ ios: z.string(), android: z.string(), web: z.string() }).partial(),
    authorizationEndpoint: z.string(),
    tokenEndpoint: z.string(),
  }),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

export const storeSignInSchema = z.object({
  provider: z.enum(PROVIDERS),
  identityToken: z.string().max(8192),
  /** Made by the device. The provider is given only its SHA-256, in hex, so a token alone signs no one in. */
  nonce: z.string().min(32).max(128),
  /** Apple's one-time code. The server trades it for the token that revokes the grant if the account is deleted. */
  authorizationCode: z.string().max(1024).optional(),
});
export type StoreSignInBody = z.infer<typeof storeSignInSchema>;
