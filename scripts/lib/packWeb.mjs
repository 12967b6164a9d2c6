import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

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
}
