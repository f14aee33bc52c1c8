import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['packages/core/test/**/*.test.ts'], testTimeout: 60_000 } },
      {
        test: {
          name: 'server',
          include: ['apps/server/test/**/*.test.ts', 'bench/**/*.test.ts'],
          exclude: ['apps/server/test/s3/**'],
          globalSetup: ['apps/server/test/support/test-databases.ts'],
          // Each file has its own database and no module has state, so files can share imports.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
