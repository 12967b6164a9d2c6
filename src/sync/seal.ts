/** The largest prime under 2³². */
const MODULUS = 4_294_967_291;
/** The sums of this many words are still exact in a double. */
const WORDS_AT_ONCE = 1_024;
const CHECKSUM_LENGTH = 16;
/** Keeps the text's last bytes from being the ones that fill no word. */
const PADDING = '\n  ';

const hex = (sum: number): string => sum.toString(16).padStart(8, '0');

/** A function of its own, which a browser compiles sooner than a loop within a loop. */
function addWords(sums: number[], words: Uint32Array, from: number): void {
  let sum = sums[0]!;
  let sumOfSums = sums[1]!;
  for (let at = from, end = Math.min(words.length, from + WORDS_AT_ONCE); at < end; at += 1) {
    sum += words[at]!;
    sumOfSums += sum;
  }
  sums[0] = sum % MODULUS;
  sums[1] = sumOfSums % MODULUS;
}

/**
 * Fletcher's two sums of all that follows the checksum's place, four bytes at a time. Every start reads a whole
 * history this way, and on Hermes a hash that multiplies takes more than twice as long.
 */
function checksumOf(text: string): string {
  const bytes = new TextEncoder().encode(text);
  const words = new Uint32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  const sums = [bytes.length, 0];
  for (let from = CHECKSUM_LENGTH / 4; from < words.length; from += WORDS_AT_ONCE)
    addWords(sums, words, from);
  return sums.map(hex).join('');
}

/** The text behind its checksum. */
export const seal = (text: string): string =>
  checksumOf(' '.repeat(CHECKSUM_LENGTH) + text + PADDING) + text + PADDING;

/** Undefined when the text is not as it was sealed. */
export function unseal(sealed: string): string | undefined {
  const isWhole = sealed.endsWith(PADDING) && sealed.startsWith(checksumOf(sealed));
  return isWhole ? sealed.slice(CHECKSUM_LENGTH, -PADDING.length) : undefined;
}
