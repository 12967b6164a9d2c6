import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { IconButton, RoundAction } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LongList } from '@/components/ui/LongList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { Person } from '@/core/features/tabs/records';
import { isRepayment, TAB_STATE_NAMES, tabHistory, tabOf } from '@/core/features/tabs/tabs';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { ActionRow } from './ActionRow';
import { CallItEven } from './CallItEven';
import { NudgeSheet } from './NudgeSheet';
import { TabEntryRow } from './TabEntryRow';

export function PersonTab({ person }: { person: Person }): ReactElement {
  const ledger = useLedger();
  const money = useMoney();
  const [nudging, setNudging] = useState(false);
  const tab = tabOf(ledger, person);
  const history = tabHistory(ledger, person.id);
  const isOneWay = history.every(
    (entry) => isRepayment(entry) || (entry.amountCents > 0 && !entry.isPayback),
  );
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
            history.length > 0 && isOneWay && tab.netCents >= 0
              ? `${money(tab.repaidCents)} of ${money(tab.itemsCents)} paid back`
              : undefined
          }
        />
      </View>
      <ActionRow>
        <RoundAction icon="add" label="Add item" onPress={() => router.navigate('/tab-item', params)} />
        <RoundAction
          icon="hand-left-outline"
          label="I owe"
          onPress={() => router.navigate('/tab-item', { ...params, who: 'me' })}
        />
        {tab.state === 'youOwe' ? (
          <RoundAction
            icon="arrow-redo-outline"
            label="I paid it back"
            onPress={() => router.navigate('/pay-back', params)}
          />
        ) : (
          <RoundAction
            icon="cash-outline"
            label="Log repayment"
            onPress={() => router.navigate('/repayment', params)}
          />
        )}
        {tab.state === 'owes' && (
          <RoundAction icon="paper-plane-outline" label="Nudge" onPress={() => setNudging(true)} />
        )}
      </ActionRow>
      <CallItEven tab={tab} />
      {history.length > 0 ? (
        <Section title="History">
          <LongList items={history} row={(entry) => <TabEntryRow key={entry.id} entry={entry} />} />
        </Section>
      ) : (
        <EmptyState
          icon="receipt-outline"
          title="Start the tab"
          body={`Add an item when you cover for ${person.name}, or tap I owe when they cover for you.`}
        />
      )}
      {nudging && <NudgeSheet tab={tab} onClose={() => setNudging(false)} />}
    </Screen>
  );
}
