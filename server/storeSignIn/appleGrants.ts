import { createPrivateKey } from 'node:crypto';
import axios from 'axios';
import { and, eq } from 'drizzle-orm';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Id } from '@/core/basics/ids';
import { parseSettings } from '../config';
import { identities } from '../db/schema/identities';
import type { Services } from '../services';
import { address } from './providers';

const TIMEOUT_MS = 5_000;
const SECRET_SECONDS = 300;

const required = z.string({ error: 'needed along with APPLE_PRIVATE_KEY' }).trim();

const settingsSchema = z.object({
  APPLE_CLIENT_ID: required,
  APPLE_TEAM_ID: required,
  APPLE_KEY_ID: required,
  APPLE_PRIVATE_KEY: z.string().transform((text, context) => {
    try {
      return createPrivateKey(text.replaceAll('\\n', '\n'));
    } catch {
      context.addIssue('expected the text of a .p8 file');
      return z.NEVER;
    }
  }),
  APPLE_AUTH_URL: address.default('https://appleid.apple.com/auth'),
});

export interface AppleGrants {
  /** Trades a sign-in's one-time code for the token that can revoke it. Throws when Apple gives none. */
  keep(subject: string, code: string): Promise<void>;
  /** Call it before the user's rows go. Apple being down does not hold up a deletion. */
  revoke(userId: Id): Promise<void>;
}

/** Null when the team's key is not set. */
export function readAppleGrants({ config, db, now }: Services): AppleGrants | null {
  if (!config.env.APPLE_PRIVATE_KEY?.trim()) return null;
  const settings = parseSettings(settingsSchema, config.env);

  async function post(path: string, fields: Record<string, string>): Promise<{ refresh_token?: string }> {
    const issuedAt = Math.floor(now().getTime() / 1000);
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
      .setIssuer(settings.APPLE_TEAM_ID)
      .setSubject(settings.APPLE_CLIENT_ID)
      .setAudience('https://appleid.apple.com')
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + SECRET_SECONDS)
      .sign(settings.APPLE_PRIVATE_KEY);
    const form = new URLSearchParams({
      client_id: settings.APPLE_CLIENT_ID,
      client_secret: secret,
      ...fields,
    });
    const answer = await axios
      .post(settings.APPLE_AUTH_URL + path, form, { timeout: TIMEOUT_MS })
      // Axios's own error carries the form, secret included, into the log.
      .catch(({ message }: Error) => Promise.reject(new Error(message)));
    return answer.data;
  }

  return {
    async keep(subject, code) {
      const { refresh_token: refreshToken } = await post('/token', {
        grant_type: 'authorization_code',
        code,
      });
      await db
        .update(identities)
        .set({ refreshToken })
        .where(and(eq(identities.provider, 'apple'), eq(identities.subject, subject)));
    },

    async revoke(userId) {
      const grants = await db.select().from(identities).where(eq(identities.userId, userId));
      await Promise.allSettled(
        grants.map(
          ({ refreshToken: token }) => token && post('/revoke', { token, token_type_hint: 'refresh_token' }),
        ),
      );
    },
  };
}
