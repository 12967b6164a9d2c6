import type { ReactElement } from 'react';
import { BankMatch } from '@/components/bank/BankMatch';
import { act } from '@/components/forms/act';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormScreen } from '@/components/forms/FormScreen';
import { onlyChanged } from '@/components/forms/onlyChanged';
import { readAmount, useForm } from '@/components/forms/useForm';
import { goBack } from '@/components/ui/Screen';
import { splitOf } from '@/core/features/buckets/split';
import type { Income } from '@/core/features/income/records';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { periods } from '@/core/features/period/periods';
import { run, useLedger } from '@/src/store/budget';
import { CarryField } from './CarryField';
import { IncomeFields, type IncomeValues } from './IncomeFields';

export function EditIncome({ income }: { income: Income }): ReactElement {
  const { id, kind, source, date, returnedTo } = income;
  const form = useForm<IncomeValues>({
    amountCents: formatForInput(income.amountCents),
    kind,
    source,
    date,
    returnedTo,
  });
  const period = periods(useLedger()).find(({ start }) => kind === 'paycheck' && start === date);

  const save = form.submit(async (values) => {
    const amountCents = readAmount(values.amountCents);
    if (form.dirty) await run('income.edit', { id, ...onlyChanged(form, { ...values, amountCents }) });
    goBack();
  });

  return (
    <FormScreen title="Edit income" form={form} submitLabel="Save income" onSubmit={save}>
      <IncomeFields form={form} split={splitOf(income)} onSubmit={save}>
        {period && (
          <CarryField
            cents={period.carriedCents}
            payday={date}
            chosen={period.carriedTo}
            onAnswer={(answer) => void act('period.answerCarry', { periodStart: date, ...answer })}
          />
        )}
      </IncomeFields>
      <BankMatch entryId={id} />
      <DeleteButton kind="income" id={id} form={form} />
    </FormScreen>
  );
}
