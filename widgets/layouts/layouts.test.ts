import { expect, test } from 'vitest';
import { ACCENTS, FLAME_STYLES } from '@/core/basics/look/styles';
import { entryOn } from '@/core/whole/widgets/snapshot';
import { SHOW_ALL, SITUATIONS } from '@/core/whole/widgets/testing/situations';
import { inksOf } from '../view/inks';
import { familiesOf } from './families';
import { isHomeFamily, viewOf } from './viewOf';

const views = Object.values(SITUATIONS).flatMap((situation) => {
  const { snapshot, day, kind } = situation(SHOW_ALL);
  return familiesOf(kind).map((family) => ({
    family,
    root: viewOf(entryOn(snapshot.timelines[kind], day), family).root,
  }));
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

const channels = (hex) => [1, 3, 5, 7].map((at) => parseInt(hex.slice(at, at + 2) || 'FF', 16) / 255);

/** The colour that shows through these fills, nearest first. */
const behind = (fills) =>
  fills
    .map(channels)
    .reduceRight((under, over) => under.map((part, at) => part + (over[at] - part) * over[3]));

function luminance(colour) {
  const [red, green, blue] = colour.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const marks = views
  .filter(({ family }) => isHomeFamily(family))
  .flatMap(({ root }) => walk(root))
  .filter(({ node }) => node.kind === 'text' || node.kind === 'icon');

test.each(ACCENTS)('in %s, text has a contrast of 4.5 and icons of 3, with every flame', (accent) => {
  const looks = FLAME_STYLES.map((flameStyle) => inksOf({ accent, flameStyle })).flatMap(
    ({ light, dark }) => [light, dark],
  );
  const faint = looks.flatMap((inks) =>
    marks.flatMap(({ node, parents }) => {
      const ground = behind(parents.flatMap(({ fill }) => inks[fill] ?? []));
      const [darker, lighter] = [channels(inks[node.ink]), ground].map(luminance).sort((a, b) => a - b);
      const contrast = (lighter + 0.05) / (darker + 0.05);
      return contrast >= (node.kind === 'text' ? 4.5 : 3) ? [] : `${node.ink} ${inks[node.ink]}`;
    }),
  );
  expect([...new Set(faint)]).toEqual([]);
});
