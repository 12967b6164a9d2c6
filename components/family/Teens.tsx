import type { ReactElement } from 'react';
import { HeroCard } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import type { Family } from '@/core/features/family/api';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { router } from '@/src/navigation/router';
import { useMoney } from '@/src/store/profile';
import { useSummaryOf } from './useTeenSummary';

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
        <TeenRow key={teen.linkId} {...teen} />
      ))}
    </Section>
  );
}

function TeenRow({ linkId, name }: Family['teens'][number]): ReactElement {
  const money = useMoney();
  const summary = useSummaryOf(linkId).data;
  const saved = summary?.allocatedCents.save;
  const streak = summary?.streak.current;
  const progress = [
    saved && `${money(saved, formatMoneyShort)} put into Save`,
    streak && `${streak}-payday streak`,
  ];
  return (
    <MenuRow
      icon="happy-outline"
      title={name}
      caption={progress.filter(Boolean).join(' · ') || 'See their progress'}
      onPress={() => router.navigate('/teen/:id', { id: linkId })}
    />
  );
}
