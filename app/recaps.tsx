import { type ReactElement, useState } from 'react';
import { recapWords } from '@/components/game/celebrationWords';
import { spanOf } from '@/components/game/recap/recapCards';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { addDays } from '@/core/basics/time/day';
import { outcomeOf } from '@/core/features/game/recap';
import { rounds } from '@/core/features/game/rounds';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

const PAGE = 12;

export default function Recaps(): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const [count, setCount] = useState(PAGE);
  const all = rounds(ledger);
  return (
    <Screen title="Payday recaps">
      {all.length === 0 ? (
        <EmptyState
          icon="albums-outline"
          title="No recaps yet"
          body="From your second payday on, each one brings a look back at the time before it."
        />
      ) : (
        <ListCard>
          {all
            .slice(-count)
            .reverse()
            .map((round) => (
              <ListRow
                key={round.start}
                icon="albums-outline"
                title={spanOf(round.start, addDays(round.closedBy.date, -1), today)}
                caption={recapWords(outcomeOf(ledger, round), money)}
                onPress={() => router.navigate('/recap', { payday: round.closedBy.date })}
              />
            ))}
        </ListCard>
      )}
      {all.length > count && (
        <Button
          kind="secondary"
          small
          label="Show earlier recaps"
          onPress={() => setCount(count + 2 * PAGE)}
        />
      )}
    </Screen>
  );
}
