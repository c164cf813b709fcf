import { defineConfig } from 'vitest/config';

// Vitest needs this to print a failure, and Node 20 lacks it.
Map.groupBy ??= (items, keyOf) =>
  [...items].reduce(
    (groups, item) => groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]),
    new Map(),
  );

export default defineConfig({
  test: {
    // Each test runs a server with a pool of its own, and PostgreSQL allows 100 connections.
    maxWorkers: 3,
    globalSetup: 'tests/support/databases.ts',
    projects: [
      {
        test: {
          name: 'source',
          include: ['{core,server,app}/src/**/*.test.ts', 'tests/{api,faults}/**/*.test.ts'],
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'built',
          include: ['tests/{browser,release}/**/*.test.ts'],
          globalSetup: 'tests/support/build.ts',
          isolate: false,
          testTimeout: 180_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
