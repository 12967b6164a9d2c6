import { type ReactElement, useState } from 'react';
import { AmountChips } from '@/components/forms/AmountChips';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormScreen } from '@/components/forms/FormScreen';
import { onlyChanged } from '@/components/forms/onlyChanged';
import { typedCents } from '@/components/forms/typedCents';
import { readAmount, useForm } from '@/components/forms/useForm';
import { celebrateIncome } from '@/components/game/celebrateIncome';
import { DateField } from '@/components/ui/DateField';
import { Column } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/Screen';
import { MoneyField } from '@/components/ui/TextField';
import { isBucket } from '@/core/features/buckets/buckets';
import { splitOf } from '@/core/features/buckets/split';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { shortDate } from '@/core/basics/time/dayLabels';
import { bucketThatPaid } from '@/core/features/tabs/bucketThatPaid';
import type { Person, Repayment } from '@/core/features/tabs/records';
import { destinationOf } from '@/core/features/tabs/repayments';
import { nextRunOn, nextSharedWith } from '@/core/features/tabs/roommateBills';
import { tabOf } from '@/core/features/tabs/tabs';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useMoney, useSplit } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { DestinationField } from './DestinationField';
import { tabAfter } from './tabAfter';

export function RepaymentForm({
  person,
  repayment,
}: {
  person: Person;
  repayment?: Repayment;
}): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const currentSplit = useSplit();
  const [id] = useState(() => repayment?.id ?? newId());
  const income = ledger.peek('incomes', id)?.row;
  const split = income ? splitOf(income) : currentSplit;
  const { netCents } = tabOf(ledger, person);
  const paidFrom = bucketThatPaid(ledger, person);
  const destination = repayment ? destinationOf(ledger, id) : (paidFrom ?? 'nowhere');
  const form = useForm({
    amountCents: repayment ? formatForInput(repayment.amountCents) : '',
    date: repayment?.date ?? today,
    destination,
  });
  const money = useMoney();
  const typed = form.isSubmitted() ? 0 : typedCents(form.values.amountCents);

  const owedCents = netCents + (repayment?.amountCents ?? 0);
  const shared = typed > owedCents && nextSharedWith(ledger, person.id);
  const hint = shared
    ? `That’s ${money(typed - owedCents)} ahead, toward ${shared.name} on ${shortDate(nextRunOn(shared), today)}.`
    : tabAfter({ person, netCents: owedCents }, -typed, money);

  const save = form.submit(async (values) => {
    const fields = { ...values, amountCents: readAmount(values.amountCents) };
    if (repayment) await run('repayment.edit', { id, split, ...onlyChanged(form, fields) });
    else await run('repayment.log', { id, personId: person.id, split, ...fields });
    goBack();
    if (form.changed.destination === 'split') celebrateIncome(id);
  });

  return (
    <FormScreen
      title={repayment ? 'Edit repayment' : 'Log repayment'}
      form={form}
      submitLabel="Save repayment"
      onSubmit={save}
    >
      <Column>
        <MoneyField
          large
          label={`How much did ${person.name} pay?`}
          testID="amount"
          autoFocus={!repayment}
          hint={hint}
          onSubmitEditing={save}
          {...form.field('amountCents')}
        />
        {!repayment && netCents > 0 && (
          <AmountChips amounts={[{ name: 'All of it', cents: netCents }]} {...form.field('amountCents')} />
        )}
      </Column>
      <DestinationField
        label="Where does it go?"
        bucket={isBucket(destination) ? destination : (paidFrom ?? 'spend')}
        split={split}
        {...form.field('destination')}
      />
      <DateField label="Date" today={today} {...form.field('date')} />
      {repayment && <DeleteButton kind="repayment" id={id} form={form} />}
    </FormScreen>
  );
}
