import type { ReactElement } from 'react';
import { Text, View, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { fonts } from '@/src/theme/scales';
import { ICONS } from '@/widgets/view/icons';
import type { Inks } from '@/widgets/view/inks';
import { type BoxNode, type Length, LINE_HEIGHT, type ViewNode } from '@/widgets/view/nodes';

interface PreviewNodeProps<Node = ViewNode> {
  node: Node;
  parent: BoxNode['kind'];
  inks: Inks;
}

function lengthStyle(side: 'width' | 'height', length: Length | undefined, isAlong: boolean): ViewStyle {
  if (length !== 'fill') return { [side]: length };
  return isAlong ? { flex: 1 } : { alignSelf: 'stretch' };
}

/** Draws the same nodes that the phone's widgets are drawn from. */
export function PreviewNode({ node, parent, inks }: PreviewNodeProps): ReactElement {
  switch (node.kind) {
    case 'text':
      return (
        <Text
          allowFontScaling={false}
          numberOfLines={node.lines}
          style={{
            fontFamily: fonts[node.weight],
            fontSize: node.size,
            lineHeight: node.size * LINE_HEIGHT,
            letterSpacing: node.tracking,
            color: inks[node.ink],
            flexShrink: 0,
          }}
        >
          {node.text}
        </Text>
      );
    case 'icon':
      return (
        <View style={{ width: node.size, height: node.size, alignItems: 'center', justifyContent: 'center' }}>
          <Icon name={ICONS[node.icon].ionicon} size={node.size} color={inks[node.ink]} />
        </View>
      );
    case 'bar':
      return (
        <View
          style={{
            alignSelf: 'stretch',
            borderRadius: node.height,
            overflow: 'hidden',
            backgroundColor: inks[node.track],
          }}
        >
          <View
            style={{ width: `${node.share * 100}%`, height: node.height, backgroundColor: inks[node.ink] }}
          />
        </View>
      );
    case 'ring':
      return <Ring node={node} parent={parent} inks={inks} />;
    case 'spacer':
      return <View style={{ flex: 1 }} />;
    default:
      return <Box node={node} parent={parent} inks={inks} />;
  }
}

function Box({ node, parent, inks }: PreviewNodeProps<BoxNode>): ReactElement {
  const style: ViewStyle = {
    ...lengthStyle('width', node.width, parent === 'row'),
    ...lengthStyle('height', node.height, parent === 'column'),
    flexDirection: node.kind,
    alignItems: node.center || node.kind === 'row' ? 'center' : 'flex-start',
    justifyContent: node.center ? 'center' : 'flex-start',
    gap: node.gap,
    paddingVertical: node.pad,
    paddingHorizontal: node.padX ?? node.pad,
    borderRadius: node.radius,
    backgroundColor: node.fill && inks[node.fill],
  };
  const box = (
    <View style={style}>
      {node.children.map((child, index) => (
        <PreviewNode key={index} node={child} parent={node.kind} inks={inks} />
      ))}
    </View>
  );
  // Flexbox adds padding to an equal share, where SwiftUI and Android take it out of one.
  const sharesRow = parent === 'row' && node.width === 'fill' && node.padX !== undefined;
  return sharesRow ? <View style={{ flex: 1, flexDirection: 'row' }}>{box}</View> : box;
}

function Ring({ node, inks }: PreviewNodeProps<Extract<ViewNode, { kind: 'ring' }>>): ReactElement {
  const circle = { cx: 50, cy: 50, r: 45, strokeWidth: 10, fill: 'none' };
  const around = 2 * Math.PI * circle.r;
  return (
    <View style={{ width: node.size, height: node.size, alignItems: 'center', justifyContent: 'center' }}>
      <View style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}>
        <Svg width={node.size} height={node.size} viewBox="0 0 100 100">
          <Circle {...circle} stroke={inks.border} />
          {node.share > 0 && (
            <Circle
              {...circle}
              stroke={inks.text}
              strokeLinecap="round"
              strokeDasharray={[node.share * around, around]}
            />
          )}
        </Svg>
      </View>
      <PreviewNode node={node.content} parent="column" inks={inks} />
    </View>
  );
}
