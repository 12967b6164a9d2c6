import { expect, test } from 'vitest';
import { PALETTES } from './palette';
import { ACCENT_PALETTES, FLAMES } from './styles';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const ON_GROUNDS = ['text', 'muted', 'accent', 'link', 'danger', 'good'].flatMap((ink) =>
  ['page', 'card', 'tint'].map((ground) => [ink, ground]),
);
const PAIRS = [...ON_GROUNDS, ['onPrimary', 'primary'], ['onHero', 'hero'], ['onHeroMuted', 'hero']];

test.each(Object.keys(ACCENT_PALETTES))('text keeps a contrast of 5 in %s, light and dark', (accent) => {
  for (const palette of Object.values(ACCENT_PALETTES[accent]))
    for (const [ink, ground] of PAIRS)
      expect(contrast(palette[ink], palette[ground]), `${ink} on ${ground}`).toBeGreaterThanOrEqual(5);
});

test.each(Object.keys(FLAMES))('the %s flame keeps a contrast of 3 on pages and cards', (style) => {
  for (const { page, card } of Object.values(PALETTES))
    for (const ground of [page, card])
      expect(contrast(FLAMES[style].outer, ground)).toBeGreaterThanOrEqual(3);
});
