import { type ReactElement, useState } from 'react';
import { useKeepCard } from '@/components/home/keepCard';
import { RothOffer } from '@/components/roth/RothOffer';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Id } from '@/core/basics/ids';
import { countOf } from '@/core/basics/text/countOf';
import { checklistOf, isPayday, openChecklists } from '@/core/features/game/moves';
import type { TodoOf } from '@/core/whole/todos/todos';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { MovesCard } from './MovesCard';
import { NO_MONEY_MOVES } from './moveWords';

/** Home's checklist: the payday that runs out first, or else the newest. */
export function OpenMoves(): ReactElement | null {
  const ledger = useLedger();
  const today = useToday();
  const { isKept, keep } = useKeepCard();
  const open = openChecklists(ledger, today);

  // One that was touched stays in place until Home is left, so that a mis-tap can be undone.
  const [touchedId, setTouchedId] = useState<Id | null>(null);
  const shown =
    (isKept && touchedId ? checklistOf(ledger, touchedId, today) : undefined) ??
    open.find((checklist) => isPayday(checklist) && checklist.status === 'open') ??
    open.at(-1);
  if (!shown) return null;

  const others = open.filter(({ income }) => income.id !== shown.income.id).length;
  return (
    <MovesCard
      checklist={shown}
      onHome
      onCheck={() => {
        keep();
        setTouchedId(shown.income.id);
      }}
    >
      <Text variant="caption" tone="muted" center>
        {NO_MONEY_MOVES}
      </Text>
      {shown.moves.every(({ moved }) => moved) && <RothOffer incomes={shown.incomes} />}
      {others > 0 && (
        <Button
          kind="quiet"
          small
          label={`See ${countOf(others, 'more checklist')}`}
          onPress={() => router.navigate('/moves')}
        />
      )}
    </MovesCard>
  );
}

export function LateMoves({ title }: Pick<TodoOf<'lateMoves'>, 'title'>): ReactElement {
  return (
    <Notice
      icon="checkmark-done-outline"
      title={title}
      body="They’re over a week old, and the money is still worth moving."
    >
      <Button small label="See moves" onPress={() => router.navigate('/moves')} />
    </Notice>
  );
}
