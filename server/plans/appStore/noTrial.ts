import { randomUUID } from 'node:crypto';
import { SignJWT } from 'jose';
import { type Product, productId } from '@/core/features/plans/products';
import type { PlanSettings } from '../settings';

/** Has the App Store leave its free trial out of one purchase. Undefined when the server has no key to sign with. */
export async function signNoTrial(
  settings: PlanSettings,
  product: Product,
  appTransactionId: string,
  now: Date,
): Promise<string | undefined> {
  const { APP_STORE_PURCHASE_KEY: key, APP_STORE_KEY_ID: kid, APP_STORE_ISSUER_ID: issuer } = settings;
  if (!key || !issuer) return undefined;
  return new SignJWT({
    bid: settings.APP_STORE_BUNDLE_ID,
    nonce: randomUUID(),
    productId: productId(product),
    allowIntroductoryOffer: false,
    transactionId: appTransactionId,
  })
    .setProtectedHeader({ alg: 'ES256', typ: 'JWT', kid })
    .setIssuer(issuer)
    .setAudience('introductory-offer-eligibility')
    .setIssuedAt(now)
    .sign(key);
}
