import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { readAmount, useForm } from '@/components/forms/useForm';
import { NoAdviceNotice } from '@/components/ui/Notice';
import { goBack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MoneyField } from '@/components/ui/TextField';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { earningsIn } from '@/core/features/roth/rothYear';
import { run, useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';

export function GrossIncomeForm({ taxYear }: { taxYear: number }): ReactElement {
  const money = useMoney();
  const { grossCents, takeHomeCents } = earningsIn(useLedger(), taxYear);
  const form = useForm({ amountCents: grossCents === null ? '' : formatForInput(grossCents) });

  const save = form.submit(async ({ amountCents: typed }) => {
    const amountCents = typed.trim() ? readAmount(typed, 'amountCents', { allowZero: true }) : null;
    await run('roth.setGrossIncome', { taxYear, amountCents });
    goBack();
  });

  return (
    <FormScreen title="Pay before tax" form={form} submitLabel="Save" onSubmit={save}>
      <Text tone="muted">
        Look for “gross” and “year to date” on your latest pay stub, then add any side gigs. Gifts and
        allowance don’t count. Update it as you earn more.
      </Text>
      <MoneyField
        large
        autoFocus
        label={`Earned in ${taxYear}`}
        testID="amount"
        onSubmitEditing={save}
        hint={`Leave it empty to use the ${money(takeHomeCents)} you logged.`}
        {...form.field('amountCents')}
      />
      <NoAdviceNotice />
    </FormScreen>
  );
}
