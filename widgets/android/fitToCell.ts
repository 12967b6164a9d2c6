import type { WidgetEntry, WidgetKind } from '@/core/whole/widgets/snapshot';
import { CORNER_RADIUS, familiesOf, type HomeFamily, type Size, SIZES } from '../layouts/families';
import { viewOf } from '../layouts/viewOf';
import type { WidgetView } from '../view/nodes';
import { scaled } from '../view/scaled';

/** Below this, a layout gives way to a simpler one. Only the compact one shrinks further. */
const SMALLEST_SCALE = 0.8;
const LARGEST_SCALE = 1.2;

const scaleFor = (family: HomeFamily, { width, height }: Size): number =>
  Math.min(width / SIZES[family].width, height / SIZES[family].height, LARGEST_SCALE);

/** Android's widget is any size that the user drags it to: this is the richest layout that fits. */
export function fitToCell(entry: WidgetEntry, kind: WidgetKind, size: Size): WidgetView {
  const family =
    (['large', 'medium'] as const).find(
      (own) => familiesOf(kind).includes(own) && scaleFor(own, size) >= SMALLEST_SCALE,
    ) ?? 'small';
  const view = viewOf(entry, family);
  // Some launchers report no size at first.
  return { ...view, root: { ...scaled(view.root, scaleFor(family, size) || 1), radius: CORNER_RADIUS } };
}
