import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { daysUntil, summaryOf } from '@/src/plans/words';
import { usePremium } from '@/src/plans/usePremium';
import { useToday } from '@/src/store/today';
import { useColors } from '@/src/theme/theme';

export function PlanHero(): ReactElement {
  const colors = useColors();
  const today = useToday();
  const standing = usePremium();
  const { name, badge, caption } = summaryOf(standing, today);
  // A bar that is nearly empty would be a countdown.
  const trial = standing.state === 'trial' && !standing.trialEndsSoon ? standing.subscription : null;
  const look = { ink: colors.onHero, tint: colors.heroTrack };
  return (
    <HeroCard
      overline="Your plan"
      figure={name}
      aside={
        <Column>
          {badge ? <Tag {...look}>{badge}</Tag> : <IconBadge name="leaf-outline" size={48} round {...look} />}
        </Column>
      }
    >
      <Text tone="onHeroMuted" style={styles.caption}>
        {caption}
      </Text>
      {trial && (
        <ProgressBar
          onHero
          label="Free trial left"
          share={Math.min(
            1,
            (daysUntil(trial.expiresAt, today) * millisecondsInDay) /
              (Date.parse(trial.expiresAt) - Date.parse(trial.startedAt)),
          )}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ caption: { marginTop: -8 } });
