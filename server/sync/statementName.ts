/** Each connection keeps a named statement's plan for good. The everyday shapes are few, and come first. */
const MOST_NAMES = 200;

const names = new Map<string, string>();

/** A name under which to prepare a statement of this shape, as planning one takes longer than running it. */
export function statementName(shape: string): string {
  if (!names.has(shape) && names.size < MOST_NAMES) names.set(shape, `sync ${names.size}`);
  return names.get(shape) ?? '';
}
