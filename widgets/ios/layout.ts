import { NEVER_OPENED_SNAPSHOT, SNAPSHOT_VERSION, type WidgetKind } from '@/core/whole/widgets/snapshot';
import { ICONS } from '../view/icons';
import { drawWidget } from './drawWidget';
import { iosTimeline } from './timeline';

/** The source that the extension runs. Its props can be empty, so a fallback travels in it. */
export function iosLayout(kind: WidgetKind): string {
  const neverOpened = iosTimeline(NEVER_OPENED_SNAPSHOT, kind)[0]!.props;
  return `function (props, environment) {
    const known = props.version === ${SNAPSHOT_VERSION} ? props : ${JSON.stringify(neverOpened)};
    return (${drawWidget})(known, environment, ${JSON.stringify(ICONS)});
  }`;
}
