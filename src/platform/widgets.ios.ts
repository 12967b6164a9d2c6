import { requireOptionalNativeModule } from 'expo';
import { WIDGET_KINDS } from '@/core/whole/widgets/snapshot';
import catalogue from '@/widgets/catalogue.json';
import { iosTimeline } from '@/widgets/ios/timeline';
import { momentHere } from './localTime';
import type { WidgetHost } from './widgets.types';

function connect(): WidgetHost {
  /* eslint-disable @typescript-eslint/no-require-imports -- Importing these throws where the module is absent. */
  const { createWidget }: typeof import('expo-widgets') = require('expo-widgets');
  const { iosLayout }: typeof import('@/widgets/ios/layout') = require('@/widgets/ios/layout');
  /* eslint-enable @typescript-eslint/no-require-imports */

  // Typed as a function, but what the library takes is that function's source.
  const widgets = WIDGET_KINDS.map((kind) => ({
    kind,
    widget: createWidget(catalogue[kind].name, iosLayout(kind) as never),
  }));
  return {
    async show(snapshot) {
      for (const { kind, widget } of widgets)
        widget.updateTimeline(
          iosTimeline(snapshot, kind).map(({ from, props }) => ({ date: momentHere(from, 0), props })),
        );
    },
  };
}

export const widgetHost: WidgetHost | null = requireOptionalNativeModule('ExpoWidgets') ? connect() : null;
