const CHECKSUM_LENGTH = 8;

/** FNV-1a with a rotation, four bytes at a time: it reads a whole history on every start. */
function checksumOf(text: string): string {
  const bytes = new TextEncoder().encode(`${text}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  let hash = bytes.length;
  // Hermes would look both of these up on every turn, which takes longer than the sum itself.
  const [{ imul }, { length }] = [Math, words];
  for (let index = 0; index < length; index += 1) {
    hash = imul(((hash << 5) | (hash >>> 27)) ^ words[index]!, 0x01000193);
  }
  return (hash >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

/** JSON behind its checksum. */
export function seal(value: unknown): string {
  const json = JSON.stringify(value);
  return checksumOf(json) + json;
}

/** Undefined when the text is not as it was sealed. */
export function unseal(text: string): unknown {
  const json = String(text).slice(CHECKSUM_LENGTH);
  return String(text).startsWith(checksumOf(json)) ? JSON.parse(json) : undefined;
}
