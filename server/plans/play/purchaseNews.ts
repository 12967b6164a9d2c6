import { productWithId, renewingAs } from '@/core/features/plans/products';
import { mergeReports, type StoreReport } from '@/core/features/plans/reports';
import type { Id } from '@/core/basics/ids';
import { compareText } from '@/core/basics/text/compareText';
import type { Instant } from '@/core/basics/time/day';
import type { StoreNews } from '../recordNews';
import type { PlayPurchase } from './playApi';

export const playState = (purchase: PlayPurchase): string =>
  purchase.subscriptionState.replace('SUBSCRIPTION_STATE_', '');

export const buyerOf = ({
  externalAccountIdentifiers,
  outOfAppPurchaseContext,
}: PlayPurchase): Id | undefined =>
  (externalAccountIdentifiers ?? outOfAppPurchaseContext?.expiredExternalAccountIdentifiers)
    ?.obfuscatedExternalAccountId;

/** Play says neither when a lapse began nor that it was a refund, so a later read must not blur either. */
function keepingTheEnd(known: StoreReport, heard: StoreReport): StoreReport {
  const merged = mergeReports(known, heard);
  const readAt = heard.term.signedAt;
  if (known.term.expiresAt > readAt || merged.term.expiresAt > readAt) return merged;
  const { expiresAt, isRefunded } = known.term;
  return { ...merged, term: { ...merged.term, expiresAt, isRefunded: isRefunded || merged.term.isRefunded } };
}

/** Null for a purchase that never began, or is none of our plans. */
export function purchaseNews(
  token: string,
  purchase: PlayPurchase,
  readAt: Instant,
  wasVoided: boolean,
): StoreNews | null {
  const state = playState(purchase);
  // Around a change of plan there are two items. The one that runs longest is in force.
  const [item] = [...purchase.lineItems].sort((a, b) => compareText(b.expiryTime ?? '', a.expiryTime ?? ''));
  const product = productWithId(item?.productId);
  if (!product || !item?.expiryTime || !purchase.startTime || state.startsWith('PENDING')) return null;

  const isPaidUp = state === 'ACTIVE' || state === 'CANCELED';
  const next = productWithId(item.deferredItemReplacement?.productId);
  const willRenew =
    !['CANCELED', 'EXPIRED', 'PAUSED'].includes(state) &&
    purchase.lineItems.some((one) => one.autoRenewingPlan?.autoRenewEnabled);
  return {
    store: 'play',
    storeId: token,
    buyerId: buyerOf(purchase),
    replaces: purchase.linkedPurchaseToken ?? purchase.outOfAppPurchaseContext?.expiredPurchaseToken,
    merge: keepingTheEnd,
    report: {
      term: {
        ...product,
        startedAt: purchase.startTime,
        expiresAt: isPaidUp || item.expiryTime < readAt ? item.expiryTime : readAt,
        isTrial: item.offerPhase?.freeTrial !== undefined,
        isRefunded: wasVoided && state === 'EXPIRED',
        signedAt: readAt,
      },
      renewal: {
        ...renewingAs(willRenew ? (next ?? product) : null),
        isRetrying: state === 'IN_GRACE_PERIOD' || state === 'ON_HOLD',
        // During a grace period, the expiry time is the end of the grace.
        graceEndsAt: state === 'IN_GRACE_PERIOD' ? item.expiryTime : null,
        signedAt: readAt,
      },
    },
  };
}
