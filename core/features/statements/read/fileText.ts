import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

export const MAX_FILE_BYTES = 20_000_000;
export const MAX_FILE_ROWS = 100_000;

const WHAT_TO_GET = 'On your bank’s website, open your activity and download it as CSV, OFX or QFX.';
const SHORTER = 'Download a shorter range of dates.';

export const FILE_MESSAGES = {
  tooLarge: `That file is over ${MAX_FILE_BYTES / 1_000_000} MB. ${SHORTER}`,
  tooLong: `That file has over 100,000 rows. ${SHORTER}`,
  empty: `That file has no transactions in it. ${WHAT_TO_GET}`,
  other: `That isn’t a file of transactions. ${WHAT_TO_GET}`,
} as const;

const OTHER_KINDS: [start: RegExp, message: string][] = [
  [/^\s*%PDF/, `That is a PDF, which can’t be read here. ${WHAT_TO_GET}`],
  [/^(PK\x03\x04|\xd0\xcf\x11\xe0)/, `That is a workbook or a zip file. Save it as CSV. Or: ${WHAT_TO_GET}`],
  [/^(\x89PNG|\xff\xd8\xff|GIF8|.{4}ftyp)/, `That is a picture. ${WHAT_TO_GET}`],
  [/^\s*!(Type|Account)/i, `That is a QIF file. ${WHAT_TO_GET}`],
  [/^\s*<(!doctype html|html|table)|<Workbook/i, `That is a web page or a workbook. ${WHAT_TO_GET}`],
];

/** Why a file cannot be a statement, from its size and its first bytes alone. */
export function refusalOf(bytes: Uint8Array): string | undefined {
  if (bytes.length > MAX_FILE_BYTES) return FILE_MESSAGES.tooLarge;
  const start = isomorphicDecode(bytes.subarray(0, 256));
  return OTHER_KINDS.find(([pattern]) => pattern.test(start))?.[1];
}

/** Digits, and the signs that go with them. A full-width comma is left, so that it parts no cells. */
const WIDE_FIGURES = /[\uff04\uff0d-\uff19]/g;

/** Banks that do not write UTF-8 write Windows-1252. A byte order mark overrules both. */
export function textOf(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes);
  return (text.includes('\ufffd') ? legacyHookDecode(bytes, 'windows-1252') : text).replace(
    WIDE_FIGURES,
    (wide) => wide.normalize('NFKC'),
  );
}
