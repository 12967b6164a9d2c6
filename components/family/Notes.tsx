import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { dayOf } from '@/core/basics/time/day';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import type { Encouragement } from '@/core/features/family/records';
import { useToday } from '@/src/store/today';
import { REACTION_LOOKS, Reactions } from './Reactions';

const AT_FIRST = 3;
const PER_PAGE = 25;

/** A note with no sender is the reader's own. One with an id can be answered. */
type Note = Pick<Encouragement, 'message' | 'sentAt' | 'reaction'> & Partial<Encouragement>;

export function Notes({ notes }: { notes: Note[] }): ReactElement {
  const today = useToday();
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <>
      {notes.slice(0, shown).map(({ id, message, sentAt, reaction, fromName = 'You' }, index) => (
        <Card key={id ?? index}>
          <Text>{message}</Text>
          <Text variant="caption" tone="muted">
            {fromName} · {friendlyDate(dayOf(new Date(sentAt)), today)}
          </Text>
          {reaction ? (
            <Row gap="sm">
              <Icon name={REACTION_LOOKS[reaction].icon} size={18} tone="accent" />
              <Text variant="label" style={layout.shrink}>
                {`${id ? 'You' : 'They'} answered “${REACTION_LOOKS[reaction].words}”`}
              </Text>
            </Row>
          ) : (
            id && <Reactions noteId={id} />
          )}
        </Card>
      ))}
      {notes.length > shown && (
        <Button kind="quiet" label="Show older notes" onPress={() => setShown(shown + PER_PAGE)} />
      )}
    </>
  );
}
