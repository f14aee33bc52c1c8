import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['apps/server/test/s3/*.test.ts'], testTimeout: 120_000, hookTimeout: 120_000 },
});
