import { useEffect } from 'react';
import { widgetHost } from '@/src/platform/widgets';
import { useSession } from '@/src/store/session';
import { keepPublished } from '@/src/widgets/keepPublished';
import { loadWidgetSettings } from '@/src/widgets/settings';

export default function WidgetPublisher(): null {
  const userId = useSession(({ session }) => session?.user.id);
  useEffect(() => void loadWidgetSettings(userId), [userId]);
  useEffect(() => (widgetHost ? keepPublished(widgetHost) : undefined), []);
  return null;
}
