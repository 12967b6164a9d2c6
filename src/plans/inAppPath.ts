/** `next` comes from a link that anyone can write, so only a plain path within the app is followed. */
export function inAppPath(next: unknown): string | null {
  return typeof next === 'string' && /^(\/|(\/[\w-]+)+)$/.test(next) ? next : null;
}
