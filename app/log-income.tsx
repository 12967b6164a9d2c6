import type { ReactElement } from 'react';
import { LogIncome } from '@/components/income/LogIncome';
import { INCOME_KINDS } from '@/core/features/income/records';

export default function LogIncomeScreen({
  kind,
  job,
  amount = '',
  then,
}: {
  then?: string;
  kind?: string;
  job?: string;
  amount?: string;
}): ReactElement {
  return (
    <LogIncome
      kind={INCOME_KINDS.find((known) => known === kind) ?? 'paycheck'}
      jobId={job}
      amountCents={amount}
      staysAfter={then === 'back'}
    />
  );
}
