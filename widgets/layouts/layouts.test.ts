import { expect, test } from 'vitest';
import { entryOn } from '@/core/whole/widgets/snapshot';
import { SHOW_ALL, SITUATIONS } from '@/core/whole/widgets/testing/situations';
import { INKS } from '../view/inks';
import { SIZES } from './families';
import { isHomeFamily, viewOf } from './viewOf';

const views = Object.values(SITUATIONS).flatMap((situation) => {
  const { snapshot, day } = situation(SHOW_ALL);
  return Object.keys(SIZES).map((family) => ({ family, root: viewOf(entryOn(snapshot, day), family).root }));
});

/** Each node, with the boxes around it, nearest first. */
const walk = (node, parents = []) => [
  { node, parents },
  ...(node.children ?? []).flatMap((child) => walk(child, [node, ...parents])),
];

// SwiftUI would grow such a box and Android would collapse it, so the preview would match neither.
test('nothing stretches inside a box that hugs its content', () => {
  for (const { node, parents } of views.flatMap(({ root }) => walk(root).slice(1))) {
    const [parent] = parents;
    const along = parent.kind === 'row' ? 'width' : 'height';
    const sides =
      { spacer: [along], bar: ['width'] }[node.kind] ??
      ['width', 'height'].filter((side) => node[side] === 'fill');
    for (const side of sides) expect(parent[side], JSON.stringify(node)).toBeDefined();
  }
});

test('a link is tall enough for a thumb, and only where iOS allows one', () => {
  for (const { family, root } of views) {
    for (const { node } of walk(root).filter(({ node }) => node.link)) {
      expect(['medium', 'large']).toContain(family);
      if (node.height !== 'fill') expect(node.height).toBeGreaterThanOrEqual(44);
    }
  }
});

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(['light', 'dark'])('%s text has a contrast of 4.5 with the solid fill behind it', (look) => {
  const inks = INKS[look];
  const nodes = views.filter(({ family }) => isHomeFamily(family)).flatMap(({ root }) => walk(root));
  for (const { node, parents } of nodes.filter(({ node }) => node.kind === 'text')) {
    const { fill } = parents.find((box) => inks[box.fill]?.length === '#RRGGBB'.length);
    const [darker, lighter] = [inks[node.ink], inks[fill]].map(luminance).sort((a, b) => a - b);
    expect((lighter + 0.05) / (darker + 0.05), node.text).toBeGreaterThanOrEqual(4.5);
  }
});
