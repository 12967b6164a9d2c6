import { SignJWT } from 'jose';
import { z } from 'zod';
import { HttpError } from '../../http/errors';
import type { PlanSettings, ServiceAccount } from '../settings';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 4_000;

const instant = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());

const accountSchema = z.object({ obfuscatedExternalAccountId: z.guid().optional().catch(undefined) });

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: instant.optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountSchema.optional(),
  /** On a subscription that was bought again in the Play Store, where the app could name no account. */
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountSchema.optional(),
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: instant.optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      deferredItemReplacement: z.object({ productId: z.string() }).optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});
export type PlayPurchase = z.output<typeof purchaseSchema>;

const voidedSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export interface PlayApi {
  /** Null when Google knows no such purchase in this app. */
  read(token: string): Promise<PlayPurchase | null>;
  acknowledge(token: string, productId: string): Promise<void>;
  /** The tokens of purchases that Google saw refunded, charged back or revoked between two times. */
  voided(from: Date, to: Date): AsyncIterable<string>;
}

async function call(url: string, request: RequestInit, refusals: number[] = []): Promise<Response> {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    () => null,
  );
  if (response && (response.ok || refusals.includes(response.status))) return response;
  const failure = new HttpError(502, 'Google Play didn’t answer. Try Restore purchases in a moment.');
  throw Object.assign(failure, { code: `PLAY_${response?.status ?? 'UNREACHABLE'}` });
}

export function createPlayApi(account: ServiceAccount, settings: PlanSettings, now: () => Date): PlayApi {
  const purchases = `${settings.PLAY_API_URL}/androidpublisher/v3/applications/${settings.PLAY_PACKAGE_NAME}/purchases`;
  let grant = { token: '', goodUntil: 0 };

  async function signedIn(): Promise<Record<string, string>> {
    const seconds = Math.floor(now().getTime() / 1000);
    if (seconds >= grant.goodUntil) {
      const assertion = await new SignJWT({ scope: SCOPE, iat: seconds, exp: seconds + 3600 })
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .setIssuer(account.client_email)
        .setAudience(account.token_uri)
        .sign(account.private_key);
      const body = new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      });
      const answer = grantSchema.parse(
        await (await call(account.token_uri, { method: 'POST', body })).json(),
      );
      grant = { token: answer.access_token, goodUntil: seconds + answer.expires_in - 60 };
    }
    return { authorization: `Bearer ${grant.token}`, 'content-type': 'application/json' };
  }

  return {
    async read(token) {
      const url = `${purchases}/subscriptionsv2/tokens/${encodeURIComponent(token)}`;
      const response = await call(url, { headers: await signedIn() }, [400, 404, 410]);
      return response.ok ? purchaseSchema.parse(await response.json()) : null;
    },
    async acknowledge(token, productId) {
      const url = `${purchases}/subscriptions/${productId}/tokens/${encodeURIComponent(token)}:acknowledge`;
      await call(url, { method: 'POST', headers: await signedIn(), body: '{}' });
    },
    async *voided(from, to) {
      // Type 1 takes in subscriptions.
      const query = new URLSearchParams({ type: '1', startTime: `${+from}`, endTime: `${+to}` });
      for (;;) {
        const response = await call(`${purchases}/voidedpurchases?${query}`, { headers: await signedIn() });
        const { voidedPurchases, tokenPagination } = voidedSchema.parse(await response.json());
        yield* voidedPurchases.map(({ purchaseToken }) => purchaseToken);
        if (!tokenPagination?.nextPageToken) return;
        query.set('token', tokenPagination.nextPageToken);
      }
    },
  };
}
