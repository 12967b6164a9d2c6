export const NAME_LIMIT = 80;

// Control characters and lone surrogates arrive by paste, and PostgreSQL cannot store all of them.
const UNPRINTABLE = /[\u0000-\u001f\u007f\u200b\u202a-\u202e\ufeff\ud800-\udfff]/gu;

// Putting stacked accents in order takes quadratic time. Unicode holds that no language stacks more than 30.
const OVERSTACKED = /(\p{M}{30})\p{M}+/gu;

// A lone plain space is left alone, so most text is not copied.
const ODD_SPACING = /\s{2,}|[^\S ]/g;

/** One line, as the user meant it. */
export function cleanText(typed: string): string {
  return typed
    .replace(UNPRINTABLE, ' ')
    .replace(OVERSTACKED, '$1')
    .replace(ODD_SPACING, ' ')
    .trim()
    .normalize('NFC');
}

/** What two spellings share when they differ only by case, accents, apostrophes or spacing. */
export function foldText(typed: string): string {
  return cleanText(typed)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘`]/g, '')
    .toLowerCase();
}
