import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/List';
import { LongList } from '@/components/ui/LongList';
import { Section } from '@/components/ui/Section';
import { roommateBills, runDayLabel } from '@/core/features/tabs/roommateBills';
import { shortDate } from '@/core/basics/time/dayLabels';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

export function RoommateBillList(): ReactElement | null {
  const bills = roommateBills(useLedger());
  const today = useToday();
  const money = useMoney();
  if (bills.length === 0) return null;
  return (
    <Section title="Roommate bills">
      <LongList
        items={bills}
        row={({ id, name, totalCents, dayOfMonth, endedOn }) => (
          <ListRow
            key={id}
            icon="home-outline"
            title={name}
            caption={
              endedOn ? `Ended ${shortDate(endedOn, today)}` : `Monthly, on ${runDayLabel(dayOfMonth)}`
            }
            value={money(totalCents)}
            valueTone={endedOn ? 'muted' : 'text'}
            onPress={() => router.navigate('/roommate-bill', { id })}
          />
        )}
      />
    </Section>
  );
}
