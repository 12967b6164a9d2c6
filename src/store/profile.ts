import { PRESET_SPLITS, type Split, splitOf } from '@/core/features/buckets/split';
import { type Cents, formatMoney } from '@/core/basics/money/formatMoney';
import { profileOf, settingOf } from '@/core/features/profile/profile';
import type { Profile } from '@/core/features/profile/records';
import { useBudget, useLedger } from './budget';

const HIDDEN_AMOUNT = '$••••';

export const useProfile = (): Profile | undefined => useBudget(({ ledger }) => profileOf(ledger));

export function useSplit(): Split {
  const setting = settingOf(useLedger());
  return setting ? splitOf(setting) : PRESET_SPLITS.balanced;
}

export type MoneyFormatter = (cents: Cents, format?: (cents: Cents) => string) => string;

const shown: MoneyFormatter = (cents, format = formatMoney) => format(cents);
const hidden: MoneyFormatter = () => HIDDEN_AMOUNT;

/** Formats a stored amount for the screen, or masks it while the user hides amounts. */
export function useMoney(): MoneyFormatter {
  return useProfile()?.hideAmounts ? hidden : shown;
}

/** The same, outside a component. */
export const currentMoney = (): MoneyFormatter =>
  profileOf(useBudget.getState().ledger)?.hideAmounts ? hidden : shown;
