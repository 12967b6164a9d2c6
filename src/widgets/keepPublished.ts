import { AppState } from 'react-native';
import { SIGNED_OUT_SNAPSHOT, widgetSnapshot, type WidgetSnapshot } from '@/core/whole/widgets/snapshot';
import type { WidgetHost } from '@/src/platform/widgets.types';
import { useBudget } from '@/src/store/budget';
import { useSession } from '@/src/store/session';
import { useToday } from '@/src/store/today';
import { useWidgetSettings } from './settings';

/** Long enough for a save to finish and its screen to close first. */
const SETTLE_MS = 400;

/** Null while the answer is not known, which leaves the widgets as they are. */
function currentSnapshot(): WidgetSnapshot | null {
  const { loaded, session } = useSession.getState();
  if (!session) return loaded ? SIGNED_OUT_SNAPSHOT : null;
  const { ready, ledger } = useBudget.getState();
  const settings = useWidgetSettings.getState();
  return ready && settings ? widgetSnapshot(ledger, useToday.getState(), settings) : null;
}

/** Hands the widgets a snapshot whenever it differs from the last, whatever changed it. */
export function keepPublished(host: WidgetHost): () => void {
  let published: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let writing = Promise.resolve();

  function publish(): void {
    clearTimeout(timer);
    timer = undefined;
    const snapshot = currentSnapshot();
    const text = JSON.stringify(snapshot);
    if (!snapshot || text === published) return;
    published = text;
    // In order, so that a slow write cannot put a figure back after sign-out.
    writing = writing
      .then(() => host.show(snapshot))
      .catch((error: unknown) => {
        published = undefined;
        console.warn('The widgets were not updated.', error);
      });
  }

  function publishSoon(): void {
    // Timers stop in the background, and that is when the widgets are in view.
    if (AppState.currentState === 'background') publish();
    else timer ??= setTimeout(publish, SETTLE_MS);
  }

  const appState = AppState.addEventListener('change', publish);
  const unsubscribes = [
    useBudget.subscribe((now, before) => {
      if (now.ledger !== before.ledger || now.ready !== before.ready) publishSoon();
    }),
    useToday.subscribe(publishSoon),
    useWidgetSettings.subscribe(publishSoon),
    useSession.subscribe(({ session }) => (session ? publishSoon() : publish())),
  ];
  publishSoon();

  return () => {
    clearTimeout(timer);
    appState.remove();
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  };
}
