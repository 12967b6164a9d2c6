import { type Period, PERIODS, PLAN_IDS, type PlanId, type Renewal, type Term } from './records';

export const PLAN_NAMES: Record<PlanId, string> = { solo: 'Solo', family: 'Family' };

export const PERIOD_NAMES: Record<Period, string> = { month: 'monthly', year: 'yearly' };

export interface Product {
  plan: PlanId;
  period: Period;
}

export const PRODUCTS: Product[] = PLAN_IDS.flatMap((plan) => PERIODS.map((period) => ({ plan, period })));

/** The same in every store, as in `solo_monthly`. */
export const productId = ({ plan, period }: Product): string => `${plan}_${PERIOD_NAMES[period]}`;

export const productWithId = (id: string | undefined): Product | undefined =>
  PRODUCTS.find((product) => productId(product) === id);

export const isSameProduct = (a: Product, b: Product | null): boolean =>
  a.plan === b?.plan && a.period === b.period;

export const heldProduct = ({ plan, period = 'month' }: Term): Product => ({
  plan,
  period,
});

/** What the next renewal buys, or null once cancelled. */
export const nextProduct = ({ renewsAs, renewsEvery = 'month' }: Renewal): Product | null =>
  renewsAs && { plan: renewsAs, period: renewsEvery };

export const renewingAs = (product: Product | null): Pick<Renewal, 'renewsAs' | 'renewsEvery'> =>
  product ? { renewsAs: product.plan, renewsEvery: product.period } : { renewsAs: null };
