import type { Cents } from '@/core/basics/money/formatMoney';
import { remembered } from '@/core/basics/remembered';
import { squashText } from '@/core/basics/text/squashText';
import type { Transaction } from '@/core/features/spending/records';

export interface MerchantTotal {
  /** What its spellings share. */
  key: string;
  /** As it was last spelled. */
  name: string;
  cents: Cents;
  count: number;
}

export const placeKeyOf = (merchant: string): string => squashText(merchant) || merchant;

/** Biggest first. Expenses with no name are left out. */
export function merchantTotals(expenses: readonly Transaction[]): MerchantTotal[] {
  const keyOf = remembered(placeKeyOf);
  const totals = new Map<string, MerchantTotal>();
  for (const { merchant, amountCents } of expenses) {
    const key = keyOf(merchant);
    const { cents = 0, count = 0 } = totals.get(key) ?? {};
    if (key) totals.set(key, { key, name: merchant, cents: cents + amountCents, count: count + 1 });
  }
  return [...totals.values()].sort((a, b) => b.cents - a.cents);
}
