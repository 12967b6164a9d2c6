import { z } from 'zod';
import { productWithId, renewingAs } from '@/core/features/plans/products';
import type { StoreReport } from '@/core/features/plans/reports';
import { HttpError } from '../../http/errors';
import type { StoreNews } from '../recordNews';
import { type Issuer, notGenuine, openSigned } from './signedData';

const milliseconds = z.number().min(0).max(Date.UTC(9000, 0));

const downloadSchema = z.object({
  receiptType: z.string(),
  appTransactionId: z.string(),
});

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  environment: z.string(),
  productId: z.string(),
  purchaseDate: milliseconds,
  expiresDate: milliseconds,
  signedDate: milliseconds,
  revocationDate: milliseconds.optional(),
  isUpgraded: z.boolean().optional(),
  offerDiscountType: z.string().optional(),
  appAccountToken: z.guid().optional().catch(undefined),
});

const renewalSchema = z.object({
  originalTransactionId: z.string(),
  environment: z.string(),
  signedDate: milliseconds,
  autoRenewStatus: z.number(),
  autoRenewProductId: z.string().optional(),
  isInBillingRetryPeriod: z.boolean().default(false),
  gracePeriodExpiresDate: milliseconds.optional(),
});

const notificationSchema = z.object({
  notificationType: z.string().optional(),
  signedDate: milliseconds,
  appData: z.object({ signedAppTransactionInfo: z.string() }).optional(),
  data: z
    .object({
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

const instantOf = (time: number): string => new Date(time).toISOString();

export async function readReceipt(
  issuers: Issuer[],
  signedTransaction: string,
  signedRenewalInfo?: string,
): Promise<StoreNews> {
  const { issuer, payload: sale } = await openSigned(
    'Transaction',
    signedTransaction,
    issuers,
    transactionSchema,
  );
  const product = productWithId(sale.productId);
  if (!product) throw new HttpError(400, 'That purchase isn’t one of our plans.');

  const endsAt = Math.min(
    sale.expiresDate,
    sale.revocationDate ?? (sale.isUpgraded ? sale.signedDate : Infinity),
  );
  const term = {
    ...product,
    startedAt: instantOf(sale.purchaseDate),
    expiresAt: instantOf(endsAt),
    isTrial: sale.offerDiscountType === 'FREE_TRIAL',
    isRefunded: sale.revocationDate !== undefined,
    signedAt: instantOf(sale.signedDate),
  };

  let renewal: StoreReport['renewal'] = null;
  if (signedRenewalInfo) {
    const { payload: next } = await openSigned('RenewalInfo', signedRenewalInfo, [issuer], renewalSchema);
    if (next.originalTransactionId !== sale.originalTransactionId || next.environment !== sale.environment)
      throw notGenuine();
    renewal = {
      ...renewingAs(next.autoRenewStatus === 1 ? (productWithId(next.autoRenewProductId) ?? product) : null),
      isRetrying: next.isInBillingRetryPeriod,
      graceEndsAt: next.gracePeriodExpiresDate ? instantOf(next.gracePeriodExpiresDate) : null,
      signedAt: instantOf(next.signedDate),
    };
  }
  return {
    store: issuer.store,
    storeId: `${issuer.idPrefix ?? sale.environment}:${sale.originalTransactionId}`,
    buyerId: sale.appAccountToken,
    report: { term, renewal },
  };
}

/** One Apple Account's download of the app. Its id lasts across devices. */
export interface Download {
  environment: string;
  id: string;
}

export async function readDownload(issuers: Issuer[], signedDownload: string): Promise<Download> {
  const { payload } = await openSigned('AppTransaction', signedDownload, issuers, downloadSchema);
  return { environment: payload.receiptType, id: payload.appTransactionId };
}

export interface Notification {
  news?: StoreNews;
  /** A parent withdrew their consent to this download. */
  withdrawn?: { download: Download; at: Date };
}

/** A notification about a purchase carries its whole state, so its type is not read. */
export async function readNotification(issuers: Issuer[], signedPayload: string): Promise<Notification> {
  const { issuer, payload } = await openSigned('Notification', signedPayload, issuers, notificationSchema);
  if (payload.notificationType === 'RESCIND_CONSENT' && payload.appData) {
    const download = await readDownload([issuer], payload.appData.signedAppTransactionInfo);
    return { withdrawn: { download, at: new Date(payload.signedDate) } };
  }
  const { signedTransactionInfo, signedRenewalInfo } = payload.data ?? {};
  return signedTransactionInfo
    ? { news: await readReceipt([issuer], signedTransactionInfo, signedRenewalInfo) }
    : {};
}
