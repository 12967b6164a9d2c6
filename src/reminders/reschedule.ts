import { gameChoicesOf } from '@/core/features/game/settings';
import { isCheckInKey } from '@/core/whole/reminders/checkInReminder';
import { remindersOf } from '@/core/whole/reminders/reminders';
import { planReminders } from '@/src/plans/reminders';
import { dayHere, hourHere, momentHere } from '@/src/platform/localTime';
import { notifier } from '@/src/platform/notifier';
import { useBudget } from '@/src/store/budget';
import { useSession } from '@/src/store/session';
import { changeReminderMemory, type Noted, useReminderMemory } from './memory';
import { usePermission } from './permission';

const MOST_REMEMBERED = 60;

type Timed = Noted & { title: string; body: string; route: string };

/** What this launch last gave the system. */
let given: string | undefined;

/** `stillShowing` may be a little late, as Android's alarms are, so it is left alone. */
async function replaceScheduled(reminders: Timed[], stillShowing: Noted[]): Promise<void> {
  const text = JSON.stringify(reminders);
  if (text === given) return;
  given = undefined;
  for (const id of await notifier.scheduledIds())
    if (!stillShowing.some(({ key }) => key === id)) await notifier.cancel(id);
  for (const { key, at, title, body, route } of reminders)
    await notifier.schedule(new Date(at), title, body, { id: key, route });
  given = text;
}

/** A plan's reminders were promised for their dates, so the others keep clear of those days. */
function remindersFrom(now: Date, shown: Noted[]): Timed[] {
  const { ledger } = useBudget.getState();
  const today = dayHere(now);
  const promised = planReminders(ledger)
    .filter(({ when }) => when > now)
    .map(({ when, ...words }) => ({ ...words, day: dayHere(when), at: when.getTime() }));
  const daily = remindersOf(ledger, today, { hour: hourHere(now), taken: [...shown, ...promised] });
  return [...promised, ...daily.map((each) => ({ ...each, at: momentHere(each.day, each.hour).getTime() }))];
}

/** Makes the device's scheduled reminders those that are true now. */
export async function rescheduleReminders(): Promise<void> {
  const { loaded, session } = useSession.getState();
  if (!session) {
    given = undefined;
    return loaded ? replaceScheduled([], []) : undefined;
  }
  const { ready, ledger } = useBudget.getState();
  const [memory, permission] = [useReminderMemory.getState(), usePermission.getState()];
  if (!ready || !memory || !permission) return;

  const now = new Date();
  // Turning the check-in off forgets those that were ignored, so turning it on again starts afresh.
  const { checkInReminder } = gameChoicesOf(ledger);
  const shown = memory.scheduled
    .filter(({ key, at }) => at <= now.getTime() && (checkInReminder || !isCheckInKey(key)))
    .slice(-MOST_REMEMBERED);
  const reminders = permission === 'granted' ? remindersFrom(now, shown) : [];
  const today = dayHere(now);
  await replaceScheduled(
    reminders,
    shown.filter(({ day }) => day === today),
  );

  const scheduled = [...shown, ...reminders.map(({ key, day, at }) => ({ key, day, at }))];
  const isSameUser = useSession.getState().session?.user.id === session.user.id;
  if (isSameUser && JSON.stringify(scheduled) !== JSON.stringify(memory.scheduled))
    await changeReminderMemory({ scheduled });
}
