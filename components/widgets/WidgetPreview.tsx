import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { WidgetStyle } from '@/core/whole/widgets/snapshot';
import { CORNER_RADIUS, type Size } from '@/widgets/layouts/families';
import { inksOf, type WidgetLook } from '@/widgets/view/inks';
import type { WidgetView } from '@/widgets/view/nodes';
import { scaled } from '@/widgets/view/scaled';
import { PreviewNode } from './PreviewNode';

interface WidgetPreviewProps {
  name: string;
  view: WidgetView;
  size: Size;
  look: WidgetLook;
  style: WidgetStyle;
  scale: number;
}

/** A picture of one widget. A screen reader hears what it would hear on the Home Screen. */
export function WidgetPreview({ name, view, size, look, style, scale }: WidgetPreviewProps): ReactElement {
  const card = view.root.fill && {
    borderRadius: CORNER_RADIUS * scale,
    overflow: 'hidden' as const,
    // iOS supplies a tinted widget's backing.
    backgroundColor: look === 'tinted' ? '#130D1973' : undefined,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`${name} widget. ${view.label}`}
      style={[
        {
          width: size.width * scale,
          height: size.height * scale,
          alignItems: 'center',
          justifyContent: 'center',
        },
        card,
      ]}
    >
      <PreviewNode node={scaled(view.root, scale)} parent="column" inks={inksOf(style)[look]} />
    </View>
  );
}
