import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function BankScreen(): ReactElement {
  return (
    <Screen
      title="Bank"
      footer={
        <Button testID="link-bank" label="Link bank" onPress={() => router.push('/paywall?next=/bank')} />
      }
    >
      <EmptyState icon="business-outline" title="Let your bank do the typing" />
    </Screen>
  );
}
