import type { Environment, SignedDataVerifier } from '@apple/app-store-server-library';
import type { z } from 'zod';
import type { Store } from '@/core/features/plans/records';
import { HttpError } from '../../http/errors';

/** Loaded late, as it would add to every start of the server. */
export const appleLibrary = () => import('@apple/app-store-server-library');

/** A store that signs in the App Store's format, and what its receipts must say. */
interface Terms {
  store: Store;
  /** The trusted root, in DER. */
  root: Buffer;
  bundleId: string;
  appId?: number;
  environments: ('Production' | 'Sandbox')[];
  /** Whether to ask the certificates' issuers if they are revoked. */
  checksOnline: boolean;
  /** Sets its subscriptions' ids apart. The App Store's environment does so by default. */
  idPrefix?: string;
}

export interface Issuer extends Terms {
  /** One for each environment. */
  verifiers(): Promise<SignedDataVerifier[]>;
}

export function createIssuer(terms: Terms): Issuer {
  const { root, checksOnline, environments, bundleId, appId } = terms;
  let verifiers: SignedDataVerifier[] | undefined;
  return {
    ...terms,
    async verifiers() {
      const apple = await appleLibrary();
      return (verifiers ??= environments.map(
        (environment) =>
          new apple.SignedDataVerifier([root], checksOnline, environment as Environment, bundleId, appId),
      ));
    },
  };
}

export const notGenuine = (): HttpError =>
  new HttpError(400, 'The store couldn’t confirm that purchase. Your plan hasn’t changed.');

async function refusalFor(statuses: unknown[]): Promise<HttpError> {
  const { VerificationStatus } = await appleLibrary();
  if (statuses.includes(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE))
    return new HttpError(503, 'The App Store didn’t answer. Try Restore purchases in a moment.');
  if (statuses.includes(VerificationStatus.INVALID_ENVIRONMENT))
    return new HttpError(400, 'That is a test purchase, and this server doesn’t take those.');
  if (statuses.includes(VerificationStatus.INVALID_APP_IDENTIFIER))
    return new HttpError(400, 'That purchase was made in a different app.');
  return notGenuine();
}

/** The payload of an App Store JWS, and which of `issuers` signed it. */
export async function openSigned<Schema extends z.ZodType>(
  kind: 'Transaction' | 'RenewalInfo' | 'AppTransaction' | 'Notification',
  jws: string,
  issuers: Issuer[],
  schema: Schema,
): Promise<{ issuer: Issuer; payload: z.output<Schema> }> {
  const statuses: unknown[] = [];
  for (const issuer of issuers) {
    for (const verifier of await issuer.verifiers()) {
      try {
        return { issuer, payload: schema.parse(await verifier[`verifyAndDecode${kind}`](jws)) };
      } catch (error) {
        statuses.push((error as { status?: unknown }).status);
      }
    }
  }
  throw await refusalFor(statuses);
}
