import type { ReactElement } from 'react';
import { BankMatch } from '@/components/bank/BankMatch';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormScreen } from '@/components/forms/FormScreen';
import { onlyChanged } from '@/components/forms/onlyChanged';
import { readAmount, useForm } from '@/components/forms/useForm';
import { goBack } from '@/components/ui/Screen';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { isInRange } from '@/core/basics/time/day';
import { allTo, splitOf } from '@/core/features/buckets/split';
import type { Income } from '@/core/features/income/records';
import { schedulePreview } from '@/core/features/jobs/schedulePreview';
import { jobStandingOf } from '@/core/features/jobs/standings';
import { chosenFor } from '@/core/features/period/carry';
import { periods } from '@/core/features/period/periods';
import { run, useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { CarryField } from './CarryField';
import { confirmAmount } from './confirmUnusual';
import { IncomeFields } from './IncomeFields';
import type { IncomeValues } from './incomeValues';
import { JobChips } from './JobChips';

export function EditIncome({ income }: { income: Income }): ReactElement {
  const ledger = useLedger();
  const money = useMoney();
  const { id, source, returnedTo } = income;
  const form = useForm<IncomeValues>({
    amountCents: formatForInput(income.amountCents),
    kind: income.kind,
    source,
    date: income.date,
    returnedTo,
    jobId: jobStandingOf(ledger, income.jobId)?.job.id,
    keepsSchedule: income.keepsSchedule,
  });
  const { kind, date = income.date, jobId, keepsSchedule = false } = form.values;
  const standing = kind === 'paycheck' ? jobStandingOf(ledger, jobId) : undefined;
  const period = periods(ledger).find(
    ({ start }) => standing && income.kind === 'paycheck' && start === income.date,
  );
  const wholeTo = kind === 'refund' ? form.values.returnedTo : income.kind === 'refund' ? null : returnedTo;

  const save = form.submit(async (values) => {
    const amountCents = readAmount(values.amountCents);
    if (amountCents !== income.amountCents)
      await confirmAmount(amountCents, standing?.usualCents ?? null, money);
    if (form.dirty) await run('income.edit', { id, ...onlyChanged(form, { ...values, amountCents }) });
    goBack();
  });

  return (
    <FormScreen title="Edit income" form={form} submitLabel="Save income" onSubmit={save}>
      {standing && <JobChips value={jobId} onChange={form.field('jobId').onChange} />}
      <IncomeFields
        form={form}
        shown={{ date, source: form.values.source ?? source, keepsSchedule }}
        split={wholeTo ? allTo(wholeTo) : splitOf(income)}
        onSubmit={save}
        schedule={
          standing && isInRange(date) ? schedulePreview(standing, { id, date, keepsSchedule }) : undefined
        }
      >
        {period && (
          <CarryField
            cents={period.carriedCents}
            payday={income.date}
            chosen={chosenFor(period.carriedCents, form.values) ?? period.carriedTo}
            onAnswer={form.set}
          />
        )}
      </IncomeFields>
      <BankMatch entryId={id} />
      <DeleteButton kind="income" id={id} form={form} />
    </FormScreen>
  );
}
