/** One stretch of an offer at one price. */
export interface Phase {
  price: string;
  micros: number;
  /** ISO 8601, as in `P1M`. */
  period: string;
}

/** A way to buy a product that this store account is eligible for. Its last phase is the one that renews. */
export interface BridgeOffer {
  productId: string;
  /** Google Play only. */
  token?: string;
  phases: Phase[];
}

export interface BridgePurchase {
  id: string;
  /** The App Store's signed transaction, or Google Play's purchase token. */
  proof: string;
  renewalProof?: string;
  /** Finished on the App Store, or acknowledged on Google Play. */
  isFinished: boolean;
}

export interface Order {
  productId: string;
  accountId: string;
}

interface Bridge<Details> {
  offers(productIds: string[]): Promise<BridgeOffer[]>;
  buy(
    order: Order & Details,
  ): Promise<{ status: 'purchased'; purchase: BridgePurchase } | { status: 'pending' | 'cancelled' }>;
  /** Those in force, and those not finished. */
  purchases(): Promise<BridgePurchase[]>;
  addListener(event: 'onPurchase', listener: (purchase: BridgePurchase) => void): { remove(): void };
}

/** `native/store-bridge/ios` */
export interface AppStoreBridge extends Bridge<{ noTrialSignature?: string }> {
  finish(id: string): Promise<void>;
  /** Asks the App Store again, which may ask the user to sign in. */
  refresh(): Promise<void>;
  signedDownload(): Promise<string>;
}

/** `native/store-bridge/android` */
export type PlayBridge = Bridge<{ offerToken?: string; replaces?: string; waitsForRenewal: boolean }>;
