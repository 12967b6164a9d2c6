import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { characterEntitiesHtml4 } from 'character-entities-html4';

// HTML 4's names, as HTML 5's would add 40 KB to the app for symbols that no shop's name has.
const NAMED = new Map(Object.entries({ ...characterEntitiesHtml4, apos: "'", AMP: '&', QUOT: '"' }));

const REFERENCE = /&(?:#(\d{1,7})|#x([\da-f]{1,6})|(\w{2,8}));/gi;

function characterAt(code: number): string | undefined {
  // As in a browser, so `&#146;` is an apostrophe.
  if (code > 0 && code < 256) return legacyHookDecode(Uint8Array.of(code), 'windows-1252');
  const isCharacter = code > 0 && code <= 0x10ffff && (code < 0xd800 || code > 0xdfff);
  return isCharacter ? String.fromCodePoint(code) : undefined;
}

/** Text with `&amp;`, `&eacute;`, `&#39;` and the like read. What is not one of those stays as it is. */
export function unescaped(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(
    REFERENCE,
    (whole, decimal?: string, hex?: string, name?: string) =>
      (name ? NAMED.get(name) : characterAt(Number(decimal ?? `0x${hex}`))) ?? whole,
  );
}
