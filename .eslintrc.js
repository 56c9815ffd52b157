const { dependencies, devDependencies } = require('./package.json');

const packageNames = ['node:*', 'zod', ...Object.keys({ ...dependencies, ...devDependencies })];
const testFiles = ['__tests__/**', 'bench/**', 'test/**', 'e2e/**', 'simulation/**'];

const noStandIns = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Stand-ins are passed in by a dev entry, and never imported by the app.',
};
const noUiLibraries = {
  group: ['@rneui/*', 'react-native-modal'],
  message: 'Use the wrappers in components/.',
};
const noBrokenRneuiComponents = {
  group: ['@rneui/*'],
  importNames: ['Image', 'Avatar', 'Tile', 'SpeedDial', 'TabView'],
  message: 'These use absoluteFillObject, which React Native no longer has.',
};
const noDeferredRendering = {
  group: ['react'],
  importNames: ['useDeferredValue', 'useTransition', 'startTransition'],
  message: 'FlashList mutates its state during render, and crashes after a discarded render.',
};

function forbidDirectories(...directoryNames) {
  return {
    group: directoryNames.map(name => `**/${name}/**`),
    allowTypeImports: true,
    message: 'Imports point one way: screens → components, store, services → platform, domain.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [noStandIns, ...patterns] },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: ['@react-native', './.eslintrc.hermes.js'],
  ignorePatterns: ['server/', 'build/', 'test-results/', 'services/apiTypes.ts'],
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    { files: ['*.mjs'], parserOptions: { sourceType: 'module', ecmaVersion: 2022 } },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: testFiles,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          // A style factory's type is its StyleSheet.
          { allowExpressions: true, allowedNames: ['createStyles', 'createFieldBoxStyles'] },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        // Shadowing is how a memoized component keeps its display name.
        '@typescript-eslint/no-shadow': 'off',
      },
    },
    restrictImports(['./*.ts', './*.tsx']),
    restrictImports(['screens/**', 'navigation/**'], noUiLibraries, noDeferredRendering),
    restrictImports(
      ['components/**', 'hooks/**'],
      noBrokenRneuiComponents,
      forbidDirectories('screens'),
    ),
    restrictImports(
      ['store/**', 'services/**', 'utils/**', 'i18n/**', 'styles/**', 'constants/**'],
      noUiLibraries,
      forbidDirectories('screens', 'components'),
    ),
    restrictImports(
      ['platform/**', 'modules/**/*.ts'],
      noUiLibraries,
      forbidDirectories('screens', 'components', 'store', 'services'),
    ),
    restrictImports(
      ['domain/**/*.ts'],
      { group: packageNames, message: 'domain/ has no dependencies.' },
      forbidDirectories('screens', 'components', 'store', 'services', 'platform', 'utils', 'i18n'),
    ),
  ],
};
