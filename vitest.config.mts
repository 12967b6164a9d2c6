import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: [{ find: /^@\//, replacement: fileURLToPath(new URL('.', import.meta.url)) }] },
  test: {
    include: ['**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dist/**', 'ios/**', 'android/**'],
    setupFiles: ['scripts/testing/seedProperties.mjs'],
    // The embedded database takes many seconds to start on a slow, busy machine.
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
