import { createHash } from 'node:crypto';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { emailSchema } from '@/core/features/auth/schemas';
import {
  type Provider,
  PROVIDER_NAMES,
  signInFailed,
  type StoreSignInBody,
} from '@/core/features/auth/storeSignIn';
import { HttpError } from '../http/errors';
import type { ProviderRules } from './providers';

const CLOCK_SLACK_SECONDS = 60;

export interface Identity {
  provider: Provider;
  subject: string;
  /** Absent unless the provider has verified it. */
  email: string | undefined;
  /** The provider runs that mailbox, so the token proves as much as a mailed code. */
  ownsEmail: boolean;
  /** When the token stops being accepted. */
  expiresAt: Date;
}

/** Keys that cannot be fetched are our trouble, and not a bad token. */
function keysOf(provider: Provider, { keys }: ProviderRules): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await keys(header, token);
    } catch (cause) {
      if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys)
        throw cause;
      const message = `We can’t reach ${PROVIDER_NAMES[provider]} right now. Try again, or use your email.`;
      throw Object.assign(new HttpError(503, message), { cause });
    }
  };
}

export async function verifyIdentity(
  rules: ProviderRules,
  { provider, identityToken, nonce }: StoreSignInBody,
  now: Date,
): Promise<Identity> {
  if (rules.audiences.length === 0)
    throw new HttpError(400, `Signing in with ${PROVIDER_NAMES[provider]} isn’t set up. Use your email.`);

  const refusal = new HttpError(400, signInFailed(provider));
  const { payload: claims } = await jwtVerify(identityToken, keysOf(provider, rules), {
    algorithms: ['RS256'],
    issuer: rules.issuers,
    audience: rules.audiences,
    currentDate: now,
    clockTolerance: CLOCK_SLACK_SECONDS,
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? refusal : error;
  });
  if (!claims.sub || !claims.exp || claims.nonce !== createHash('sha256').update(nonce).digest('hex'))
    throw refusal;

  // Apple sends the flag as a string or as a boolean.
  const email =
    String(claims.email_verified) === 'true' ? emailSchema.safeParse(claims.email).data : undefined;
  return {
    provider,
    subject: claims.sub,
    email,
    ownsEmail: email !== undefined && rules.runsMailbox(email, claims),
    expiresAt: new Date((claims.exp + CLOCK_SLACK_SECONDS) * 1000),
  };
}
