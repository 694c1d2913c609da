import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Imports point one way: `files` may not reach for any of the `banned` patterns. */
const layer = (files, banned, message) => ({
  files,
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [{ group: banned, message }] }],
  },
});

// Schemas pull in zod, which stays off the phone.
const appLayer = (folders, banned, message) =>
  layer(
    folders.map((folder) => `app/src/${folder}/**`),
    [...banned.map((name) => `**/${name}/**`), '@reply-coach/core/schemas'],
    message,
  );

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'app/public', 'test-results']),
  { files: ['app/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },

  layer(['core/**'], ['node:*', 'react*', '**/server/**', '**/app/**'], 'Core is pure and does no I/O.'),
  layer(['server/src/ai/**'], ['**/features/**'], 'Features use the pipeline, never the reverse.'),
  layer(['server/src/db/**'], ['**/features/**', '**/ai/**'], 'The database knows no feature.'),
  layer(['server/src/features/**'], ['**/routes.ts', '**/launcher/**'], 'Only the API mounts routes.'),

  appLayer(['screens', 'components', 'navigation'], ['services'], 'Screens reach services through hooks.'),
  appLayer(['components'], ['screens', 'services'], 'Components know no screen and no service.'),
  appLayer(['screens/*/hooks'], [], 'Import types from @reply-coach/core instead.'),
  appLayer(['hooks', 'contexts'], ['screens'], 'Hooks know no screen.'),
  appLayer(
    ['services', 'theme'],
    ['screens', 'components', 'hooks', 'contexts'],
    'This layer is the lowest.',
  ),
);
