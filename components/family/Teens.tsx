import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Divider, ListCard, ListRow } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Family } from '@/core/features/family/api';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { router } from '@/src/navigation/router';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { space } from '@/src/theme/scales';
import { Milestones } from './Milestones';
import { TeenName } from './TeenName';
import { useTeenSummary } from './useTeenSummary';
import { splitSentence, weekSentence } from './words';

export function Teens({ teens }: Family): ReactElement {
  if (teens.length === 0) {
    return (
      <HeroCard
        overline="Family"
        figure="Guide, don’t control"
        caption="See your teen’s progress, adjust their split and cheer them on. Their purchases stay private."
      />
    );
  }
  return (
    <Section title="Your teens">
      {teens.map((teen) => (
        <TeenCard key={teen.linkId} {...teen} />
      ))}
    </Section>
  );
}

function TeenCard({ linkId, name, isNamed }: Family['teens'][number]): ReactElement {
  const money = useMoney();
  const today = useToday();
  const { path, summary } = useTeenSummary(linkId);
  const saved = summary?.allocatedCents.save;
  const streak = summary?.streak.current;
  const progress = [
    saved && `${money(saved, formatMoneyShort)} put into Save`,
    streak && `${streak}-payday streak`,
  ];
  return (
    <ListCard>
      <Column style={styles.card}>
        <ListRow
          icon={<IconBadge name="happy-outline" size={44} round />}
          title={name}
          caption={progress.filter(Boolean).join(' · ') || 'See their progress'}
          onPress={() => router.navigate('/teen/:id', { id: linkId })}
        />
        {summary && <Divider />}
        {summary && (
          <Column style={styles.week}>
            <Text>{weekSentence(summary, money)}</Text>
            <Milestones summary={summary} path={path} />
            <Footnote icon="pie-chart-outline">{splitSentence(summary, today)}</Footnote>
            {!isNamed && <TeenName path={path} />}
          </Column>
        )}
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 }, week: { padding: space.card } });
