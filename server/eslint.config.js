import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const browserGlobals = ['caches', 'document', 'fetch', 'navigator', 'Response', 'self', 'URL'];

export default defineConfig(
  { ignores: ['dist', 'src/db/schema.ts'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ['assets/**/*.js'],
    languageOptions: {
      globals: Object.fromEntries(browserGlobals.map(name => [name, 'readonly'])),
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/dev/*', '**/test/*'], message: 'src/ must not import dev/ or test/.' },
          ],
        },
      ],
    },
  },
);
