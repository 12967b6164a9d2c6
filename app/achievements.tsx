import type { ReactElement } from 'react';
import { BadgeGrid } from '@/components/game/badges/BadgeGrid';
import { LevelCard } from '@/components/game/badges/LevelCard';
import { Footnote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { badgeStandings } from '@/core/features/game/badges';
import { BADGE_GROUPS, type BadgeGroup } from '@/core/features/game/catalogue';
import { levelAt, pointsOf } from '@/core/features/game/levels';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

const GROUP_NAMES: Record<BadgeGroup, string> = {
  paydays: 'Paydays',
  spending: 'Spending',
  saving: 'Saving',
  future: 'Future you',
};

export default function Achievements(): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const badges = badgeStandings(ledger, today);
  const earned = badges.filter(({ earnedOn }) => earnedOn).length;
  return (
    <Screen title="Achievements">
      <LevelCard
        level={levelAt(pointsOf(ledger, today))}
        caption={`${earned} of ${badges.length} badges earned`}
      />
      {BADGE_GROUPS.map((group) => (
        <Section key={group} title={GROUP_NAMES[group]}>
          <BadgeGrid badges={badges.filter((badge) => badge.group === group)} />
        </Section>
      ))}
      <Footnote>
        Badges are yours to keep. Levels come from habits, never from how much you earn, so badges for a
        dollar total don’t count toward them.
      </Footnote>
    </Screen>
  );
}
