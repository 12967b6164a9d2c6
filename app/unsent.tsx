import type { ReactElement } from 'react';
import { ClockNotice } from '@/components/sync/ClockNotice';
import { LostEntries } from '@/components/sync/LostEntries';
import { ownEntries } from '@/components/sync/ownEntries';
import { RefusedEntry } from '@/components/sync/RefusedEntry';
import { UnsentRow } from '@/components/sync/UnsentRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { syncNow, useBudget } from '@/src/store/budget';

const SHOWN = 50;

export default function Unsent(): ReactElement {
  const { refused, syncProblem, loss, ...budget } = useBudget();
  const unsent = ownEntries(budget.unsent);
  const isHeld = unsent.some(({ likelyAt }) => likelyAt);
  return (
    <Screen title="Not sent yet">
      <ClockNotice />
      <LostEntries />
      {refused.map((entry) => (
        <RefusedEntry key={entry.command.id} entry={entry} />
      ))}
      {unsent.length > 0 && (
        <>
          {!isHeld && (
            <Notice
              icon="cloud-offline-outline"
              title={syncProblem ?? 'Sending…'}
              body="What’s below is saved on this device, and sends by itself once you’re connected."
            >
              <Button small label="Send now" onPress={() => void syncNow()} />
            </Notice>
          )}
          <ListCard>
            {unsent.slice(-SHOWN).map(({ command }) => (
              <UnsentRow key={command.id} command={command} />
            ))}
          </ListCard>
        </>
      )}
      {unsent.length + refused.length === 0 && !loss && (
        <EmptyState
          icon="cloud-done-outline"
          title="All sent"
          body="Everything you’ve entered is backed up."
        />
      )}
    </Screen>
  );
}
