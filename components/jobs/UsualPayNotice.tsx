import { type ReactElement, useState } from 'react';
import { Submit } from '@/components/forms/FormScreen';
import { FormSheet } from '@/components/forms/FormSheet';
import { readAmount, useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { MoneyField } from '@/components/ui/TextField';
import type { Id } from '@/core/basics/ids';
import type { TodoOf } from '@/core/whole/todos/todos';
import { run } from '@/src/store/budget';

function UsualPaySheet({ jobId, onClose }: { jobId: Id; onClose: () => void }): ReactElement {
  const form = useForm({ usualCents: '' });
  const save = form.submit(async ({ usualCents }) => {
    await run('job.edit', { id: jobId, usualCents: readAmount(usualCents, 'usualCents') });
    onClose();
  });
  return (
    <FormSheet title="Your usual pay" onClose={onClose} form={form}>
      <MoneyField
        testID="amount"
        label="Take-home, for one paycheck"
        large
        hint="Your real pay takes its place once you log it."
        onSubmitEditing={save}
        {...form.field('usualCents')}
      />
      <Submit form={form} submitLabel="Save" onSubmit={save} />
    </FormSheet>
  );
}

export function UsualPayNotice({ title, jobId }: TodoOf<'usualPay'>): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Notice
        icon="cash-outline"
        title={title}
        body="A guess is fine. It decides how much of today’s money to keep for your bills."
      >
        <Button small label="Enter usual pay" onPress={() => setIsAsking(true)} />
      </Notice>
      {isAsking && <UsualPaySheet jobId={jobId} onClose={() => setIsAsking(false)} />}
    </>
  );
}
