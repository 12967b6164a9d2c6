import { type ReactElement, useState } from 'react';
import { act } from '@/components/forms/act';
import { Submit } from '@/components/forms/FormScreen';
import { FormSheet } from '@/components/forms/FormSheet';
import { typedCents } from '@/components/forms/typedCents';
import { readAmount, useForm } from '@/components/forms/useForm';
import { Footnote } from '@/components/ui/Notice';
import { MoneyField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { balances } from '@/core/features/buckets/balances';
import { type Bucket, BUCKET_NAMES, BUCKETS } from '@/core/features/buckets/buckets';
import { refuse } from '@/core/basics/commands/command';
import { newId } from '@/src/platform/newId';
import { run, useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { BucketField } from './bucketLook';

export function MoveMoneySheet({ from, onClose }: { from: Bucket; onClose: () => void }): ReactElement {
  const held = balances(useLedger())[from];
  const money = useMoney();
  const others = BUCKETS.filter((bucket) => bucket !== from);
  const [id] = useState(newId);
  const form = useForm({ amountCents: '', toBucket: others[0]! });
  const available = `${BUCKET_NAMES[from]} has ${money(held)}.`;
  const tooMuch = `That’s more than there is. ${available}`;

  const save = form.submit(async (values) => {
    const amountCents = readAmount(values.amountCents);
    if (amountCents > held) refuse('amountCents', tooMuch);
    await run('transfer.add', { ...values, id, fromBucket: from, amountCents });
    onClose();
    showToast(`Moved ${money(amountCents)} to ${BUCKET_NAMES[values.toBucket]}.`, () =>
      act('transfer.delete', { id }),
    );
  });

  return (
    <FormSheet title={`Move from ${BUCKET_NAMES[from]}`} onClose={onClose} form={form}>
      <MoneyField
        testID="amount"
        label="How much?"
        large
        hint={!form.busy && typedCents(form.values.amountCents) > held ? tooMuch : available}
        onSubmitEditing={save}
        {...form.field('amountCents')}
      />
      <BucketField label="To" buckets={others} {...form.field('toBucket')} />
      <Footnote>This changes your plan. The app never moves real money.</Footnote>
      <Submit form={form} submitLabel="Move it" onSubmit={save} />
    </FormSheet>
  );
}
