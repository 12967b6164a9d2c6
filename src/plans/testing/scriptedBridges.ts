import { randomUUID } from 'node:crypto';
import { daysAfter } from '@/core/features/plans/lifecycle';
import { productId, PRODUCTS } from '@/core/features/plans/products';
import { TEST_PRICES } from '@/core/features/plans/testStore';
import { sign } from '@/server/plans/testStore/signer';

// Stand-ins for the native bridge and the store behind it, written from the stores' documentation.
// Neither notifies the server, so whatever the server learns, it learns from the app.

const APP = { bundleId: 'app.teenbudgetplanner', environment: 'Production' };

function offersOf(hasHadTrial) {
  return PRODUCTS.flatMap((product) => {
    const cents = TEST_PRICES[product.plan][product.period];
    const period = product.period === 'year' ? 'P1Y' : 'P1M';
    const regular = { price: `$${(cents / 100).toFixed(2)}`, micros: cents * 10_000, period };
    const offer = (token, ...first) => ({
      productId: productId(product),
      token,
      phases: [...first, regular],
    });
    return [
      offer('discount', { ...regular, micros: 990_000 }),
      offer('plain'),
      ...(hasHadTrial ? [] : [offer('trial', { price: 'Free', micros: 0, period: 'P4W2D' })]),
    ];
  });
}

/** One store account. `charge` turns an order into a purchase, and `bridge()` is that account on one device. */
function scriptedStore(charge, pendingAnswer) {
  const listeners = new Set();
  const store = {
    answer: 'approve',
    orders: [],
    held: [],
    hasHadTrial: false,
    async approve() {
      const purchase = await charge(store.orders.at(-1), store);
      store.hasHadTrial = true;
      store.held = [purchase];
      return purchase;
    },
    announce: (purchase) => listeners.forEach((listener) => listener(purchase)),
    bridge: (extras) => ({
      offers: async () => offersOf(store.hasHadTrial),
      purchases: async () => store.held.map((purchase) => ({ ...purchase })),
      async buy(order) {
        store.orders.push(order);
        if (store.answer === 'fail') throw new Error('Payment declined');
        if (store.answer === 'cancel') return { status: 'cancelled' };
        if (store.answer === 'ask') return pendingAnswer(order, store);
        return { status: 'purchased', purchase: await store.approve() };
      },
      addListener: (_, listener) => (listeners.add(listener), { remove: () => listeners.delete(listener) }),
      ...extras,
    }),
  };
  return store;
}

export function scriptedAppStore(signer, clock) {
  const [originalTransactionId, appTransactionId] = [randomUUID(), randomUUID()];
  const store = scriptedStore(
    async ({ productId, accountId, noTrialSignature }, { hasHadTrial }) => {
      const now = clock.now().getTime();
      const proof = await sign(signer, {
        ...APP,
        originalTransactionId,
        productId,
        appAccountToken: accountId,
        signedDate: now,
        purchaseDate: now,
        expiresDate: now + 30 * 86_400_000,
        ...(!hasHadTrial && !noTrialSignature && { offerDiscountType: 'FREE_TRIAL' }),
      });
      return { id: randomUUID(), proof, isFinished: false };
    },
    () => ({ status: 'pending' }),
  );
  const { bridge } = store;
  const download = {
    bundleId: APP.bundleId,
    receiptType: APP.environment,
    appAppleId: 1234,
    appTransactionId,
  };
  return Object.assign(store, {
    bridge: () =>
      bridge({
        finish: async (id) => void (store.held.find((purchase) => purchase.id === id).isFinished = true),
        refresh: async () => {},
        signedDownload: () => sign(signer, { ...download, receiptCreationDate: clock.now().getTime() }),
      }),
  });
}

/** `play` is the stand-in for Google's server, which is where an acknowledgement lands. */
export function scriptedPlay(play, clock) {
  function record(order, state) {
    order.token ??= randomUUID();
    const now = clock.now().toISOString();
    const known = {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      startTime: now,
      linkedPurchaseToken: order.replaces,
      externalAccountIdentifiers: { obfuscatedExternalAccountId: order.accountId },
      lineItems: [
        {
          productId: order.productId,
          expiryTime: daysAfter(now, 30),
          autoRenewingPlan: { autoRenewEnabled: true },
          offerPhase: order.offerToken === 'trial' ? { freeTrial: {} } : {},
        },
      ],
    };
    play.purchases.set(order.token, known);
    return {
      id: order.token,
      proof: order.token,
      get isFinished() {
        return known.acknowledgementState.endsWith('ACKNOWLEDGED');
      },
    };
  }
  return scriptedStore(
    (order) => record(order, 'ACTIVE'),
    (order, store) => {
      store.held = [record(order, 'PENDING')];
      return { status: 'purchased', purchase: store.held[0] };
    },
  );
}
