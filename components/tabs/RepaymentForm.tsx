import { type ReactElement, useState } from 'react';
import { act } from '@/components/forms/act';
import { FormScreen } from '@/components/forms/FormScreen';
import { onlyChanged } from '@/components/forms/onlyChanged';
import { readAmount, useForm } from '@/components/forms/useForm';
import { celebrateIncome } from '@/components/game/celebrateIncome';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Column, Row } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/Screen';
import { MoneyField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { isBucket } from '@/core/buckets/buckets';
import { splitOf } from '@/core/buckets/split';
import { formatForInput } from '@/core/money/formatMoney';
import type { Person, Repayment } from '@/core/tabs/records';
import { destinationOf } from '@/core/tabs/repayments';
import { bucketThatPaid, tabOf } from '@/core/tabs/tabs';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useMoney, useSplit } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { DestinationField } from './DestinationField';

export function RepaymentForm({
  person,
  repayment,
}: {
  person: Person;
  repayment?: Repayment;
}): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const currentSplit = useSplit();
  const [id] = useState(() => repayment?.id ?? newId());
  const income = ledger.peek('incomes', id)?.row;
  const split = income ? splitOf(income) : currentSplit;
  const { netCents } = tabOf(ledger, person);
  const destination = repayment
    ? destinationOf(ledger, id)
    : (bucketThatPaid(ledger, person.id) ?? 'nowhere');
  const form = useForm({
    amountCents: repayment ? formatForInput(repayment.amountCents) : '',
    date: repayment?.date ?? today,
    destination,
  });

  const save = form.submit(async (values) => {
    const fields = { ...values, amountCents: readAmount(values.amountCents) };
    if (repayment) await run('repayment.edit', { id, split, ...onlyChanged(form, fields) });
    else await run('repayment.log', { id, personId: person.id, split, ...fields });
    goBack();
    if (form.changed.destination === 'split') celebrateIncome(id);
  });

  const remove = form.submit(async () => {
    await run('repayment.delete', { id });
    goBack();
    showToast('Repayment deleted', () => act('repayment.restore', { id }));
  });

  return (
    <FormScreen
      title={repayment ? 'Edit repayment' : 'Log a repayment'}
      form={form}
      submitLabel="Save repayment"
      onSubmit={save}
    >
      <Column>
        <MoneyField
          large
          label={`How much ${person.name} paid`}
          testID="amount"
          autoFocus={!repayment}
          {...form.field('amountCents')}
        />
        {!repayment && netCents > 0 && (
          <Row>
            <Chip
              label={`All of it: ${money(netCents)}`}
              chosen={form.values.amountCents === formatForInput(netCents)}
              onPress={() => form.set({ amountCents: formatForInput(netCents) })}
            />
          </Row>
        )}
      </Column>
      <DestinationField
        label="Where it goes"
        bucket={isBucket(destination) ? destination : (bucketThatPaid(ledger, person.id) ?? 'spend')}
        split={split}
        {...form.field('destination')}
      />
      <DateField label="Date" today={today} {...form.field('date')} />
      {repayment && <Button kind="danger" label="Delete repayment" onPress={remove} />}
    </FormScreen>
  );
}
