import { heldEntries } from '@/components/sync/ownEntries';
import { type Todo, todosOf } from '@/core/whole/todos/todos';
import { useMinute } from '@/src/bank/useMinute';
import { useDismissed } from '@/src/plans/useDismissed';
import { useMayOfferReminders } from '@/src/reminders/useMayOffer';
import { useBudget, useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import { useWidgetSettings } from '@/src/widgets/settings';

/** The ranked list, with what only this device knows. */
export function useTodos(): Todo[] {
  return todosOf(useLedger(), useToday(), {
    now: new Date(useMinute()).toISOString(),
    refusedCount: useBudget(({ refused }) => refused.length),
    hasClockTrouble: useBudget(({ trueDay, unsent }) => trueDay !== null || heldEntries(unsent).length > 0),
    hasLoss: useBudget(({ loss }) => loss !== null),
    dismissedAlert: useDismissed()[0],
    mayOfferReminders: useMayOfferReminders(),
    mayOfferWidgets: useWidgetSettings((settings) => settings?.offered === false),
  });
}
