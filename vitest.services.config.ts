import { defineConfig } from 'vitest/config';

// The API suite again, on PostgreSQL and S3, plus the tests that need those or a mail server.
export default defineConfig({
  test: {
    include: ['apps/server/{src,test}/**/*.test.ts'],
    // These use SQLite whatever else runs, or no database.
    exclude: ['**/crash.test.ts', '**/html/{clean,publish,read}.test.ts'],
    globalSetup: 'apps/server/test/services/setup.ts',
    setupFiles: 'apps/server/test/services/signatureClock.ts',
    testTimeout: 120_000,
    hookTimeout: 600_000,
  },
});
