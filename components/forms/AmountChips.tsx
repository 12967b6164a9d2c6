import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { type Cents, formatForInput, formatMoneyShort } from '@/core/basics/money/formatMoney';
import { useMoney } from '@/src/store/profile';
import { typedCents } from './typedCents';

interface AmountChipsProps {
  amounts: { name: string; cents: Cents }[];
  value: string;
  onChange: (typed: string) => void;
}

/** One-tap amounts for the `MoneyField` above. */
export function AmountChips({ amounts, value, onChange }: AmountChipsProps): ReactElement | null {
  const money = useMoney();
  if (amounts.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {amounts.map(({ name, cents }) => (
        <Chip
          key={name}
          label={`${name} · ${money(cents, formatMoneyShort)}`}
          chosen={typedCents(value) === cents}
          onPress={() => onChange(formatForInput(cents))}
        />
      ))}
    </Row>
  );
}
