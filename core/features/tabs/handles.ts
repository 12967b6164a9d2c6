import { refuse } from '@/core/basics/commands/command';
import { cleanText } from '@/core/basics/text/cleanText';
import type { LinkedApp } from './records';

export const HANDLE_SIGNS: Record<LinkedApp, string> = { venmo: '@', cashapp: '$' };
export const HANDLE_NAMES: Record<LinkedApp, string> = { venmo: 'Venmo username', cashapp: 'Cashtag' };

const RULES: Record<LinkedApp, { link: RegExp; shape: RegExp; message: string }> = {
  venmo: {
    link: /^(?:https?:\/\/)?(?:www\.|account\.)?venmo\.com\/(?:u\/)?(?!code\b)([^/?#]*)/,
    shape: /^[a-z0-9_-]{5,30}$/,
    message: 'A Venmo username is 5 to 30 letters, numbers, hyphens or underscores.',
  },
  cashapp: {
    link: /^(?:https?:\/\/)?(?:www\.)?cash\.app\/(?:%24)?([^/?#]*)/,
    shape: /^(?=.*[a-z])[a-z0-9_-]{1,20}$/,
    message: 'A Cashtag is up to 20 letters and numbers, with at least one letter.',
  },
};

const tidy = (typed: string): string => cleanText(typed).replace(/ /g, '').toLowerCase();

/** The handle in what was typed or in a pasted profile link, if there is one. */
export function parseHandle(app: LinkedApp, typed: string): string | null {
  const { link, shape } = RULES[app];
  const text = tidy(typed);
  const handle = (link.exec(text)?.[1] ?? text).replace(/^[@$]+/, '');
  return shape.test(handle) ? handle : null;
}

/** Nothing typed is null. Anything else that is not a handle is refused. */
export function readHandle(app: LinkedApp, typed: string, field: string): string | null {
  return tidy(typed) === '' ? null : (parseHandle(app, typed) ?? refuse(field, RULES[app].message));
}
