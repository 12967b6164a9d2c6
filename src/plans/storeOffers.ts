import { type Product, productId, PRODUCTS } from '@/core/features/plans/products';
import type { Offer } from '@/core/features/plans/protocol';
import type { BridgeOffer } from '@/src/platform/storeBridge.types';

const RENEWS_EVERY = { month: ['P1M'], year: ['P1Y', 'P12M'] };

/** A trial of a month is called 30 days until it starts. From then on the store’s own date is shown. */
const DAYS_IN: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

const daysIn = (period: string): number =>
  (period.match(/\d+[DWMY]/g) ?? []).reduce(
    (days, part) => days + parseInt(part) * DAYS_IN[part.slice(-1)]!,
    0,
  );

const isFreeTrial = ({ phases }: BridgeOffer): boolean => phases.length === 2 && phases[0]?.micros === 0;

/** The free trial if there is one to have, or else the plain price. The Paywall has no words for any other offer. */
export function chooseOffer(
  all: BridgeOffer[],
  product: Product,
  mayHaveTrial: boolean,
): BridgeOffer | undefined {
  const fitting = all.filter(
    (offer) =>
      offer.productId === productId(product) &&
      RENEWS_EVERY[product.period].includes(offer.phases.at(-1)?.period ?? ''),
  );
  return (mayHaveTrial && fitting.find(isFreeTrial)) || fitting.find(({ phases }) => phases.length === 1);
}

export function offersFrom(all: BridgeOffer[], mayHaveTrial: boolean): Offer[] {
  return PRODUCTS.flatMap((product) => {
    const offer = chooseOffer(all, product, mayHaveTrial);
    const [first, last] = [offer?.phases[0], offer?.phases.at(-1)];
    if (!first || !last) return [];
    return {
      ...product,
      price: last.price,
      micros: last.micros,
      trialDays: first === last ? null : daysIn(first.period),
    };
  });
}
