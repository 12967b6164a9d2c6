import type { ReactElement } from 'react';
import { ownEntries } from '@/components/sync/ownEntries';
import { RefusedEntry } from '@/components/sync/RefusedEntry';
import { commandTitle, typedInput } from '@/components/sync/typedInput';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { syncNow, useBudget } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

const SHOWN = 50;

export default function Unsent(): ReactElement {
  const { refused, syncProblem, ...budget } = useBudget();
  const unsent = ownEntries(budget.unsent);
  const today = useToday();
  return (
    <Screen title="Not sent yet">
      {refused.map((entry) => (
        <RefusedEntry key={entry.command.id} entry={entry} />
      ))}
      {unsent.length > 0 && (
        <>
          <Notice
            icon="cloud-offline-outline"
            title={syncProblem ?? 'Sending…'}
            body={`${unsent.length} saved on this device. They send by themselves once you’re connected.`}
          >
            <Button small label="Send now" onPress={() => void syncNow()} />
          </Notice>
          <ListCard>
            {unsent.slice(-SHOWN).map(({ command }) => (
              <ListRow
                key={command.id}
                icon="time-outline"
                title={commandTitle(command)}
                caption={[
                  friendlyDate(command.day, today),
                  typedInput(command).find(({ kind }) => kind === 'text')?.text,
                ]
                  .filter(Boolean)
                  .join(' · ')}
              />
            ))}
          </ListCard>
        </>
      )}
      {unsent.length + refused.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          title="All sent"
          body="Everything you’ve entered is backed up."
        />
      )}
    </Screen>
  );
}
