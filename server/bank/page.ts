import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { PALETTES, type Palette } from '@/core/basics/look/palette';

const colours = ({ page, card, border, text, muted, tint, primary, onPrimary }: Palette): string =>
  Object.entries({ page, card, border, text, muted, tint, primary, onPrimary })
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');

const STYLE = `
  :root { color-scheme: light dark; ${colours(PALETTES.light)} }
  @media (prefers-color-scheme: dark) { :root { ${colours(PALETTES.dark)} } }
  body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.45 system-ui, sans-serif }
  main { max-width: 400px; margin: 0 auto; padding: 48px 20px }
  h1 { margin: 0; font-size: 1.6rem; letter-spacing: -0.02em }
  p { color: var(--muted) }
  ul { margin: 24px 0; padding: 0; list-style: none; border: 1px solid var(--border); border-radius: 16px; background: var(--card) }
  li { padding: 16px; font-weight: 600 }
  li + li { border-top: 1px solid var(--border) }
  button { width: 100%; min-height: 54px; border: 0; border-radius: 16px; background: var(--primary); color: var(--onPrimary); font: inherit; font-weight: 600; cursor: pointer }
  button:active { opacity: 0.8 }`;

const CLOSE = 'window.close()';
const allowed = (source: string): string =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

// It has no form-action, which would stop a form from ending at the app's own address.
const POLICY = `default-src 'none'; style-src ${allowed(STYLE)}; script-src ${allowed(CLOSE)}; frame-ancestors 'none'`;

/** A page for the browser that the app opens. `title` and `html` are not escaped: give it no outside text. */
export function sendPage(
  reply: FastifyReply,
  title: string,
  html: string,
  { closes = false } = {},
): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('content-security-policy', POLICY)
    .send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<main><h1>${title}</h1>${html}</main>
${closes ? `<script>${CLOSE}</script>` : ''}
</html>`);
}
