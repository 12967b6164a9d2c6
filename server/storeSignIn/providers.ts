import { createRemoteJWKSet, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Provider, SignInOptions } from '@/core/features/auth/storeSignIn';
import { type Env, parseSettings } from '../config';

const clientId = z.string().trim().optional();
export const address = z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// address' });

const settingsSchema = z.object({
  APPLE_CLIENT_ID: clientId,
  APPLE_KEYS_URL: address.default('https://appleid.apple.com/auth/keys'),
  GOOGLE_IOS_CLIENT_ID: clientId,
  GOOGLE_ANDROID_CLIENT_ID: clientId,
  GOOGLE_WEB_CLIENT_ID: clientId,
  GOOGLE_KEYS_URL: address.default('https://www.googleapis.com/oauth2/v3/certs'),
  GOOGLE_AUTH_URL: address.default('https://accounts.google.com/o/oauth2/v2/auth'),
  GOOGLE_TOKEN_URL: address.default('https://oauth2.googleapis.com/token'),
});

const APPLE_MAIL = /@(icloud\.com|me\.com|mac\.com|privaterelay\.appleid\.com)$/;

export interface ProviderRules {
  issuers: string[];
  /** Empty when the provider is not set up. */
  audiences: string[];
  keys: JWTVerifyGetKey;
  /** Of any other address the provider knows only that it was once the user's. */
  runsMailbox(email: string, claims: JWTPayload): boolean;
}

export function readProviders(env: Env): { rules: Record<Provider, ProviderRules>; options: SignInOptions } {
  const settings = parseSettings(settingsSchema, env);
  const clientIds = {
    ios: settings.GOOGLE_IOS_CLIENT_ID,
    android: settings.GOOGLE_ANDROID_CLIENT_ID,
    web: settings.GOOGLE_WEB_CLIENT_ID,
  };
  return {
    rules: {
      apple: {
        issuers: ['https://appleid.apple.com'],
        audiences: settings.APPLE_CLIENT_ID ? [settings.APPLE_CLIENT_ID] : [],
        keys: createRemoteJWKSet(new URL(settings.APPLE_KEYS_URL)),
        runsMailbox: (email) => APPLE_MAIL.test(email),
      },
      google: {
        issuers: ['https://accounts.google.com', 'accounts.google.com'],
        audiences: Object.values(clientIds).filter((id) => id !== undefined),
        keys: createRemoteJWKSet(new URL(settings.GOOGLE_KEYS_URL)),
        runsMailbox: (email, { hd }) => email.endsWith('@gmail.com') || Boolean(hd),
      },
    },
    options: {
      apple: settings.APPLE_CLIENT_ID !== undefined,
      google: {
        clientIds,
        authorizationEndpoint: settings.GOOGLE_AUTH_URL,
        tokenEndpoint: settings.GOOGLE_TOKEN_URL,
      },
    },
  };
}
