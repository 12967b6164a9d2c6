import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconBadge, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TRIAL_REMINDER_DAYS } from '@/core/features/plans/standing';
import { addDays } from '@/core/basics/time/day';
import { weekdayDate } from '@/core/basics/time/dayLabels';
import { useToday } from '@/src/store/today';
import { space } from '@/src/theme/scales';
import { themedStyles } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';

export function TrialTimeline({ days, price }: { days: number; price: string }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const isCramped = useIsCramped();
  const after = (count: number): string => weekdayDate(addDays(today, count), today);
  const steps: [IconName, string, string][] = [
    ['lock-open-outline', 'Today', 'Bank linking turns on. You pay nothing.'],
    ['notifications-outline', after(days - TRIAL_REMINDER_DAYS), 'We remind you that the trial is ending.'],
    ['card-outline', after(days), `First charge of ${price}. Cancel at least a day before to pay nothing.`],
  ];
  return (
    <Section title="How the free trial works">
      <Card testID="trial-timeline" style={styles.card}>
        {steps.map(([icon, when, what], index) => {
          const isLast = index === steps.length - 1;
          return (
            <Row key={icon} style={styles.step}>
              {!isCramped && (
                <View style={styles.rail}>
                  <IconBadge name={icon} size={36} round />
                  {!isLast && <View style={styles.line} />}
                </View>
              )}
              <Column grow style={[styles.words, !isLast && styles.spaced]}>
                <Text variant="row">{when}</Text>
                <Text tone="muted">{what}</Text>
              </Column>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 0 },
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { gap: 2 },
  spaced: { paddingBottom: space.card },
}));
