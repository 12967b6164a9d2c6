import { refuse, Refused } from '@/core/basics/commands/command';
import type { ReceiptOutcome, Shop } from '@/core/features/plans/protocol';
import { planStandingOf, planStatusOf, type Standing } from '@/core/features/plans/standing';
import { api, Offline } from '@/src/api/client';
import type { Billing, Customer, Sale, Storefront } from '@/src/platform/billing.types';
import { syncNow, useBudget } from '@/src/store/budget';
import { useSession } from '@/src/store/session';
import { ignoreRefusal } from './ignoreRefusal';

export const NO_STORE_MESSAGE = 'Plans can’t be bought in this version of the app';

const RETRY_EVERY_MS = 15_000;

const standingNow = (): Standing =>
  planStandingOf(planStatusOf(useBudget.getState().ledger), new Date().toISOString());

const customer = (): Customer => ({
  id: useSession.getState().session?.user.id ?? refuse(null, 'Sign in to keep going.'),
  standing: standingNow(),
});

/** Sells through the first of this build's storefronts whose receipts the server can verify. */
export function createBilling(storefronts: Storefront[]): Billing {
  /** Sales that did not reach the server. The store also keeps them, for when the app is closed first. */
  const unsent = new Set<Sale>();

  async function openShop(): Promise<{ storefront: Storefront | undefined; hasBank: boolean }> {
    const { hasBank, stores } = (await api.get<Shop>('/api/plans/shop')).data;
    return { hasBank, storefront: storefronts.find(({ store }) => stores.includes(store)) };
  }

  /** A sale is finished only once the server has it. */
  async function deliver(sale: Sale): Promise<ReceiptOutcome | Refused> {
    unsent.delete(sale);
    try {
      const { outcome } = (await api.post<{ outcome: ReceiptOutcome }>('/api/plans/receipts', sale.receipt))
        .data;
      await sale.finish?.().catch(ignoreRefusal);
      return outcome;
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      if (error instanceof Offline) unsent.add(sale);
      return error;
    }
  }

  /** One refused receipt does not hide a good one beside it. */
  async function redeem(sales: Sale[]): Promise<ReceiptOutcome> {
    const outcomes = [];
    for (const sale of sales) outcomes.push(await deliver(sale));
    if (sales.length > 0) await syncNow();
    if (outcomes.includes('active')) return 'active';
    const refusal = outcomes.find((outcome) => outcome instanceof Refused);
    if (refusal) throw refusal;
    return outcomes.includes('pending') ? 'pending' : 'ended';
  }

  return {
    async getPlans() {
      const { storefront, hasBank } = await openShop();
      const offers = storefront && hasBank ? await storefront.offers(customer()) : [];
      return { store: storefront?.store ?? null, offers };
    },

    async purchase(plan, period = 'month') {
      const { storefront, hasBank } = await openShop();
      if (!storefront || !hasBank) return refuse(null, `${NO_STORE_MESSAGE}.`);
      const sale = await storefront.buy({ plan, period }, customer());
      if (sale === 'cancelled') return sale;
      if (sale === 'pending') {
        await api.post('/api/plans/requests', { plan }).then(syncNow, ignoreRefusal);
        return sale;
      }
      const outcome = await redeem([sale]).catch((error: unknown) => {
        if (error instanceof Offline) return 'unconfirmed' as const;
        throw error;
      });
      if (outcome === 'ended') refuse(null, 'That purchase has already ended. Your plan hasn’t changed.');
      return outcome === 'active' ? 'purchased' : outcome;
    },

    async restore() {
      const { storefront = refuse(null, `${NO_STORE_MESSAGE}.`) } = await openShop();
      const outcome = await redeem(await storefront.sales(true));
      return ({ active: 'restored', pending: 'pending', ended: 'none' } as const)[outcome];
    },

    async entitlement() {
      const { storefront } = await openShop();
      await storefront?.sales(false).then(redeem).catch(ignoreRefusal);
      await api.post('/api/plans/refresh');
      await syncNow();
      return standingNow();
    },

    watch() {
      const hear = (sales: Sale[]): void => void redeem(sales).catch(ignoreRefusal);
      const stops = storefronts.map((storefront) => storefront.watch?.(hear));
      const retries = setInterval(() => hear([...unsent]), RETRY_EVERY_MS);
      return () => {
        stops.forEach((stop) => stop?.());
        clearInterval(retries);
        unsent.clear();
      };
    },
  };
}
