import type { Day } from '@/core/basics/time/day';
import type { WidgetEntry, WidgetKind, WidgetSnapshot } from '@/core/whole/widgets/snapshot';
import { familiesOf } from '../layouts/families';
import { viewOf } from '../layouts/viewOf';
import { inksOf } from '../view/inks';
import type { IosProps } from './drawWidget';
import IOS_FAMILIES from './families.json';

function viewsOf(entry: WidgetEntry, kind: WidgetKind): IosProps['views'] {
  const views = familiesOf(kind).map((family) => [IOS_FAMILIES[family], viewOf(entry, family)] as const);
  const all = [...views, ['lockedSmall', viewOf(entry, 'small', true)] as const];
  return Object.fromEntries(all.map(([family, view]) => [family, JSON.stringify(view)]));
}

export function iosTimeline(snapshot: WidgetSnapshot, kind: WidgetKind): { from: Day; props: IosProps }[] {
  const { version, isPrivate, style, timelines } = snapshot;
  const inks = JSON.stringify(inksOf(style));
  return timelines[kind].map((entry) => ({
    from: entry.from,
    props: { version, isPrivate, inks, views: viewsOf(entry, kind) },
  }));
}
