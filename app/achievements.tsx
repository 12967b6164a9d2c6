import type { ReactElement } from 'react';
import { BadgeGrid } from '@/components/game/badges/BadgeGrid';
import { LevelCard } from '@/components/game/badges/LevelCard';
import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { badgeStandings } from '@/core/features/game/badges';
import { BADGE_GROUPS, type BadgeGroup } from '@/core/features/game/catalogue';
import { levelOf } from '@/core/features/game/levels';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

const GROUP_NAMES: Record<BadgeGroup, string> = {
  paydays: 'Paydays',
  habits: 'Every day',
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
      <Column>
        <LevelCard level={levelOf(ledger, today)} caption={`${earned} of ${badges.length} badges earned`} />
        <MenuRow
          icon="color-palette-outline"
          title="Flames and accents"
          caption="Each level unlocks a new look"
          onPress={() => router.navigate('/looks')}
        />
      </Column>
      {BADGE_GROUPS.map((group) => (
        <Section key={group} title={GROUP_NAMES[group]}>
          <BadgeGrid badges={badges.filter((badge) => badge.group === group)} />
        </Section>
      ))}
      <Footnote>
        A badge is yours to keep, unless you change or delete the entry that earned it. Levels come from
        habits, never from how much you earn or spend, so badges for a dollar total or a challenge don’t count
        toward them.
      </Footnote>
    </Screen>
  );
}
