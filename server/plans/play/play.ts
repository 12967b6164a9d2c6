import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';
import type { Id } from '@/core/basics/ids';
import { heldProduct, productId, productWithId } from '@/core/features/plans/products';
import { HttpError } from '../../http/errors';
import type { Services } from '../../services';
import { type Recorded, recordNews } from '../recordNews';
import { noteDeclined, noteRequest } from '../requests';
import type { PlanSettings, ServiceAccount } from '../settings';
import { dueTokens } from './dueTokens';
import { createPlayApi } from './playApi';
import { buyerOf, playState, purchaseNews } from './purchaseNews';

export const PLAY_NOTIFICATIONS_PATH = '/api/plans/notifications/play';

/** Google lists voided purchases for 30 days. */
export const PLAY_REACH_DAYS = 29;

const SUBSCRIPTION_REVOKED = 12;

const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: z.object({ notificationType: z.number(), purchaseToken: z.string() }).optional(),
  voidedPurchaseNotification: z.object({ purchaseToken: z.string() }).optional(),
});

export interface Play {
  /** Null when the token grants nothing and never did. */
  redeem(token: string, claimantId: Id): Promise<Recorded | 'pending' | null>;
  /** Refuses a call that is not from this app's Pub/Sub subscription. */
  checkSender(authorization: string | undefined): Promise<void>;
  hear(base64Data: string): Promise<void>;
  /** Reads again the purchases that were voided or fell due between two times, in case no notification came. */
  check(from: Date, to: Date): Promise<void>;
}

function decode(base64Data: string): z.output<typeof notificationSchema> {
  try {
    return notificationSchema.parse(JSON.parse(Buffer.from(base64Data, 'base64').toString()));
  } catch {
    throw new HttpError(400, 'That isn’t a Google Play notification.');
  }
}

export function createPlay(services: Services, account: ServiceAccount, settings: PlanSettings): Play {
  const api = createPlayApi(account, settings, services.now);
  const googleKeys = createRemoteJWKSet(new URL(settings.PLAY_PUSH_KEYS_URL));

  async function redeem(token: string, claimantId?: Id, wasVoided = false): ReturnType<Play['redeem']> {
    const readAt = services.now().toISOString();
    const purchase = await api.read(token);
    if (!purchase || (purchase.testPurchase && !settings.PLAY_TEST_PURCHASES)) return null;

    const wanted = productWithId(purchase.lineItems[0]?.productId);
    if (wanted && playState(purchase) === 'PENDING') {
      if (claimantId) await noteRequest(services, claimantId, wanted.plan);
      return 'pending';
    }
    const buyerId = buyerOf(purchase);
    if (buyerId && playState(purchase) === 'PENDING_PURCHASE_CANCELED') await noteDeclined(services, buyerId);
    const news = purchaseNews(token, purchase, readAt, wasVoided);
    if (!news) return null;
    const recorded = await recordNews(services, news, claimantId);
    // Only what was granted is acknowledged. Google refunds the rest after three days.
    const isGranted = recorded.ownerId && recorded.verdict === 'active';
    if (isGranted && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING')
      await api.acknowledge(token, productId(heldProduct(news.report.term)));
    return recorded;
  }

  return {
    redeem,

    async check(from, to) {
      for await (const token of api.voided(from, to)) await redeem(token, undefined, true);
      for (const token of await dueTokens(services.db, from, to)) await redeem(token);
    },

    async checkSender(authorization) {
      const sender = await jwtVerify(authorization?.replace(/^Bearer +/i, '') ?? '', googleKeys, {
        algorithms: ['RS256'],
        issuer: ['https://accounts.google.com', 'accounts.google.com'],
        audience: services.config.publicUrl + PLAY_NOTIFICATIONS_PATH,
        currentDate: services.now(),
      }).catch(() => null);
      if (!sender?.payload.email_verified || sender.payload.email !== settings.PLAY_PUSH_ACCOUNT)
        throw new HttpError(401, 'That didn’t come from Google Play.');
    },

    // A notification is only a hint to read the purchase again, so a repeated or late one does no harm.
    async hear(base64Data) {
      const {
        packageName,
        subscriptionNotification: change,
        voidedPurchaseNotification: voided,
      } = decode(base64Data);
      const token = (change ?? voided)?.purchaseToken;
      if (!token || packageName !== settings.PLAY_PACKAGE_NAME) return;
      await redeem(
        token,
        undefined,
        voided !== undefined || change?.notificationType === SUBSCRIPTION_REVOKED,
      );
    },
  };
}
