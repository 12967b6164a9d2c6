import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { readAmount, useForm } from '@/components/forms/useForm';
import { goBack } from '@/components/ui/Screen';
import { MoneyField } from '@/components/ui/TextField';
import { BUCKET_NAMES, isBucket } from '@/core/features/buckets/buckets';
import { startingBalanceId } from '@/core/features/buckets/startingBalance';
import { formatForInput } from '@/core/basics/money/formatMoney';
import { run, useLedger } from '@/src/store/budget';

export default function StartingBalance({ bucket: asked }: { bucket?: string }): ReactElement {
  const bucket = isBucket(asked) ? asked : 'save';
  const current = useLedger().get('transfers', startingBalanceId(bucket));
  const form = useForm({ amountCents: current ? formatForInput(current.amountCents) : '' });

  const save = form.submit(async (values) => {
    await run('bucket.setStartingBalance', {
      bucket,
      amountCents: readAmount(values.amountCents, 'amountCents', { allowZero: true }),
    });
    goBack();
  });

  return (
    <FormScreen title="Starting balance" form={form} submitLabel="Save" onSubmit={save}>
      <MoneyField
        testID="amount"
        label={
          bucket === 'spend' && !current
            ? 'What did you have to spend as today began?'
            : `What did you already have for ${BUCKET_NAMES[bucket]}?`
        }
        hint={`${bucket === 'spend' ? 'It takes the place of any earlier entries' : 'Money from before you used this app'}. It isn’t income, so it isn’t split. Enter 0 to remove it.`}
        large
        autoFocus
        onSubmitEditing={save}
        {...form.field('amountCents')}
      />
    </FormScreen>
  );
}
