import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    // The app's *.test.tsx files need a phone runtime and belong to jest-expo.
    include: ['{apps,packages}/*/{src,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.service.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
