import { type ComponentProps, type ReactElement, useState } from 'react';
import { orToast } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';

type BusyButtonProps = Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> & {
  work: () => Promise<unknown>;
};

/** Spins while an online call runs, and shows a refusal as a toast. */
export function BusyButton({ work, ...button }: BusyButtonProps): ReactElement {
  const [busy, setBusy] = useState(false);
  const start = (): void => {
    setBusy(true);
    void orToast(work()).finally(() => setBusy(false));
  };
  return <Button {...button} busy={busy} onPress={start} />;
}
