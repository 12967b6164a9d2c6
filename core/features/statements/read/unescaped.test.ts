import { expect, test } from 'vitest';
import { unescaped } from './unescaped';

test.each([
  ['AT&amp;T, H&AMP;M', 'AT&T, H&M'],
  ['Caf&eacute; &Eacute;toile', 'Café Étoile'],
  ['Wendy&apos;s &#39; &#x27; &#146; &#127829;', "Wendy's ' ' ’ 🍕"],
])('%s reads as %s', (text, expected) => expect(unescaped(text)).toBe(expected));

test.each(['B&B; A&W', '&nope; &valueOf;', '&#0; &#xD800; &#9999999;'])('%s stays as it is', (text) =>
  expect(unescaped(text)).toBe(text),
);
