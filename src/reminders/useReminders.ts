import { useEffect } from 'react';
import type { Reminder } from '@/core/whole/reminders/gameReminders';
import { notifier } from '@/src/platform/notifier';
import { useSession } from '@/src/store/session';
import { refreshPermission, usePermission } from './permission';

export type { Reminder };

/** A reminder as JSON carries it, with `when` as text. */
type Written = Omit<Reminder, 'when'> & { when: string };

let lastChange: Promise<void> = Promise.resolve();

/** One change at a time, so that a slow earlier list cannot overwrite a later one. */
function replaceScheduled(prefix: string, reminders: Written[]): void {
  lastChange = lastChange
    .then(async () => {
      for (const id of await notifier.scheduledIds()) if (id.startsWith(prefix)) await notifier.cancel(id);
      for (const { key, when, title, body, route } of reminders) {
        if (Date.parse(when) <= Date.now()) continue;
        await notifier.schedule(new Date(when), title, body, { id: prefix + key, route });
      }
    })
    .catch((error: unknown) => console.warn('Reminders could not be scheduled.', error));
}

useSession.subscribe(({ session }, before) => {
  if (before.session && !session) replaceScheduled('', []);
});

/** Keeps this group's reminders on the device equal to the list. Those whose time has passed are left out. */
export function useReminders(group: string, reminders: Reminder[]): void {
  const permission = usePermission();
  const isSignedIn = useSession(({ session }) => session !== null);
  // As text, an equal list is the same dependency.
  const written = JSON.stringify(permission === 'granted' && isSignedIn ? reminders : []);

  useEffect(() => {
    if (permission === null) void refreshPermission();
    else replaceScheduled(`${group}/`, JSON.parse(written) as Written[]);
  }, [group, permission, written]);
}
