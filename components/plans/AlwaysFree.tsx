import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Checklist } from './Checklist';

export function AlwaysFree(): ReactElement {
  return (
    <Section title="Free, with or without a plan">
      <Card style={styles.columns}>
        <Checklist grow items={['Paycheck splits', 'Safe to Spend', 'Goals and Roth IRA', 'Bills']} />
        <Checklist grow items={['Unlimited Tabs', 'Streaks', 'Widgets', 'Linking a parent']} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
