import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { useForm } from '@/components/forms/useForm';
import { goBack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { type Split } from '@/core/features/buckets/split';
import { splitProblem } from '@/core/features/buckets/splitSchema';
import { draftOf, splitFrom, SplitPicker } from './SplitPicker';

interface SplitFormProps {
  title: string;
  note: string;
  current: Split;
  onSave: (split: Split) => Promise<void>;
}

export function SplitForm({ title, note, current, onSave }: SplitFormProps): ReactElement {
  const form = useForm({ draft: draftOf(current) });
  const split = splitFrom(form.values.draft);

  const save = form.submit(async () => {
    await onSave(split);
    goBack();
  });

  return (
    <FormScreen title={title} form={form} submitLabel="Save" onSubmit={save} blockedBy={splitProblem(split)}>
      <Text tone="muted">{note}</Text>
      <SplitPicker {...form.field('draft')} />
    </FormScreen>
  );
}
