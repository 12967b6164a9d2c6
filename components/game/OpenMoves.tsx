import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard, ListRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { finishedToday, lateChecklists, openChecklists, uncheckedCount } from '@/core/features/game/moves';
import type { Id } from '@/core/basics/ids';
import { incomeTitle } from '@/core/features/income/records';
import { countOf } from '@/core/basics/text/countOf';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { MovesCard } from './MovesCard';
import { MovesRing } from './MovesRing';
import { checklistTitle, NO_MONEY_MOVES } from './moveWords';

export function OpenMoves(): ReactElement | null {
  const ledger = useLedger();
  const today = useToday();
  const open = openChecklists(ledger, today);
  const late = lateChecklists(ledger, today);
  const finished = finishedToday(ledger, today);

  // A checklist stays in place after its last check until Home is left, so that a mis-tap can be undone.
  const [touchedId, setTouchedId] = useState<Id | null>(null);
  useFocusEffect(useCallback(() => () => setTouchedId(null), []));
  const shown = finished.find(({ income }) => income.id === touchedId) ?? open.at(-1);
  const others = open.filter((checklist) => checklist !== shown).length + late.length;

  if (shown) {
    return (
      <MovesCard checklist={shown} onHome onCheck={() => setTouchedId(shown.income.id)}>
        <Text variant="caption" tone="muted" center>
          {NO_MONEY_MOVES}
        </Text>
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
  const past = late.at(-1) ?? finished.at(-1);
  if (!past) return null;
  return (
    <ListCard>
      <ListRow
        icon={<MovesRing checklist={past} />}
        title={
          past.finishedOn ? checklistTitle(past) : `${countOf(uncheckedCount(late), 'move')} still to make`
        }
        caption={past.finishedOn ? incomeTitle(past.income) : 'The 7 days are up, but it’s still worth it'}
        onPress={() => router.navigate('/moves')}
      />
    </ListCard>
  );
}
