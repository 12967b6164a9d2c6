import { type ReactElement, useState } from 'react';
import { Submit } from '@/components/forms/FormScreen';
import { useAskBeforeBack } from '@/components/forms/useAskBeforeBack';
import { readWith, useForm } from '@/components/forms/useForm';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import {
  encouragementSchema,
  MESSAGE_LIMIT,
  messageLength,
  type TeenSummary,
} from '@/core/features/family/api';
import { nameId } from '@/core/basics/ids';
import { countOf } from '@/core/basics/text/countOf';
import { api } from '@/src/api/client';
import { refreshServerQueries } from '@/src/api/useServerQuery';
import { newId } from '@/src/platform/newId';
import { Notes } from './Notes';

export function Composer({ path, sent }: { path: string; sent: TeenSummary['sent'] }): ReactElement {
  const form = useForm({ message: '' });
  const [draftId, setDraftId] = useState(newId);
  const length = messageLength(form.values.message);
  useAskBeforeBack(form);

  const send = form.submit(async ({ message }) => {
    // The same words tried again after a lost answer arrive once.
    const id = nameId(draftId, readWith(encouragementSchema, { id: draftId, message }).message);
    await api.post(`${path}/encouragements`, { id, message });
    form.set({ message: '' });
    setDraftId(newId());
    await refreshServerQueries();
  });

  return (
    <Section title="Cheer them on">
      <TextField
        label="Your note"
        hideLabel
        multiline
        placeholder="Proud of you for sticking with it!"
        hint={`${length} of ${MESSAGE_LIMIT} characters`}
        {...form.field('message')}
      />
      <Submit
        form={form}
        submitLabel="Send note"
        onSubmit={send}
        blockedBy={
          length > MESSAGE_LIMIT ? `That’s ${countOf(length - MESSAGE_LIMIT, 'character')} too many.` : null
        }
      />
      <Notes notes={sent} />
    </Section>
  );
}
