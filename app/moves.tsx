import { type ReactElement, useState } from 'react';
import { MovesCard } from '@/components/game/MovesCard';
import { NO_MONEY_MOVES } from '@/components/game/moveWords';
import { RothOffer } from '@/components/roth/RothOffer';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Footnote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { type Checklist, checklists, isPayday, lateChecklists } from '@/core/features/game/moves';
import type { Id } from '@/core/basics/ids';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

const OLDER_AT_ONCE = 10;

/** For a payday. Extra Money has no deadline. */
const PAST_NOTES: Partial<Record<Checklist['status'], string>> = {
  missed: 'The 7 days are up, but these are still worth making.',
  history: 'This was logged after its 7 days, so it doesn’t affect your streak.',
};

/** This week's checklists, the late ones and any logged today, or the one named by `income`. */
export default function Moves({ income: onlyId }: { income?: string }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  // One that was touched stays listed, so that a mis-tap can be undone.
  const [touched, setTouched] = useState<Id[]>([]);
  const kept = [...touched, ...lateChecklists(ledger, today).map(({ income }) => income.id)];
  const [olderCount, setOlderCount] = useState(0);
  const isCurrent = ({ incomes, deadline, finishedOn }: Checklist): boolean =>
    onlyId
      ? incomes.some(({ id }) => id === onlyId)
      : deadline >= today ||
        finishedOn === today ||
        incomes.some(({ id, loggedOn }) => loggedOn === today || kept.includes(id));
  const all = [...checklists(ledger, today)].reverse();
  // A balance check counts these as not moved, so each must be in reach.
  const older = onlyId
    ? []
    : all.filter((list) => list.moves.some(({ moved }) => !moved) && !isCurrent(list));
  const opened = older.slice(0, olderCount);
  const shown = all.filter((list) => isCurrent(list) || opened.includes(list));

  return (
    <Screen title="Moves">
      {shown.length + older.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          title="No moves to make"
          body="Each paycheck you log comes with a short checklist."
        >
          <Button small label="Log a paycheck" onPress={() => router.navigate('/log-income')} />
        </EmptyState>
      )}
      <Column>
        {shown.map((checklist) => (
          <MovesCard
            key={checklist.income.id}
            checklist={checklist}
            onCheck={() => setTouched([...touched, checklist.income.id])}
          >
            {isPayday(checklist) && !checklist.finishedOn && checklist.status in PAST_NOTES && (
              <Text variant="caption" tone="muted" center>
                {PAST_NOTES[checklist.status]}
              </Text>
            )}
            <RothOffer incomes={checklist.incomes} />
          </MovesCard>
        ))}
      </Column>
      {older.length > olderCount && (
        <Button
          kind="secondary"
          label="Show older unchecked moves"
          onPress={() => setOlderCount(olderCount + OLDER_AT_ONCE)}
        />
      )}
      {shown.length > 0 && (
        <Footnote>{`${NO_MONEY_MOVES} Use your bank’s app or cash, then check it off here. Tap again to undo.`}</Footnote>
      )}
    </Screen>
  );
}
