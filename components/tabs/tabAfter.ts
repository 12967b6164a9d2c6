import type { Cents } from '@/core/basics/money/formatMoney';
import type { Tab } from '@/core/features/tabs/tabs';
import type { MoneyFormatter } from '@/src/store/profile';

/** Where a payment would leave a tab. `paidCents` is negative when it is the other person who pays. */
export function tabAfter(
  { person, netCents }: Pick<Tab, 'person' | 'netCents'>,
  paidCents: Cents,
  money: MoneyFormatter,
): string | undefined {
  if (paidCents === 0) return undefined;
  const after = netCents + paidCents;
  if (after === 0) return 'That makes you all square.';
  const [debtor, amount] = [after > 0 ? person.name : 'you', money(Math.abs(after))];
  const isTooMuch = Math.sign(after) === Math.sign(paidCents);
  return isTooMuch
    ? `That’s more than is owed, so ${debtor} will owe ${amount}.`
    : `That leaves ${amount} to go.`;
}
