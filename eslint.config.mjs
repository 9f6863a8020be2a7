import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

// A layer imports only from the layers after it, type-only imports aside.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'sync',
  'features',
  'services',
  'adapters',
  'domain',
  'utils',
  'locales',
  'theme',
];
const SCREEN_AREAS = readdirSync(new URL('src/screens', import.meta.url));
const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'benchmarks/**',
  'dev/testing/**',
  'e2e/**',
  'playwright.config.ts',
];
const DEVICE_LIBRARIES = [
  '@env',
  '@dr.pogodin/react-native-fs',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  'react-native-background-fetch',
  'react-native-bluetooth-classic',
  'react-native-camera-kit',
  'react-native-html-to-pdf',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-share',
  'react-native-tcp-socket',
  'react-native-view-shot',
];

function restrictImports(files, directories, libraries = DEVICE_LIBRARIES) {
  const directoryPattern = {
    regex: `^(\\.\\./|\\./src/)+(${[...directories, 'adapters', 'dev'].join('|')})(/|$)`,
    allowTypeImports: true,
    message: 'This import points against the direction in docs/architecture.md.',
  };
  const libraryPatterns = libraries.map(library => ({
    group: [library],
    message: 'Only src/adapters imports device libraries.',
  }));
  const patterns = [directoryPattern, ...libraryPatterns];
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['android', 'ios', 'server', '**/build', 'src/services/generated'] },
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXExpressionContainer > Literal[value=" "]',
          message: 'A space between elements is text, which React Native allows only inside Text.',
        },
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports('App.tsx', []),
  LAYERS.map((layer, index) =>
    restrictImports(
      `src/${layer}/**/*.{ts,tsx}`,
      LAYERS.slice(0, index),
      layer === 'adapters' ? ['@env'] : DEVICE_LIBRARIES,
    ),
  ),
  SCREEN_AREAS.map(area =>
    restrictImports(`src/screens/${area}/**/*.{ts,tsx}`, [
      'navigation',
      ...SCREEN_AREAS.filter(other => other !== area && other !== 'shared'),
    ]),
  ),
  {
    files: TEST_FILES,
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
);
