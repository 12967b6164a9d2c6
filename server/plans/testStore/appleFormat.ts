import { randomUUID } from 'node:crypto';
import { heldProduct, nextProduct, productId } from '@/core/features/plans/products';
import type { Receipt } from '@/core/features/plans/protocol';
import type { Subscription } from '@/core/features/plans/records';
import type { Instant } from '@/core/basics/time/day';
import { APP_ID } from '../settings';
import { sign, type Signer } from './signer';

/** Apple's verifier skips the signature in its two local environments. */
export const TEST_ENVIRONMENT = 'Sandbox';

export type SignedReceipt = Required<Extract<Receipt, { store: 'app_store' }>>;

export async function signReceipt(
  signer: Signer,
  held: Subscription,
  { id, buyerId, signedAt }: { id: string; buyerId: string | null; signedAt: Instant },
): Promise<SignedReceipt> {
  const shared = {
    originalTransactionId: id,
    productId: productId(heldProduct(held)),
    environment: TEST_ENVIRONMENT,
    signedDate: Date.parse(signedAt),
  };
  const transaction = {
    ...shared,
    transactionId: String(Date.parse(held.startedAt)),
    type: 'Auto-Renewable Subscription',
    bundleId: APP_ID,
    appAccountToken: buyerId ?? undefined,
    purchaseDate: Date.parse(held.startedAt),
    expiresDate: Date.parse(held.expiresAt),
    ...(held.isTrial && { offerType: 1, offerDiscountType: 'FREE_TRIAL' }),
    ...(held.isRefunded && { revocationDate: Date.parse(held.expiresAt) }),
  };
  const renewal = {
    ...shared,
    autoRenewStatus: held.renewsAs ? 1 : 0,
    autoRenewProductId: productId(nextProduct(held) ?? heldProduct(held)),
    isInBillingRetryPeriod: held.isRetrying,
    ...(held.graceEndsAt && { gracePeriodExpiresDate: Date.parse(held.graceEndsAt) }),
  };
  return {
    store: 'app_store',
    signedTransaction: await sign(signer, transaction),
    signedRenewalInfo: await sign(signer, renewal),
  };
}

export function signNotification(signer: Signer, receipt: SignedReceipt, signedAt: Instant): Promise<string> {
  return sign(signer, {
    notificationUUID: randomUUID(),
    version: '2.0',
    signedDate: Date.parse(signedAt),
    data: {
      bundleId: APP_ID,
      environment: TEST_ENVIRONMENT,
      signedTransactionInfo: receipt.signedTransaction,
      signedRenewalInfo: receipt.signedRenewalInfo,
    },
  });
}
