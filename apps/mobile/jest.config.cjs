/**
 * `*.test.ts` holds platform-independent logic and runs once, as iOS. `*.test.tsx` renders screens
 * and `*.native.test.ts` calls native modules: both run on each platform.
 * `*.ios.test.ts(x)` and `*.android.test.ts(x)` run on that platform only.
 */
const path = require('node:path');

/** Packages that are published only as ES modules. */
const ES_MODULE_PACKAGES = [
  '@mapbox',
  '@maplibre',
  'cheap-ruler',
  'fast-check',
  'flatbush',
  'flatqueue',
  'kdbush',
  'pbf',
  'pure-rand',
  'supercluster',
  'tinyqueue',
];

const lucideDirectory = path.resolve(__dirname, '../../node_modules/lucide-react-native');

function createProject(platform, testPatterns) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    roots: ['<rootDir>/test'],
    testMatch: testPatterns,
    setupFiles: ['<rootDir>/test/support/setup.ts'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': `${lucideDirectory}/dist/cjs/icons/$1.js`,
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  // With an empty cache, a file's first test also transforms React Native's lazy modules.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['**/*.test.ts?(x)', '!**/*.android.test.*']),
    createProject('android', [
      '**/*.test.tsx',
      '**/*.@(android|native).test.ts',
      '!**/*.ios.test.*',
    ]),
  ],
};
