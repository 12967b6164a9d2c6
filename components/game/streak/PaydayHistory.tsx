import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { IconBadge, type IconName } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import type { Checklist } from '@/core/features/game/moves';
import type { Payday } from '@/core/features/game/streak';
import type { Day } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';
import { router } from '@/src/navigation/router';
import { useColors } from '@/src/theme/theme';
import { checkedWords, sourceWords, timeLeft } from '../moveWords';

const PAGE = 8;

const ICONS: Record<Checklist['status'], IconName> = {
  done: 'flame',
  open: 'hourglass-outline',
  missed: 'moon-outline',
  history: 'archive-outline',
};

function statusWords({ checklist, run }: Payday, today: Day): string {
  return {
    done: `Done · ${run === 1 ? 'streak started' : `${run} in a row`}`,
    open: `Open · ${checkedWords(checklist)} · ${timeLeft(checklist.deadline, today)}`,
    missed: checklist.finishedOn ? 'Missed · finished later' : 'Missed',
    history: 'Logged later · doesn’t affect your streak',
  }[checklist.status];
}

export function PaydayHistory({ paydays, today }: { paydays: Payday[]; today: Day }): ReactElement {
  const colors = useColors();
  const [count, setCount] = useState(PAGE);
  return (
    <Section title="Your paydays">
      <ListCard>
        {paydays
          .slice(-count)
          .reverse()
          .map((payday) => {
            const { income, status } = payday.checklist;
            return (
              <ListRow
                key={income.id}
                icon={<IconBadge name={ICONS[status]} {...(status === 'done' && colors.buckets.spend)} />}
                title={`${shortDate(income.date, today)} · ${sourceWords(payday.checklist)}`}
                caption={statusWords(payday, today)}
                onPress={() => router.navigate('/moves', { income: income.id })}
              />
            );
          })}
      </ListCard>
      {paydays.length > count && (
        <Button
          kind="secondary"
          small
          label="Show earlier paydays"
          onPress={() => setCount(count + 3 * PAGE)}
        />
      )}
    </Section>
  );
}
