import fc from 'fast-check';
import { expect, it } from 'vitest';
import { seal, unseal } from './seal';

const anyText = fc
  .tuple(fc.string({ unit: 'grapheme', minLength: 1 }), fc.constantFrom(1, 1, 2_000))
  .map(([text, times]) => text.repeat(times));

const DAMAGE = {
  changed: (text, at, other) => text.slice(0, at) + other + text.slice(at + 1),
  added: (text, at, other) => text.slice(0, at) + other + text.slice(at),
  removed: (text, at) => text.slice(0, at) + text.slice(at + 1),
  cutShort: (text, at) => text.slice(0, at),
  swapped: (text, at) =>
    text.slice(0, at) + text.slice(at + 4, at + 8) + text.slice(at, at + 4) + text.slice(at + 8),
};

it.each(Object.keys(DAMAGE))('opens what it sealed, and nothing with a part %s', (kind) => {
  const anyCharacter = fc.constantFrom(...'07 \n\0é');
  fc.assert(
    fc.property(anyText, fc.nat(), anyCharacter, (text, place, other) => {
      const sealed = seal(text);
      const damaged = DAMAGE[kind](sealed, place % sealed.length, other);
      expect(unseal(sealed)).toBe(text);
      expect(unseal(damaged)).toBe(damaged === sealed ? text : undefined);
    }),
  );
});
