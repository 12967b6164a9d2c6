import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const SCRIPTS = '_expo/static/js/web';

/**
 * Metro makes a file for each `import()`, and has the page load whatever two of them share before it starts.
 * Joining them all into one second script keeps that off Home's path, and gets every screen in one request.
 */
function joinLaterScripts(webDir) {
  const page = join(webDir, 'index.html');
  const html = readFileSync(page, 'utf8').replace(/<script src="[^"]*\/__common-[^>]*><\/script>/, '');
  const later = readdirSync(join(webDir, SCRIPTS))
    .filter((name) => name.endsWith('.js') && !html.includes(name))
    .map((name) => join(webDir, SCRIPTS, name));

  const code = later.map((file) => readFileSync(file, 'utf8')).join('\n');
  const path = `${SCRIPTS}/second-${createHash('md5').update(code).digest('hex')}.js`;
  later.forEach((file) => rmSync(file));
  writeFileSync(join(webDir, path), code);
  writeFileSync(page, html.replace('</head>', `<meta name="second-script" content="/${path}"></head>`));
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
  joinLaterScripts(webDir);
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
