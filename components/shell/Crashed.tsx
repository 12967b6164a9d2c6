import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ThemedFrame } from './ThemedFrame';

export function Crashed({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ThemedFrame>
      <Screen>
        <EmptyState
          icon="bandage-outline"
          title="That screen hit a snag"
          body="Everything you saved is still here."
        >
          <Button label="Back to Home" onPress={() => void retry().then(() => router.replace('/'))} />
        </EmptyState>
      </Screen>
    </ThemedFrame>
  );
}
