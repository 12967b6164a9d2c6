import type { ReactElement } from 'react';
import type { Form } from '@/components/forms/useForm';
import { Card } from '@/components/ui/Card';
import { ChipField, optionsOf } from '@/components/ui/Chips';
import { PAY_FREQUENCIES, PAY_FREQUENCY_NAMES } from '@/core/features/jobs/schedule';
import type { LogValues } from './incomeValues';
import type { PaycheckDraft } from './usePaycheckDraft';

const FREQUENCIES = optionsOf(PAY_FREQUENCIES, PAY_FREQUENCY_NAMES);

export function NewJobQuestion({
  form,
  draft,
}: {
  form: Form<LogValues>;
  draft: PaycheckDraft;
}): ReactElement | null {
  if (!draft.isNewSource) return null;
  return (
    <Card tinted>
      <ChipField
        label={`Is ${draft.source.trim()} another job?`}
        options={[
          { value: true, label: 'Another job' },
          { value: false, label: draft.usualSource ? `Same as ${draft.standing?.name}` : 'Same job' },
        ]}
        {...form.field('isAnotherJob')}
        value={draft.newJob !== undefined}
      />
      {draft.newJob && (
        <ChipField label="How often does it pay?" options={FREQUENCIES} {...form.field('payFrequency')} />
      )}
    </Card>
  );
}
