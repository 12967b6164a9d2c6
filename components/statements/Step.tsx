import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { IMPORT_TITLE } from './importWords';

interface StepProps {
  /** The words of the button that leads on. */
  label: string;
  isReady: boolean;
  onNext: () => void;
  onBack: () => void;
  children: ReactNode;
}

/** A step of an import that has a way on and a way back. */
export function Step({ label, isReady, onNext, onBack, children }: StepProps): ReactElement {
  const next = <Button testID="submit" label={label} disabled={!isReady} onPress={onNext} />;
  return (
    <Screen title={IMPORT_TITLE} onBack={onBack} footer={next}>
      {children}
    </Screen>
  );
}
