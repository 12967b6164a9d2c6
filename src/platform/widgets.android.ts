import { TurboModuleRegistry } from 'react-native';
import {
  entryOn,
  readSnapshot,
  WIDGET_KINDS,
  type WidgetKind,
  type WidgetSnapshot,
} from '@/core/whole/widgets/snapshot';
import { parseStored } from '@/src/sync/storage';
import { fitToCell } from '@/widgets/android/fitToCell';
import catalogue from '@/widgets/catalogue.json';
import type { Size } from '@/widgets/layouts/families';

import { inksOf } from '@/widgets/view/inks';
import { deviceStorage } from './deviceStorage';
import { dayHere } from './localTime';
import type { WidgetHost } from './widgets.types';

const SNAPSHOT_KEY = 'widgets/snapshot';

function connect(): WidgetHost {
  /* eslint-disable @typescript-eslint/no-require-imports -- Importing these throws where the module is absent. */
  const library: typeof import('react-native-android-widget') = require('react-native-android-widget');
  const {
    drawWidget,
  }: typeof import('@/widgets/android/drawWidget') = require('@/widgets/android/drawWidget');
  /* eslint-enable @typescript-eslint/no-require-imports */

  function render({ timelines, style }: WidgetSnapshot, kind: WidgetKind, size: Size) {
    const view = fitToCell(entryOn(timelines[kind], dayHere(new Date())), kind, size);
    const { light, dark } = inksOf(style);
    return { light: drawWidget(view, light), dark: drawWidget(view, dark) };
  }

  // Android runs this without the app's screens: when a widget is added or resized, and every half hour.
  library.registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const kind = WIDGET_KINDS.find((each) => catalogue[each].name === widgetInfo.widgetName)!;
    const [stored] = await deviceStorage.entries(SNAPSHOT_KEY);
    renderWidget(render(readSnapshot(parseStored(stored?.[1])), kind, widgetInfo));
  });

  return {
    async show(snapshot) {
      await deviceStorage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
      for (const kind of WIDGET_KINDS) {
        await library.requestWidgetUpdate({
          widgetName: catalogue[kind].name,
          renderWidget: (size) => render(snapshot, kind, size),
        });
      }
    },
    pin: (kind) => library.requestPinWidget({ widgetName: catalogue[kind].name }),
  };
}

export const widgetHost: WidgetHost | null = TurboModuleRegistry.get('AndroidWidget') ? connect() : null;
