import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/List';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Transaction } from '@/core/features/spending/records';
import { sharesOfCharge } from '@/core/features/tabs/items';
import { rescaled } from '@/core/features/tabs/shares';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';

interface SharesSwitchProps {
  expense: Transaction;
  /** Its amount as the form has it. */
  amountCents: Cents;
  value: boolean;
  onChange(value: boolean): void;
}

/** Offers to update the shares of a split expense whose amount is being changed. */
export function SharesSwitch({ expense, amountCents, ...field }: SharesSwitchProps): ReactElement | null {
  const shares = sharesOfCharge(useLedger(), expense.id);
  const money = useMoney();
  if (shares.length === 0 || amountCents === 0 || amountCents === expense.amountCents) return null;
  const items = shares.map(({ item }) => item);
  const after = field.value ? rescaled(items, expense.amountCents, amountCents) : items;
  const hint = shares
    .map(({ person }, index) => `${person.name} ${money(after[index]!.amountCents)}`)
    .join(' · ');
  return (
    <ListCard>
      <SwitchRow icon="people-outline" label="Update their tabs too" hint={hint} {...field} />
    </ListCard>
  );
}
