import { type ReactElement, useEffect } from 'react';
import { Screen } from '@/components/ui/Screen';
import { WidgetShowcase } from '@/components/widgets/WidgetShowcase';
import { changeWidgetSettings, useWidgetSettings } from '@/src/widgets/settings';

export default function WidgetsScreen(): ReactElement {
  const settings = useWidgetSettings();
  const isFirstVisit = settings?.offered === false;
  useEffect(() => {
    if (isFirstVisit) void changeWidgetSettings({ offered: true });
  }, [isFirstVisit]);
  return <Screen title="Widgets">{settings && <WidgetShowcase choices={settings} />}</Screen>;
}
