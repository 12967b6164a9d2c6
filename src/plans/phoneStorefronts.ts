import { refuse } from '@/core/basics/commands/command';
import { waitsForRenewal } from '@/core/features/plans/choices';
import { heldProduct, isSameProduct, productId, PRODUCTS } from '@/core/features/plans/products';
import { api } from '@/src/api/client';
import type { Customer, Sale, Storefront } from '@/src/platform/billing.types';
import type { AppStoreBridge, BridgePurchase, PlayBridge } from '@/src/platform/storeBridge.types';
import { ignoreRefusal } from './ignoreRefusal';
import { chooseOffer, offersFrom } from './storeOffers';

type Bridge = AppStoreBridge | PlayBridge;

const NO_ANSWER = 'The store didn’t answer. Try again in a moment.';
const NOT_BOUGHT = 'The store couldn’t finish that purchase. If you were charged, press Restore purchases.';

/** The stores' own errors are written for developers. */
const ask = <Answer>(call: Promise<Answer>, whenItFails = NO_ANSWER): Promise<Answer> =>
  call.catch(() => refuse(null, whenItFails));

const mayHaveTrial = ({ standing }: Customer): boolean => !standing.trialUsed && !standing.plan;

const offersOf = (bridge: Bridge): ReturnType<Bridge['offers']> =>
  ask(bridge.offers(PRODUCTS.map(productId)));

/** What is the same in both stores. */
function storefrontOver(bridge: Bridge, saleOf: (purchase: BridgePurchase) => Sale) {
  return {
    offers: async (customer: Customer) => offersFrom(await offersOf(bridge), mayHaveTrial(customer)),
    sales: async () => (await ask(bridge.purchases())).map(saleOf),
    async outcomeOf(buying: ReturnType<Bridge['buy']>): ReturnType<Storefront['buy']> {
      const answer = await ask(buying, NOT_BOUGHT);
      return answer.status === 'purchased' ? saleOf(answer.purchase) : answer.status;
    },
    watch(onSales: (sales: Sale[]) => void): () => void {
      const listening = bridge.addListener('onPurchase', (purchase) => onSales([saleOf(purchase)]));
      ask(bridge.purchases()).then(
        (all) => onSales(all.filter(({ isFinished }) => !isFinished).map(saleOf)),
        ignoreRefusal,
      );
      return () => listening.remove();
    },
  };
}

export function appStorefront(bridge: AppStoreBridge): Storefront {
  const { offers, sales, outcomeOf, watch } = storefrontOver(bridge, ({ id, proof, renewalProof }) => ({
    receipt: { store: 'app_store', signedTransaction: proof, signedRenewalInfo: renewalProof },
    finish: () => ask(bridge.finish(id)),
  }));
  const postDownload = async <Answer>(path: string, body = {}): Promise<Answer> =>
    (await api.post<Answer>(path, { ...body, signedDownload: await ask(bridge.signedDownload()) })).data;

  return {
    store: 'app_store',
    offers,

    async buy(product, customer) {
      // The App Store gives its trial to any Apple Account that has not had one, unless the server signs that away.
      const wouldGetSecondTrial =
        !mayHaveTrial(customer) && chooseOffer(await offersOf(bridge), product, true)?.phases.length === 2;
      const { signature } = wouldGetSecondTrial
        ? await postDownload<{ signature?: string }>('/api/plans/no-trial', product)
        : {};
      return outcomeOf(
        bridge.buy({ productId: productId(product), accountId: customer.id, noTrialSignature: signature }),
      );
    },

    async sales(isAsked) {
      // Backing out of the sign-in still leaves what the device already knows.
      if (isAsked) await ask(bridge.refresh()).catch(ignoreRefusal);
      return sales();
    },

    watch(onSales) {
      postDownload('/api/plans/downloads').catch(ignoreRefusal);
      return watch(onSales);
    },
  };
}

/** There is nothing to finish here: the server acknowledges a purchase once it has granted it. */
export function playStorefront(bridge: PlayBridge): Storefront {
  const { outcomeOf, ...shared } = storefrontOver(bridge, ({ proof }) => ({
    receipt: { store: 'play', purchaseToken: proof },
  }));
  return {
    store: 'play',
    ...shared,

    async buy(product, customer) {
      const { plan, state, subscription, isTermRunning } = customer.standing;
      const offer =
        chooseOffer(await offersOf(bridge), product, mayHaveTrial(customer)) ?? refuse(null, NO_ANSWER);
      // Unless it is told which subscription a purchase replaces, Play bills both.
      const [held] = await ask(bridge.purchases());
      const isBilled = subscription?.store === 'play' && (plan !== null || state === 'retry');
      if (held && !isBilled) refuse(null, 'This Google account already has a plan. Press Restore purchases.');
      if (isBilled && subscription.renewsAs && !held)
        refuse(null, 'Your plan is billed to another Google account. Change it from that one.');
      // Buying a cancelled product again turns its renewal back on, and replaces nothing.
      const isSame =
        subscription !== null && isSameProduct(product, heldProduct(subscription)) && !subscription.renewsAs;
      return outcomeOf(
        bridge.buy({
          productId: offer.productId,
          accountId: customer.id,
          offerToken: offer.token,
          replaces: isSame ? undefined : held?.proof,
          waitsForRenewal: subscription !== null && isTermRunning && waitsForRenewal(subscription, product),
        }),
      );
    },
  };
}
