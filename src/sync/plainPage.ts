// The pages that earlier releases stored: a checksum, then JSON with an object for each row.
import type { Change } from '@/core/basics/ledger/tables';
import type { PageHeader } from './page';

const CHECKSUM_LENGTH = 8;

/** FNV-1a with a rotation, four bytes at a time. */
function checksumOf(text: string): string {
  const bytes = new TextEncoder().encode(`${text}   `);
  const hash = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2).reduce(
    (sum, word) => Math.imul(((sum << 5) | (sum >>> 27)) ^ word, 0x01000193),
    bytes.length,
  );
  return (hash >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

/** Undefined when the text is not one, or is damaged. */
export function plainPageIn(stored: string): { header: PageHeader; changes: Change[] } | undefined {
  const json = stored.slice(CHECKSUM_LENGTH);
  if (!stored.startsWith(checksumOf(json))) return undefined;
  const { changes, ...header }: PageHeader & { changes: Change[] } = JSON.parse(json);
  return { header, changes };
}
