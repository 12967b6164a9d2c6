import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { useForm } from '@/components/forms/useForm';
import { draftOf, splitFrom, SplitPicker } from '@/components/split/SplitPicker';
import { goBack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { splitProblem } from '@/core/buckets/split';
import { run } from '@/src/store/budget';
import { useSplit } from '@/src/store/profile';

export default function YourSplit(): ReactElement {
  const form = useForm({ draft: draftOf(useSplit()) });
  const split = splitFrom(form.values.draft);

  const save = form.submit(async () => {
    await run('split.set', { split });
    goBack();
  });

  return (
    <FormScreen
      title="Your split"
      form={form}
      submitLabel="Save"
      onSubmit={save}
      blockedBy={splitProblem(split)}
    >
      <Text tone="muted">
        A new split starts with your next paycheck. Money you’ve already logged stays where it is.
      </Text>
      <SplitPicker {...form.field('draft')} />
    </FormScreen>
  );
}
