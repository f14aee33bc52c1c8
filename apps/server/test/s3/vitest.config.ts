import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The server abandons a call to the photo store after 8 s.
  test: { include: ['apps/server/test/s3/*.test.ts'], testTimeout: 8000, hookTimeout: 120_000 },
});
