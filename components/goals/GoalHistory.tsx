import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ListCard, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { contributionsTo } from '@/core/goals/progress';
import { purchaseOf } from '@/core/goals/purchase';
import type { Goal } from '@/core/goals/records';
import { newestFirst } from '@/core/ledger/order';
import { formatMoneySigned } from '@/core/money/formatMoney';
import { friendlyDate } from '@/core/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

const PAGE = 20;

export function GoalHistory({ goal }: { goal: Goal }): ReactElement {
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const [shown, setShown] = useState(PAGE);
  const entries = [...contributionsTo(ledger, goal)].sort(newestFirst);
  const hasMore = entries.length > shown;
  const canEdit = !purchaseOf(ledger, goal.id);

  return (
    <Section
      title="History"
      link={hasMore ? { label: 'Show more', onPress: () => setShown(shown + PAGE) } : undefined}
    >
      {entries.length === 0 && goal.startingCents === 0 ? (
        <Text tone="muted">Nothing yet. Money you add shows up here.</Text>
      ) : (
        <ListCard>
          {entries.slice(0, shown).map(({ id, amountCents, date }) => (
            <ListRow
              key={id}
              icon={amountCents > 0 ? 'add' : 'arrow-undo-outline'}
              title={amountCents > 0 ? 'Added' : 'Taken back'}
              caption={friendlyDate(date, today)}
              value={money(amountCents, formatMoneySigned)}
              onPress={
                canEdit
                  ? () => router.push({ pathname: '/goal-entry', params: { goalId: goal.id, id } })
                  : undefined
              }
            />
          ))}
          {goal.startingCents > 0 && !hasMore && (
            <ListRow
              icon="flag-outline"
              title="Already saved"
              caption="Before this goal began"
              value={money(goal.startingCents)}
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}
