const reactNative = require('@react-native/eslint-config/flat');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Top to bottom: a folder may import from its own layer and from those below it. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components'],
  ['theme'],
  ['hooks', 'stores'],
  ['services'],
  ['database', 'platform'],
  ['domain'],
];

const NATIVE_MODULES = {
  regex:
    '^(@op-engineering|@notifee|@react-native-(clipboard|community|documents)|react-native-(fs|share|device-info|haptic-feedback|mmkv-storage|inappbrowser-reborn)$)',
  message: 'Reach native modules through src/platform, which has a browser twin for each.',
};
const OUTSIDE_THE_APP = {
  regex: '^(node:|(\\.\\./)+(server|web|bench|e2e|test)/)',
  message: 'The app runs on a phone: no Node or server code.',
};
const REACT = {
  regex: '^(react|zustand|@react|@tanstack)',
  message: 'This layer is shared with the server: no React and no native module.',
};

const importRules = LAYERS.flatMap((folders, depth) =>
  folders.map(folder => {
    const above = LAYERS.slice(0, depth).flat();
    const patterns = [OUTSIDE_THE_APP];
    if (above.length > 0) {
      patterns.push({
        regex: `^(\\.\\./)+(${above.join('|')})(/|$)`,
        message: `${folder}/ must not import from a layer above it.`,
      });
    }
    if (['screens', 'components'].includes(folder)) {
      patterns.push({
        regex: '^(\\.\\./)+database/',
        allowTypeImports: true,
        message: 'Reach the database through a hook.',
      });
    }
    if (folder !== 'platform') {
      patterns.push(NATIVE_MODULES);
    }
    if (['domain', 'database'].includes(folder)) {
      patterns.push(REACT);
    }
    return {
      files: [`src/${folder}/**/*.{ts,tsx}`],
      ignores: TESTS,
      rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
    };
  }),
);

const NOT_IN_HERMES = 'Hermes lacks this, though Node and Chromium have it.';

module.exports = [
  {ignores: ['android', 'ios', 'dist', 'data', '.cache', 'test-results', 'src/assets/generated']},
  // The preset's Flow rules for .js files do not apply: this project has no Flow.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
      'no-bitwise': 'off',
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {files: ['**/*.{ts,tsx}'], rules: {'@typescript-eslint/no-explicit-any': 'error'}},
  ...importRules,
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'crypto', 'Buffer', 'window', 'document'].map(
          name => ({name, message: NOT_IN_HERMES}),
        ),
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: NOT_IN_HERMES},
        {object: 'Object', property: 'groupBy', message: NOT_IN_HERMES},
        {object: 'Map', property: 'groupBy', message: NOT_IN_HERMES},
        ...['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'].map(property => ({
          object: 'Intl',
          property,
          message: NOT_IN_HERMES,
        })),
        {object: 'Math', property: 'random', message: 'Use secure randomness.'},
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|(rgb|hsl)a?\\()/]',
          message: 'Colours live in src/theme.',
        },
      ],
      'react-native/no-color-literals': 'error',
    },
  },
];
