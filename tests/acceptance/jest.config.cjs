const preset = require('jest-expo/jest-preset');

const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
// Jest's own loader has no `import()`, which the lazy screens use.
const transform = [
  babelJest,
  { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
];

const ES_MODULES = 'arktype|cheap-ruler|mobx|lucide-react-native|sonner-native';
/** These need nothing of Expo's Babel preset, and esbuild compiles them many times faster. */
const PLAIN =
  '/node_modules/(@react-navigation|arktype|mobx|lucide-react-native|' +
  'react-native-(gesture-handler|reanimated|screens|svg|worklets))/.*\\.m?[jt]sx?$';

module.exports = {
  preset: 'jest-expo',
  globalSetup: '<rootDir>/support/beforeRun.cjs',
  globalTeardown: '<rootDir>/support/afterRun.cjs',
  testEnvironment: '<rootDir>/support/environment.cjs',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/support/setup.ts'],
  transform: {
    [PLAIN]: '<rootDir>/support/esbuild.cjs',
    '\\.[jt]sx?$': transform,
    '\\.mjs$': transform,
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
  // A global is slow to look up in Jest's sandbox, unless it is named here.
  sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set'],
  testTimeout: 90_000,
};
