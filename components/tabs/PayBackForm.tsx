import { type ReactElement, useState } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { BucketField } from '@/components/buckets/bucketLook';
import { useOverdraftNote } from '@/components/buckets/useOverdraftNote';
import { typedCents } from '@/components/forms/typedCents';
import { readAmount, useForm } from '@/components/forms/useForm';
import { DateField } from '@/components/ui/DateField';
import { ListCard } from '@/components/ui/List';
import { goBack } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MoneyField } from '@/components/ui/TextField';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { paybackBucket } from '@/core/features/tabs/payback';
import type { Person } from '@/core/features/tabs/records';
import { tabOf } from '@/core/features/tabs/tabs';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { tabAfter } from './tabAfter';

export function PayBackForm({ person }: { person: Person }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const [{ id, tab }] = useState(() => ({ id: newId(), tab: tabOf(ledger, person) }));
  const usualBucket = paybackBucket(ledger, tab);
  const form = useForm({
    amountCents: tab.state === 'youOwe' ? formatForInput(tab.openCents) : '',
    isExpense: usualBucket !== null,
    bucket: usualBucket ?? 'spend',
    date: today,
  });
  const cents = form.isSubmitted() ? 0 : typedCents(form.values.amountCents);
  const overdraft = useOverdraftNote(form.values.bucket, cents);

  const save = form.submit(async ({ isExpense, bucket, date, ...typed }) => {
    const amountCents = readAmount(typed.amountCents);
    await run('tab.payBack', {
      id,
      personId: person.id,
      amountCents,
      date,
      bucket: isExpense ? bucket : null,
    });
    goBack();
  });

  return (
    <FormScreen title="I paid it back" form={form} submitLabel="Save payment" onSubmit={save}>
      <MoneyField
        large
        label={`How much did you pay ${person.name}?`}
        testID="amount"
        hint={tabAfter(tab, cents, money)}
        onSubmitEditing={save}
        {...form.field('amountCents')}
      />
      <ListCard>
        <SwitchRow
          icon="receipt-outline"
          label="Log it as an expense"
          hint="Turn it off if it’s logged already"
          {...form.field('isExpense')}
        />
      </ListCard>
      {form.values.isExpense && (
        <BucketField label="From which bucket?" hint={overdraft} {...form.field('bucket')} />
      )}
      <DateField label="Date" today={today} {...form.field('date')} />
    </FormScreen>
  );
}
