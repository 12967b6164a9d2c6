import { type ReactElement, useState } from 'react';
import { ActionRow } from '@/components/tabs/ActionRow';
import { RoommateBillList } from '@/components/tabs/RoommateBillList';
import { SplitSheet } from '@/components/tabs/SplitSheet';
import { TabRow } from '@/components/tabs/TabRow';
import { RoundAction } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LongList } from '@/components/ui/LongList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { allTabs, tabTotals } from '@/core/features/tabs/tabs';
import { countOf } from '@/core/basics/text/countOf';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';

export default function TabsScreen(): ReactElement {
  const ledger = useLedger();
  const money = useMoney();
  const [splitting, setSplitting] = useState(false);
  const tabs = allTabs(ledger);
  const { owedCents, debtorCount, youOweCents } = tabTotals(ledger);
  const who =
    debtorCount > 0 ? `From ${countOf(debtorCount, 'person', 'people')}` : 'Nobody owes you right now';

  return (
    <Screen tab title="Tabs">
      {owedCents === 0 && youOweCents > 0 ? (
        <HeroCard overline="You owe" figure={money(youOweCents)} caption={who} />
      ) : (
        <HeroCard
          overline="Owed to you"
          figure={money(owedCents)}
          caption={youOweCents > 0 ? `${who}. You owe ${money(youOweCents)}.` : who}
        />
      )}
      <ActionRow>
        <RoundAction
          icon="person-add-outline"
          label="Add person"
          onPress={() => router.navigate('/person-form')}
        />
        <RoundAction icon="people-outline" label="Split expense" onPress={() => setSplitting(true)} />
        <RoundAction
          icon="home-outline"
          label="Roommate bill"
          onPress={() => router.navigate('/roommate-bill')}
        />
      </ActionRow>
      {tabs.length > 0 ? (
        <Section title="People">
          <LongList items={tabs} row={(tab) => <TabRow key={tab.person.id} tab={tab} />} />
        </Section>
      ) : (
        <EmptyState
          icon="people-outline"
          title="Covered for a friend?"
          body="Add a person or split an expense, and Tabs remembers who owes what, both ways."
        />
      )}
      <RoommateBillList />
      {splitting && <SplitSheet onClose={() => setSplitting(false)} />}
    </Screen>
  );
}
