import { AppState } from 'react-native';
import { gameChoicesOf } from '@/core/features/game/settings';
import { foundPayReminder } from '@/core/whole/reminders/candidates';
import { todosOf } from '@/core/whole/todos/todos';
import { hourHere } from '@/src/platform/localTime';
import { notifier } from '@/src/platform/notifier';
import { useBudget } from '@/src/store/budget';
import { useSession } from '@/src/store/session';
import { useToday } from '@/src/store/today';
import { changeReminderMemory, useReminderMemory } from './memory';

const WAKING_HOURS = { from: 8, until: 21 };
const NOON = 12;

/** Tells once of a paycheck that the bank found while the app was away. At night it waits for a later run. */
export async function announceFoundPay(): Promise<void> {
  const [{ ledger }, { session }] = [useBudget.getState(), useSession.getState()];
  const [memory, today] = [useReminderMemory.getState(), useToday.getState()];
  const pay = todosOf(ledger, today).find((todo) => todo.kind === 'deposit');
  if (!session || !memory || !pay || pay.key === memory.knownPay) return;
  const isOnHome = AppState.currentState !== 'background';
  if (isOnHome || !gameChoicesOf(ledger).paydayReminder)
    return void (await changeReminderMemory({ knownPay: pay.key }));

  const now = new Date();
  const hour = hourHere(now);
  if (hour < WAKING_HOURS.from || hour >= WAKING_HOURS.until) return;
  const { key, title, body, route } = foundPayReminder(pay);
  // In the morning the user may be at school, so the afternoon's reminder stays. Later, this is that reminder.
  const shown = hour < NOON ? [] : [{ key, day: today, at: now.getTime() }];
  if (await changeReminderMemory({ knownPay: key, scheduled: [...memory.scheduled, ...shown] }))
    await notifier.send(session.user.id, { kind: 'paycheck-found', title, body, route });
}
