import type { Ink } from './inks';
import type { TextNode } from './nodes';

const WIDTHS: [characters: RegExp, ems: number][] = [
  [/[ .,:!·’ijlI]/, 0.29],
  [/[1frt-]/, 0.44],
  [/[%mwMW]/, 1],
  [/[A-Z]/, 0.7],
  [/[a-z]/, 0.6],
];

/** A timeline has thousands of lines, of a few dozen characters. */
const known = new Map<string, number>();

/** A slight overestimate for bold Inter, the widest face that any widget uses. */
function emsOf(text: string): number {
  let ems = 0;
  for (const letter of text) {
    if (!known.has(letter)) known.set(letter, WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? 0.67);
    ems += known.get(letter)!;
  }
  return ems;
}

interface TextStyle extends Partial<Pick<TextNode, 'weight' | 'lines' | 'tracking' | 'speaks'>> {
  /** The width to shrink into. Android's widgets cannot do that by themselves, and a cut amount would mislead. */
  fit?: number;
}

export function text(words: string, size: number, ink: Ink, { fit, ...style }: TextStyle = {}): TextNode {
  const room = fit && fit - Math.max(0, style.tracking ?? 0) * words.length;
  const fitted = room ? Math.min(size, Math.floor((2 * room) / emsOf(words)) / 2) : size;
  return {
    kind: 'text',
    text: words,
    size: fitted,
    ink,
    weight: 'semibold',
    lines: 1,
    tracking: 0,
    ...style,
  };
}
