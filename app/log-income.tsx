import type { ReactElement } from 'react';
import { LogIncome } from '@/components/income/LogIncome';
import { INCOME_KINDS } from '@/core/features/income/records';
import { dayField } from '@/core/basics/commands/fields';

export default function LogIncomeScreen({
  kind,
  job,
  amount = '',
  date,
  then,
}: {
  date?: string;
  then?: string;
  kind?: string;
  job?: string;
  amount?: string;
}): ReactElement {
  return (
    <LogIncome
      kind={INCOME_KINDS.find((known) => known === kind) ?? 'paycheck'}
      jobId={job}
      date={dayField.safeParse(date).data}
      amountCents={amount}
      isForCheck={then === 'check'}
    />
  );
}
