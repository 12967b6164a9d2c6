import { SIGNED_OUT_SNAPSHOT, widgetSnapshot, type WidgetSnapshot } from '@/core/whole/widgets/snapshot';
import { widgetHost } from '@/src/platform/widgets';
import { useBudget } from '@/src/store/budget';
import { useSession } from '@/src/store/session';
import { useToday } from '@/src/store/today';
import { useWidgetSettings } from './settings';

/** What was last written since sign-in. */
let published: string | undefined;
useSession.subscribe(() => (published = undefined));

/** Null while the answer is not known, which leaves the widgets as they are. */
function currentSnapshot(): WidgetSnapshot | null {
  const { loaded, session } = useSession.getState();
  if (!session) return loaded ? SIGNED_OUT_SNAPSHOT : null;
  const { ready, ledger } = useBudget.getState();
  const settings = useWidgetSettings.getState();
  return ready && settings ? widgetSnapshot(ledger, useToday.getState(), settings) : null;
}

/** Hands the widgets a snapshot if it differs from the last. */
export async function publishWidgets(): Promise<void> {
  const snapshot = widgetHost && currentSnapshot();
  const text = JSON.stringify(snapshot);
  if (!snapshot || text === published) return;
  published = undefined;
  await widgetHost?.show(snapshot);
  published = text;
}
