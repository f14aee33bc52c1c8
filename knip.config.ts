import type { KnipConfig } from 'knip';

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      // The fan-out benchmark starts its baseline in a process of its own.
      entry: ['bench/fanout/socket-io-server.ts'],
      playwright: { config: 'e2e/playwright.config.ts', entry: 'e2e/**/*.spec.ts' },
    },
    'packages/core': { includeEntryExports: true },
    'apps/server': { entry: ['src/database/migrations/*.ts'] },
    'apps/mobile': {
      // Metro selects a platform's file by its suffix.
      entry: ['src/**/*.{web,android,ios}.{ts,tsx}'],
      // Metro and jest-expo load it with no Babel configuration file.
      ignoreDependencies: ['babel-preset-expo'],
    },
  },
} satisfies KnipConfig;
