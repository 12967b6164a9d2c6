import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { dayOf } from '@/core/basics/time/day';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { useToday } from '@/src/store/today';

export function Notes({
  notes,
}: {
  notes: { message: string; sentAt: string; fromName?: string }[];
}): ReactElement {
  const today = useToday();
  return (
    <>
      {notes.map(({ message, sentAt, fromName = 'You' }, index) => (
        <Card key={index}>
          <Text>{message}</Text>
          <Text variant="caption" tone="muted">
            {fromName} · {friendlyDate(dayOf(new Date(sentAt)), today)}
          </Text>
        </Card>
      ))}
    </>
  );
}
