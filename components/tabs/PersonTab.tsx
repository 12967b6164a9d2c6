import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { IconButton, RoundAction } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LongList } from '@/components/ui/LongList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { Person } from '@/core/features/tabs/records';
import { TAB_STATE_NAMES, tabHistory, tabOf } from '@/core/features/tabs/tabs';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { ActionRow } from './ActionRow';
import { NudgeSheet } from './NudgeSheet';
import { payBack } from './payBack';
import { TabEntryRow } from './TabEntryRow';

export function PersonTab({ person }: { person: Person }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const [nudging, setNudging] = useState(false);
  const tab = tabOf(ledger, person);
  const history = tabHistory(ledger, person.id);
  const params = { personId: person.id };

  return (
    <Screen
      title={person.name}
      action={
        <IconButton
          icon="create-outline"
          label="Edit person"
          onPress={() => router.navigate('/person-form', { id: person.id })}
        />
      }
    >
      <View testID="net-owed">
        <HeroCard
          overline={TAB_STATE_NAMES[tab.state]}
          figure={money(tab.openCents)}
          caption={
            history.length > 0 ? `${money(tab.repaidCents)} of ${money(tab.itemsCents)} paid back` : undefined
          }
        />
      </View>
      <ActionRow>
        <RoundAction icon="add" label="Add item" onPress={() => router.navigate('/tab-item', params)} />
        <RoundAction
          icon="cash-outline"
          label="Log repayment"
          onPress={() => router.navigate('/repayment', params)}
        />
        {tab.state === 'overpaid' ? (
          <RoundAction
            icon="checkmark"
            label="I paid it back"
            onPress={() => void payBack(ledger, tab, today)}
          />
        ) : (
          <RoundAction
            icon="paper-plane-outline"
            label="Nudge"
            disabled={tab.state !== 'owes'}
            onPress={() => setNudging(true)}
          />
        )}
      </ActionRow>
      {history.length > 0 ? (
        <Section title="History">
          <LongList items={history} row={(entry) => <TabEntryRow key={entry.id} entry={entry} />} />
        </Section>
      ) : (
        <EmptyState
          icon="receipt-outline"
          title="Start the tab"
          body={`Add an item when you pay for something for ${person.name}.`}
        />
      )}
      {nudging && <NudgeSheet tab={tab} onClose={() => setNudging(false)} />}
    </Screen>
  );
}
