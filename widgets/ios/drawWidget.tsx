// Only the widget function's own text reaches the extension, so React Compiler must leave it as it is.
'use no memo';

import { Capsule, Gauge, HStack, Image, Link, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  kerning,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { ICONS } from '../view/icons';
import type { Inks } from '../view/inks';
import type { BoxNode, ViewNode, WidgetView } from '../view/nodes';

/** Shared storage cannot hold a null, so the larger parts travel as JSON text. */
export interface IosProps {
  version: number;
  isPrivate: boolean;
  /** The `Inks` of each look. */
  inks: string;
  /** A `WidgetView` for each family. */
  views: Record<string, string>;
}

/**
 * Turns a view into SwiftUI. Babel replaces this function with its source, which the extension runs alone,
 * so it can use nothing from outside but SwiftUI's names, and no syntax that needs a Babel helper.
 */
export function drawWidget(
  props: IosProps,
  environment: WidgetEnvironment,
  icons: typeof ICONS,
): ReactElement {
  'widget';
  const family = environment.widgetFamily;
  const mode = environment.widgetRenderingMode || 'fullColor';
  const isAccessory = family.startsWith('accessory');
  // StandBy and the iPad's Lock Screen show the small widget while the device is locked.
  const hasBackground = (environment as { showsContainerBackground?: boolean }).showsContainerBackground;
  const isStandBy = mode === 'fullColor' && hasBackground === false;
  const isLocked = family === 'systemSmall' && (isStandBy || mode === 'vibrant');

  const view: WidgetView = JSON.parse(props.views[isLocked ? 'lockedSmall' : family]!);
  const scheme = isStandBy || environment.colorScheme === 'dark' ? 'dark' : 'light';
  const inks: Inks = JSON.parse(props.inks)[isAccessory || mode !== 'fullColor' ? 'tinted' : scheme];

  // A locked phone also shows Today View, and does not tell the widget. iOS itself covers what is marked.
  function coverIfAmount(words: string): ReturnType<typeof privacySensitive>[] {
    return props.isPrivate && words.includes('$') ? [privacySensitive()] : [];
  }

  function drawBox(box: BoxNode): ReactElement {
    const isRow = box.kind === 'row';
    const alignment = box.center ? 'center' : isRow ? 'leading' : 'topLeading';
    const modifiers = [];
    if (box.pad || box.padX) {
      modifiers.push(padding({ vertical: box.pad || 0, horizontal: box.padX || box.pad }));
    }
    // One frame takes either fixed lengths or limits, never both.
    if (box.width === 'fill') modifiers.push(frame({ minWidth: 0, maxWidth: Infinity, alignment }));
    else if (box.width) modifiers.push(frame({ width: box.width, alignment }));
    if (box.height === 'fill') modifiers.push(frame({ minHeight: 0, maxHeight: Infinity, alignment }));
    else if (box.height) modifiers.push(frame({ height: box.height, alignment }));
    if (box.fill && !(isStandBy && box === view.root)) modifiers.push(background(inks[box.fill]));
    if (box.radius) modifiers.push(clipShape('roundedRectangle', box.radius));
    if (box === view.root)
      modifiers.push(containerBackground(inks[box.fill || 'card'], 'widget'), widgetURL(view.url));

    const children = box.children.map(draw);
    const stack = isRow ? (
      <HStack spacing={box.gap || 0} modifiers={modifiers}>
        {children}
      </HStack>
    ) : (
      <VStack spacing={box.gap || 0} alignment={box.center ? 'center' : 'leading'} modifiers={modifiers}>
        {children}
      </VStack>
    );
    if (!box.link) return stack;
    return (
      <Link
        destination={box.link.url}
        modifiers={[accessibilityLabel(box.link.label)].concat(coverIfAmount(box.link.label))}
      >
        {stack}
      </Link>
    );
  }

  function draw(node: ViewNode): ReactElement {
    switch (node.kind) {
      case 'text': {
        // A Text's modifiers are applied twice, so none here may add space.
        const modifiers = [
          font({ size: node.size, weight: node.weight }),
          foregroundStyle(inks[node.ink]),
          kerning(node.tracking),
          lineLimit(node.lines),
          minimumScaleFactor(0.85),
          layoutPriority(1),
        ].concat(coverIfAmount(node.speaks ? view.label : node.text));
        if (node.speaks) modifiers.push(accessibilityLabel(view.label));
        return <Text modifiers={modifiers}>{node.text}</Text>;
      }
      case 'icon':
        // A symbol is drawn larger than its point size.
        return (
          <Image
            systemName={icons[node.icon].symbol}
            size={node.size * 0.85}
            color={inks[node.ink]}
            modifiers={[frame({ width: node.size, height: node.size }), accessibilityHidden()]}
          />
        );
      case 'bar': {
        // The layout is never told its width, so the bar is a gradient with a hard edge at the share.
        const paint = foregroundStyle({
          type: 'linearGradient',
          colors: [inks[node.ink], inks[node.track]],
          startPoint: { x: node.share - 0.001, y: 0.5 },
          endPoint: { x: node.share, y: 0.5 },
        });
        return <Capsule modifiers={[paint, frame({ height: node.height })]} />;
      }
      case 'ring':
        // A Gauge's own labels are not drawn in a widget.
        return (
          <ZStack>
            <Gauge value={node.share} modifiers={[gaugeStyle('circularCapacity')]} />
            {draw(node.content)}
          </ZStack>
        );
      case 'spacer':
        return <Spacer minLength={0} />;
      default:
        return drawBox(node);
    }
  }

  return drawBox(view.root);
}
