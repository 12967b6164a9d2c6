// The library calls these as plain functions, outside React.
'use no memo';

import glyphs from '@/core/basics/look/glyphs.json';
import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { ICONS } from '../view/icons';
import type { Inks } from '../view/inks';
import type { BoxNode, Length, ViewNode, WidgetView } from '../view/nodes';

/** The files that plugin.js copies into the app. */
const FONTS = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };
const WEIGHTS = { regular: '400', semibold: '600', bold: '700' } as const;

/** A TextView pads a line out to the font's tallest glyph. This is Inter's excess, in ems. */
const FONT_PADDING = { top: 0.144, bottom: 0.093 };

type Axis = BoxNode['kind'];

/** A linear layout shares out its own axis by weight, and matches its parent across it. */
function lengths({ width, height }: { width?: Length; height?: Length }, parent: Axis | null) {
  const lengthOf = (length: Length | undefined, axis: Axis) =>
    length === 'fill' ? (parent === axis ? 0 : ('match_parent' as const)) : (length ?? 'wrap_content');
  const grows = parent !== null && (parent === 'row' ? width : height) === 'fill';
  return { width: lengthOf(width, 'row'), height: lengthOf(height, 'column'), flex: grows ? 1 : 0 } as const;
}

function drawBox(box: BoxNode, parent: Axis | null, inks: Inks): ReactElement {
  const { link } = box;
  return (
    <FlexWidget
      {...(link && {
        clickAction: 'OPEN_URI',
        clickActionData: { uri: link.url },
        accessibilityLabel: link.label,
      })}
      style={{
        ...lengths(box, parent),
        flexDirection: box.kind,
        flexGap: box.gap,
        alignItems: box.center || box.kind === 'row' ? 'center' : 'flex-start',
        justifyContent: box.center ? 'center' : 'flex-start',
        paddingVertical: box.pad,
        paddingHorizontal: box.padX ?? box.pad,
        backgroundColor: box.fill && inks[box.fill],
        ...(box.radius && { borderRadius: box.radius, overflow: 'hidden' }),
      }}
    >
      {box.children.map((child) => draw(child, box.kind, inks))}
    </FlexWidget>
  );
}

function draw(node: ViewNode, parent: Axis, inks: Inks): ReactElement {
  switch (node.kind) {
    case 'text':
      return (
        <TextWidget
          text={node.text}
          maxLines={node.lines}
          truncate="END"
          allowFontScaling={false}
          style={{
            fontFamily: FONTS[node.weight],
            fontWeight: WEIGHTS[node.weight],
            fontSize: node.size,
            letterSpacing: node.tracking,
            color: inks[node.ink],
            marginTop: -FONT_PADDING.top * node.size,
            marginBottom: -FONT_PADDING.bottom * node.size,
          }}
        />
      );
    case 'icon':
      // An IconWidget would grow with the system's text size, out of its place.
      return (
        <TextWidget
          text={String.fromCodePoint(glyphs[ICONS[node.icon].ionicon])}
          allowFontScaling={false}
          style={{ fontFamily: 'Ionicons', fontSize: node.size, color: inks[node.ink] }}
        />
      );
    case 'bar': {
      const percent = Math.round(node.share * 100);
      const part = { width: 0, height: 'match_parent' } as const;
      return (
        <FlexWidget
          style={{
            ...lengths({ width: 'fill', height: node.height }, parent),
            flexDirection: 'row',
            backgroundColor: inks[node.track],
            borderRadius: node.height / 2,
            overflow: 'hidden',
          }}
        >
          <FlexWidget style={{ ...part, flex: percent, backgroundColor: inks[node.ink] }} />
          <FlexWidget style={{ ...part, flex: 100 - percent }} />
        </FlexWidget>
      );
    }
    case 'spacer':
      return <FlexWidget style={{ width: 0, height: 0, flex: 1 }} />;
    case 'ring':
      throw new Error('Android has no Lock Screen layouts.');
    default:
      return drawBox(node, parent, inks);
  }
}

export function drawWidget({ root, url, label }: WidgetView, inks: Inks): ReactElement {
  return drawBox({ ...root, link: { url, label } }, null, inks);
}
