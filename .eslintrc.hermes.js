// What the browser preview and Jest have, and a phone lacks. `lib` in tsconfig.json already excludes
// the methods that are newer than ES2022, but @types/node declares the rest of these.
const message = 'React Native on Hermes does not have this.';

const missingGlobals = [
  'Atomics',
  'BroadcastChannel',
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'MessageChannel',
  'navigator',
  'sessionStorage',
  'SharedArrayBuffer',
  'WebAssembly',
  'window',
];
const missingIntlClasses = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];
// formatToParts exists, but its parts differ between iOS and Android.
const missingMethods = ['formatRange', 'formatToParts', 'throwIfAborted'];

module.exports = {
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['__tests__/**', 'bench/**', 'dev/**', 'e2e/**', 'simulation/**', 'test/**'],
      rules: {
        'no-restricted-globals': ['error', ...missingGlobals.map(name => ({ name, message }))],
        'no-restricted-properties': [
          'error',
          ...missingIntlClasses.map(property => ({ object: 'Intl', property, message })),
          ...missingMethods.map(property => ({ property, message })),
        ],
        // A browser shows text that is outside <Text>. A phone does not.
        'react-native/no-raw-text': ['error', { skip: ['AppText', 'SvgText'] }],
      },
    },
  ],
};
