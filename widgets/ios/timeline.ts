import { startOfDay } from 'date-fns/startOfDay';
import { dateOf } from '@/core/basics/time/day';
import {
  NEVER_OPENED_SNAPSHOT,
  SNAPSHOT_VERSION,
  type WidgetEntry,
  type WidgetSnapshot,
} from '@/core/whole/widgets/snapshot';
import { viewOf } from '../layouts/viewOf';
import { ICONS } from '../view/icons';
import { INKS } from '../view/inks';
import { drawWidget, type Kit, type Views } from './drawWidget';

export interface IosProps {
  version: number;
  views: Views;
}

function viewsOf(entry: WidgetEntry): Views {
  const views = {
    systemSmall: viewOf(entry, 'small'),
    systemMedium: viewOf(entry, 'medium'),
    systemLarge: viewOf(entry, 'large'),
    lockedSmall: viewOf(entry, 'small', true),
    accessoryInline: viewOf(entry, 'inline'),
    accessoryCircular: viewOf(entry, 'circular'),
    accessoryRectangular: viewOf(entry, 'rectangular'),
  };
  return Object.fromEntries(Object.entries(views).map(([family, view]) => [family, JSON.stringify(view)]));
}

export function iosTimeline({ version, timeline }: WidgetSnapshot): { date: Date; props: IosProps }[] {
  return timeline.map((entry) => ({
    date: startOfDay(dateOf(entry.from)),
    props: { version, views: viewsOf(entry) },
  }));
}

/** The source that the extension runs. Its props can be empty, so the colours and a fallback travel in it. */
export function iosLayout(): string {
  const kit: Kit = { inks: INKS, icons: ICONS };
  const neverOpened = viewsOf(NEVER_OPENED_SNAPSHOT.timeline[0]!);
  return `function (props, environment) {
    const views = props.version === ${SNAPSHOT_VERSION} ? props.views : ${JSON.stringify(neverOpened)};
    return (${drawWidget})(views, environment, ${JSON.stringify(kit)});
  }`;
}
