import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { Checklist } from './Checklist';

export function AlwaysFree(): ReactElement {
  const sideBySide = !useIsCramped();
  return (
    <Section title="Free, with or without a plan">
      <Card style={sideBySide && styles.columns}>
        <Checklist
          grow={sideBySide}
          items={['Paycheck splits', 'Safe to Spend', 'Goals and Roth IRA', 'Bills', 'Statement import']}
        />
        <Checklist
          grow={sideBySide}
          items={['Unlimited Tabs', 'Spending charts', 'Streaks', 'Widgets', 'Linking a parent']}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
