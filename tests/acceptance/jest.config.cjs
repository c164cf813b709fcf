const preset = require('jest-expo/jest-preset');

const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
// Jest's own loader has no `import()`, which the lazy screens use.
const transform = [
  babelJest,
  { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
];

const ES_MODULES = 'arktype|cheap-ruler|mobx|lucide-react-native|sonner-native';

module.exports = {
  preset: 'jest-expo',
  globalSetup: '<rootDir>/support/beforeRun.cjs',
  globalTeardown: '<rootDir>/support/afterRun.cjs',
  testEnvironment: '<rootDir>/support/environment.cjs',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/support/setup.ts'],
  transform: { '\\.[jt]sx?$': transform, '\\.mjs$': transform },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
  testTimeout: 90_000,
  // Vitest runs beside this, and a second worker would compile every module a second time.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1.5GB',
};
