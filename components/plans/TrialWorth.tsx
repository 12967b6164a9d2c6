import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { linkedAccounts } from '@/core/features/bank/figures';
import type { Subscription } from '@/core/features/plans/records';
import { trialWorth } from '@/core/features/plans/worth';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { Checklist } from './Checklist';

export function TrialWorth({ trial }: { trial: Subscription }): ReactElement | null {
  const ledger = useLedger();
  const lines = trialWorth(ledger, trial);
  if (lines.length === 0 && linkedAccounts(ledger).length === 0)
    // A parent may have bought Family for their teens alone.
    return trial.plan === 'family' ? null : (
      <MenuRow
        icon="business-outline"
        title="Link your bank"
        caption="Your trial does nothing until you do"
        onPress={() => router.navigate('/bank')}
      />
    );
  return (
    <Section title="What your trial did">
      <Card testID="trial-worth">
        {lines.length > 0 ? (
          <Checklist items={lines} />
        ) : (
          <Text tone="muted">Nothing yet. Your next purchase or paycheck will log itself.</Text>
        )}
      </Card>
    </Section>
  );
}
