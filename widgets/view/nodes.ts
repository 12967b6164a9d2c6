import type { WidgetIcon } from '@/core/whole/widgets/face';
import type { Ink } from './inks';

/** Points, or an equal part of the room that is left. A box with no length hugs its content. */
export type Length = number | 'fill';

export interface BoxNode {
  kind: 'row' | 'column';
  children: ViewNode[];
  gap?: number;
  pad?: number;
  /** Replaces `pad` at the sides. */
  padX?: number;
  width?: Length;
  height?: Length;
  /** Otherwise content starts at the top left of a column, and the middle left of a row. */
  center?: boolean;
  fill?: Ink;
  radius?: number;
  link?: { url: string; label: string };
}

export interface TextNode {
  kind: 'text';
  text: string;
  size: number;
  weight: 'regular' | 'semibold' | 'bold';
  ink: Ink;
  lines: number;
  tracking: number;
  /** Carries the widget's screen-reader label on iOS, where a container's label is repeated for each child. */
  speaks?: boolean;
}

export type ViewNode =
  | BoxNode
  | TextNode
  | { kind: 'icon'; icon: WidgetIcon; size: number; ink: Ink }
  | { kind: 'bar'; share: number; height: number; ink: Ink; track: Ink }
  /** Lock Screen only. */
  | { kind: 'ring'; share: number; size: number; content: ViewNode }
  | { kind: 'spacer' };

/** A whole widget, as plain data that SwiftUI, Android and the app's preview each draw. */
export interface WidgetView {
  root: BoxNode;
  url: string;
  label: string;
}

type BoxStyle = Omit<BoxNode, 'kind' | 'children'>;
type Child = ViewNode | null | false;

const box =
  (kind: BoxNode['kind']) =>
  (style: BoxStyle, ...children: Child[]): BoxNode => ({
    kind,
    ...style,
    children: children.filter((child) => !!child),
  });

export const row = box('row');
export const column = box('column');
export const spacer: ViewNode = { kind: 'spacer' };

export const icon = (name: WidgetIcon, size: number, ink: Ink): ViewNode => ({
  kind: 'icon',
  icon: name,
  size,
  ink,
});

/** Inter's own line height, which is also about San Francisco's. */
export const LINE_HEIGHT = 1.21;
