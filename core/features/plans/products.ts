import { PLAN_IDS, type PlanId } from './records';

export const PLAN_NAMES: Record<PlanId, string> = { solo: 'Solo', family: 'Family' };

/** The same ids in every store. */
export const PRODUCT_IDS: Record<PlanId, string> = { solo: 'solo_monthly', family: 'family_monthly' };

export const planOfProduct = (productId: string | undefined): PlanId | undefined =>
  PLAN_IDS.find((plan) => PRODUCT_IDS[plan] === productId);
