import { type Todo, todosOf } from '@/core/whole/todos/todos';
import { useMinute } from '@/src/bank/useMinute';
import { useGameChoices } from '@/src/game/settings';
import { useDismissed } from '@/src/plans/useDismissed';
import { usePermission } from '@/src/reminders/permission';
import { useBudget, useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { useWidgetSettings } from '@/src/widgets/settings';

/** The ranked list, with what only this device knows. */
export function useTodos(): Todo[] {
  const { paydayReminder, deadlineReminder } = useGameChoices();
  return todosOf(useLedger(), useToday(), {
    now: new Date(useMinute()).toISOString(),
    refusedCount: useBudget(({ refused }) => refused.length),
    dismissedAlert: useDismissed()[0],
    mayOfferReminders: usePermission() === 'unasked' && (paydayReminder || deadlineReminder),
    mayOfferWidgets: useWidgetSettings((settings) => settings?.offered === false),
  });
}
