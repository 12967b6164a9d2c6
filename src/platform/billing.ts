import { refuse, Refused } from '@/core/basics/commands/command';
import type { Receipt, ReceiptOutcome } from '@/core/features/plans/protocol';
import { planStatusOf, type Standing, planStandingOf } from '@/core/features/plans/standing';
import { api } from '@/src/api/client';
import { testStorefront } from '@/src/plans/testStorefront';
import { syncNow, useBudget } from '@/src/store/budget';
import type { Billing, Storefront } from './billing.types';

export const NO_STORE_MESSAGE = 'Plans can’t be bought in this version of the app';

/** No real store is connected. Its storefront goes in place of the null: see docs/plans.md. */
async function openStorefront(): Promise<Storefront | null> {
  const { data } = await api.get<{ mode: string }>('/api/meta');
  return data.mode === 'local' ? testStorefront : null;
}

const needStorefront = async (): Promise<Storefront> =>
  (await openStorefront()) ?? refuse(null, `${NO_STORE_MESSAGE}.`);

const standingNow = (): Standing =>
  planStandingOf(planStatusOf(useBudget.getState().ledger), new Date().toISOString());

/** One refused receipt does not hide a good one beside it. */
async function redeem(receipts: Receipt[]): Promise<ReceiptOutcome> {
  const outcomes: ReceiptOutcome[] = [];
  let refusal: Refused | undefined;
  for (const receipt of receipts) {
    try {
      outcomes.push(
        (await api.post<{ outcome: ReceiptOutcome }>('/api/plans/receipts', receipt)).data.outcome,
      );
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      refusal = error;
    }
  }
  await syncNow();
  if (outcomes.includes('active')) return 'active';
  if (refusal) throw refusal;
  return outcomes.includes('pending') ? 'pending' : 'ended';
}

export const billing: Billing = {
  async getPlans() {
    const storefront = await openStorefront();
    return { store: storefront?.store ?? null, offers: (await storefront?.offers()) ?? [] };
  },

  async purchase(plan) {
    const sale = await (await needStorefront()).buy(plan);
    if (sale === 'cancelled') return sale;
    if (sale === 'pending') {
      await api.post('/api/plans/requests', { plan });
      await syncNow();
      return sale;
    }
    const outcome = await redeem([sale]);
    if (outcome === 'ended') refuse(null, 'That purchase has already ended. Your plan hasn’t changed.');
    return outcome === 'active' ? 'purchased' : outcome;
  },

  async restore() {
    const outcome = await redeem(await (await needStorefront()).receipts());
    return ({ active: 'restored', pending: 'pending', ended: 'none' } as const)[outcome];
  },

  async entitlement() {
    await redeem((await (await openStorefront())?.receipts()) ?? []);
    return standingNow();
  },
};
