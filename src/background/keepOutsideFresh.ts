import { AppState } from 'react-native';
import { usePermission } from '@/src/reminders/permission';
import { useBudget } from '@/src/store/budget';
import { useSession } from '@/src/store/session';
import { useToday } from '@/src/store/today';
import { useWidgetSettings } from '@/src/widgets/settings';
import { loadDeviceState, refreshOutside } from './refreshOutside';

/** Long enough for a save to finish and its screen to close first. */
const SETTLE_MS = 400;

/** While the app runs, the widgets and reminders follow every change, whatever made it. */
export function keepOutsideFresh(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refresh(): void {
    clearTimeout(timer);
    timer = undefined;
    void refreshOutside();
  }

  function refreshSoon(): void {
    // Timers stop in the background, and that is when the widgets are in view.
    if (AppState.currentState === 'background') refresh();
    else timer ??= setTimeout(refresh, SETTLE_MS);
  }

  // The permission and the time zone can both change while the app is away.
  const reload = (): void => void loadDeviceState().then(refreshSoon);
  const appState = AppState.addEventListener('change', (state) =>
    state === 'active' ? reload() : refresh(),
  );
  const unsubscribes = [
    useBudget.subscribe((now, before) => {
      if (now.ledger !== before.ledger || now.ready !== before.ready) refreshSoon();
    }),
    useToday.subscribe(refreshSoon),
    useWidgetSettings.subscribe(refreshSoon),
    usePermission.subscribe(refreshSoon),
    useSession.subscribe(({ session }) => (session ? reload() : refresh())),
  ];
  reload();

  return () => {
    clearTimeout(timer);
    appState.remove();
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  };
}
