import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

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

/** Adds the service worker that opens the app with no network, and compresses the files. */
export async function packWeb(webDir) {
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
