import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

// Vitest needs this to print a failure, and Node 20 lacks it.
Map.groupBy ??= (items, keyOf) =>
  [...items].reduce(
    (groups, item) => groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]),
    new Map(),
  );

/** Vitest guesses a file's time from its size, and would leave these to finish alone at the end. */
const SLOW = /\/(devEntry|breakage)\.test\.ts$/;

class SlowestFirst extends BaseSequencer {
  async sort(files) {
    const isSlow = ({ moduleId }) => SLOW.test(moduleId);
    return (await super.sort(files)).toSorted((a, b) => isSlow(b) - isSlow(a));
  }
}

const SHARED = {
  isolate: false,
  execArgv: ['--max-semi-space-size=128'],
  hookTimeout: 60_000,
  expect: { poll: { timeout: 30_000 } },
};

export default defineConfig({
  test: {
    // Each test runs a server with a pool of its own, and PostgreSQL allows 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
    sequence: { sequencer: SlowestFirst },
    globalSetup: 'tests/support/databases.ts',
    projects: [
      {
        test: {
          ...SHARED,
          name: 'source',
          include: ['{core,server,app}/src/**/*.test.ts', 'tests/{api,faults}/**/*.test.ts'],
          globalSetup: 'tests/faults/support/build.ts',
          testTimeout: 60_000,
        },
      },
      {
        test: {
          ...SHARED,
          name: 'built',
          include: ['tests/{browser,release}/**/*.test.ts'],
          globalSetup: 'tests/support/build.ts',
          testTimeout: 180_000,
        },
      },
    ],
  },
});
