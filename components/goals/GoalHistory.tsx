import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/List';
import { LongList } from '@/components/ui/LongList';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { contributionsTo } from '@/core/features/goals/progress';
import { purchaseOf } from '@/core/features/goals/purchase';
import type { Goal, GoalContribution } from '@/core/features/goals/records';
import { incomeTitle } from '@/core/features/income/records';
import { newestFirst } from '@/core/basics/ledger/order';
import { formatMoneySigned } from '@/core/basics/money/formatMoney';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

export function GoalHistory({ goal }: { goal: Goal }): ReactElement {
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const entries = [...contributionsTo(ledger, goal)].sort(newestFirst);
  const canEdit = !purchaseOf(ledger, goal.id);

  const start = (
    <ListRow
      key="start"
      icon="flag-outline"
      title="Already saved"
      caption="Before this goal began"
      value={money(goal.startingCents)}
    />
  );
  const addedTitle = (sourceId: string | null): string => {
    const income = ledger.get('incomes', sourceId ?? '');
    return income ? `From ${incomeTitle(income)}` : 'Added';
  };
  const entryRow = ({ id, amountCents, date, sourceId }: GoalContribution): ReactElement => (
    <ListRow
      key={id}
      icon={amountCents > 0 ? 'add' : 'arrow-undo-outline'}
      title={amountCents > 0 ? addedTitle(sourceId) : 'Taken back'}
      caption={friendlyDate(date, today)}
      value={money(amountCents, formatMoneySigned)}
      onPress={canEdit ? () => router.navigate('/goal-entry', { goalId: goal.id, id }) : undefined}
    />
  );
  const items = goal.startingCents > 0 ? [...entries, null] : entries;

  return (
    <Section title="History">
      {items.length === 0 ? (
        <Text tone="muted">Nothing yet. Each time money goes in, it shows up here.</Text>
      ) : (
        <LongList items={items} row={(entry) => (entry ? entryRow(entry) : start)} />
      )}
    </Section>
  );
}
