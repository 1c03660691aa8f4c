/** Packages that ship only ES modules, or source that needs Babel. */
const COMPILED = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@op-engineering',
  '@notifee',
  'standard-navigation',
  '@noble',
  'jose',
  'openid-client',
  'oauth4webapi',
  'oauth2-mock-server',
  'is-plain-obj',
  'cookie',
  'content-disposition',
  'uuid',
  'fastify-type-provider-zod',
];
const transformIgnorePatterns = [`node_modules/(?!(.*/node_modules/)?(${COMPILED.join('|')})/)`];
const SQLITE_ERRORS = '<rootDir>/test/support/sqliteErrors.js';
const modulePathIgnorePatterns = ['<rootDir>/(dist|.cache)/'];

/** Renders components with one system's files of React Native and its libraries. */
const phone = (os, folders) => ({
  displayName: os,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: os, platforms: [os, 'native']},
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', SQLITE_ERRORS],
  // As Metro does. In the package's CommonJS build, worklets capture all of react-native.
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
  testMatch: [`<rootDir>/${folders}/*.test.tsx`],
  transformIgnorePatterns,
  modulePathIgnorePatterns,
});

module.exports = {
  globalSetup: '<rootDir>/test/support/buildCatalogues.ts',
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      setupFiles: [SQLITE_ERRORS],
      testMatch: ['<rootDir>/{src,server,scripts,test}/**/*.test.ts'],
      transform: {
        '\\.(ts|m?js)$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', {targets: {node: 'current'}}],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns,
      modulePathIgnorePatterns,
    },
    phone('ios', '{src,test}/**'),
    phone('android', 'test/phone'),
  ],
};
