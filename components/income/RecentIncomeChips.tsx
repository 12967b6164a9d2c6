import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { type Income, incomeTitle } from '@/core/features/income/records';
import { formatForInput, formatMoneyShort } from '@/core/basics/money/formatMoney';
import { useMoney } from '@/src/store/profile';
import type { IncomeValues } from './incomeValues';

interface RecentIncomeChipsProps {
  incomes: readonly Income[];
  onPick: (values: Partial<IncomeValues>) => void;
}

export function RecentIncomeChips({ incomes, onPick }: RecentIncomeChipsProps): ReactElement | null {
  const money = useMoney();
  if (incomes.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {incomes.map((income) => (
        <Chip
          key={income.id}
          icon="repeat-outline"
          label={`${money(income.amountCents, formatMoneyShort)} · ${incomeTitle(income)}`}
          onPress={() =>
            onPick({
              amountCents: formatForInput(income.amountCents),
              source: income.source,
              kind: income.kind,
            })
          }
        />
      ))}
    </Row>
  );
}
