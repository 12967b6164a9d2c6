import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { splitScript } from './splitScript.mjs';

const SCRIPTS = '_expo/static/js/web';

/** With the main thread, this fills the four cores that most phones have. */
const PIECES = 3;

function writeScript(webDir, name, code) {
  const path = `/${SCRIPTS}/${name}-${createHash('md5').update(code).digest('hex')}.js`;
  writeFileSync(join(webDir, path), code);
  return path;
}

function splitFirstScript(webDir, html) {
  return html.replace(/<script src="([^"]*\/index-[^"]*)"[^>]*><\/script>/, (_tag, path) => {
    const pieces = splitScript(readFileSync(join(webDir, path), 'utf8'), PIECES);
    rmSync(join(webDir, path));
    return pieces
      .map((code) => `<script src="${writeScript(webDir, 'first', code)}" defer></script>`)
      .join('');
  });
}

/** The app asks for its fonts only as it first draws, and shows no text without them. The icons can follow. */
function preloadFonts(webDir, html) {
  const links = readdirSync(webDir, { recursive: true })
    .filter((name) => /Inter_.*\.ttf$/.test(name))
    .map((name) => `/${name.replaceAll(sep, '/')}`)
    .map((href) => `<link rel="preload" as="font" crossorigin fetchpriority="low" href="${href}">`);
  return html.replace('</body>', `${links.join('')}</body>`);
}

/**
 * Metro makes a file for each `import()`, and has the page load whatever two of them share before it starts.
 * Joining them all into one second script keeps that off Home's path, and gets every screen in one request.
 */
function joinLaterScripts(webDir, page) {
  const html = page.replace(/<script src="[^"]*\/__common-[^>]*><\/script>/, '');
  const later = readdirSync(join(webDir, SCRIPTS))
    .filter((name) => name.endsWith('.js') && !html.includes(name))
    .map((name) => join(webDir, SCRIPTS, name));

  const code = later.map((file) => readFileSync(file, 'utf8')).join('\n');
  later.forEach((file) => rmSync(file));
  const path = writeScript(webDir, 'second', code);
  return html.replace('</head>', `<meta name="second-script" content="${path}"></head>`);
}

// The highest level takes ten times as long, for a tenth less.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Stores each script and font compressed, so that the server does not do it for every request. */
export async function compressFiles(webDir) {
  const files = readdirSync(webDir, { recursive: true }).filter((name) => /\.(js|ttf)$/.test(name));
  await Promise.all(
    files.map(async (name) => {
      const file = join(webDir, name);
      const bytes = readFileSync(file);
      writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
      writeFileSync(`${file}.gz`, await promisify(gzip)(bytes));
    }),
  );
}

export async function packWeb(webDir) {
  const page = join(webDir, 'index.html');
  const steps = [joinLaterScripts, splitFirstScript, preloadFonts];
  writeFileSync(
    page,
    steps.reduce((html, step) => step(webDir, html), readFileSync(page, 'utf8')),
  );
  const { generateSW } = await import('workbox-build');
  await generateSW({
    swDest: join(webDir, 'service-worker.js'),
    globDirectory: webDir,
    globPatterns: ['**/*.{html,js,ttf,png,ico}'],
    // Fonts are exported under assets/node_modules, which is ignored by default.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|auth|sync|health)\b/],
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
  await compressFiles(webDir);
}
