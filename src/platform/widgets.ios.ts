import { requireOptionalNativeModule } from 'expo';
import catalogue from '@/widgets/catalogue.json';
import type { WidgetHost } from './widgets.types';

function connect(): WidgetHost {
  /* eslint-disable @typescript-eslint/no-require-imports -- Importing these throws where the module is absent. */
  const { createWidget }: typeof import('expo-widgets') = require('expo-widgets');
  const {
    iosLayout,
    iosTimeline,
  }: typeof import('@/widgets/ios/timeline') = require('@/widgets/ios/timeline');
  /* eslint-enable @typescript-eslint/no-require-imports */

  // Typed as a function, but what the library takes is that function's source.
  const widget = createWidget(catalogue.safe.name, iosLayout() as never);
  return { show: async (snapshot) => widget.updateTimeline(iosTimeline(snapshot)) };
}

export const widgetHost: WidgetHost | null = requireOptionalNativeModule('ExpoWidgets') ? connect() : null;
