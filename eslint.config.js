import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const developmentImports = {
  regex: '^\\.\\.?/(.*/)?(dev|test|e2e|bench)/',
  message: 'src/ must not import dev/, test/, e2e/ or bench/. Pass fakes in from an entry point.',
};
const applicationImports = {
  regex: '^@traffic/(server|mobile)|(^|/)(server|mobile)/(src|dev|test)/',
  message: 'Applications share code only through @traffic/core.',
};
const platformImports = {
  regex: '^(node:|react|expo|@expo/)',
  message: 'packages/core must not depend on Node, React or Expo APIs.',
};
const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig(
  globalIgnores([
    '**/{dist,var,public,.expo,test-results,playwright-report}/',
    'apps/mobile/{ios,android}/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.cjs', 'apps/mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [
      '{apps,packages}/*/{src,dev}/**/*.{ts,tsx}',
      'apps/mobile/*.{ts,tsx}',
      'apps/mobile/config/*.ts',
      'bench/**/*.ts',
    ],
    ignores: ['**/*.test.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      eqeqeq: 'error',
    },
  },
  { files: ['apps/mobile/{src,dev}/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  {
    files: ['apps/*/src/**', 'apps/mobile/index*'],
    rules: {
      ...restrictImports(developmentImports, applicationImports),
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['packages/core/src/**'],
    rules: {
      ...restrictImports(developmentImports, applicationImports, platformImports),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time in as an argument.' },
        {
          object: 'Math',
          property: 'random',
          message: 'Pass the random source in as an argument.',
        },
      ],
    },
  },
);
