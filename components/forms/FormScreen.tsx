import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Field';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { hideToast } from '@/components/ui/Toast';
import { useAskBeforeBack } from './useAskBeforeBack';
import type { Form } from './useForm';

type FormStatus = Pick<Form<object>, 'dirty' | 'busy' | 'problem' | 'isSubmitted'>;

interface SubmitProps {
  form: FormStatus;
  submitLabel: string;
  onSubmit: () => unknown;
  /** Turns the button off, and says why above it. */
  blockedBy?: string | null;
}

/** A form's main button, under any refusal that has no field of its own. */
export function Submit({
  form,
  submitLabel,
  onSubmit,
  blockedBy,
  kind,
}: SubmitProps & { kind?: 'primary' | 'secondary' }): ReactElement {
  return (
    <>
      <Problem>{blockedBy ?? form.problem}</Problem>
      <Button
        testID="submit"
        kind={kind}
        label={submitLabel}
        busy={form.busy}
        disabled={!!blockedBy}
        onPress={() => void onSubmit()}
      />
    </>
  );
}

/** A screen with a sticky main button, which asks before Back drops what was typed. */
export function FormScreen({
  form,
  submitLabel,
  onSubmit,
  blockedBy,
  belowSubmit,
  ...screen
}: SubmitProps & Omit<ScreenProps, 'footer'> & { belowSubmit?: ReactNode }): ReactElement {
  useAskBeforeBack(form);
  // The last screen's Undo would sit just above Save.
  useEffect(hideToast, []);
  return (
    <Screen
      {...screen}
      footer={
        <>
          <Submit form={form} submitLabel={submitLabel} onSubmit={onSubmit} blockedBy={blockedBy} />
          {belowSubmit}
        </>
      }
    />
  );
}
