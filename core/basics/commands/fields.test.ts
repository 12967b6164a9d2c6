import { expect, test } from 'vitest';
import { optionalTextField } from './fields';

test.each(['a', 'é', '🍕'])('%s counts as one character towards a text’s limit', (character) => {
  const field = optionalTextField(5);
  expect(field.parse(` ${character.repeat(5)} `)).toBe(character.repeat(5));
  expect(field.safeParse(character.repeat(6)).error.issues[0].message).toBe(
    'Keep it to 5 characters or fewer.',
  );
});
