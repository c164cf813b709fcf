import { onTestFailed, onTestFinished, test as base } from 'vitest';
import { startWorld } from './world';

const ERROR_LEVEL = 50;

/** A world that lasts until the current test ends. */
export async function worldForTest(options) {
  const world = await startWorld(options);
  onTestFinished(() => world.close());
  onTestFailed(() => {
    for (const { level, err } of world.logs) if (level >= ERROR_LEVEL) console.error(err?.stack);
  });
  return world;
}

export const test = base.extend({
  world: async ({ task: _task }, provide) => provide(await worldForTest()),
});

/** The code with which a call is refused, or "OK". */
export function outcome(call) {
  return call.then(
    () => 'OK',
    (error) => error.code ?? Promise.reject(error),
  );
}

/** How many of the calls ended each way: `{ OK: 1, OFFER_GONE: 4 }`. */
export async function tally(calls) {
  const counts = {};
  for (const code of await Promise.all(calls.map(outcome))) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

export function many(count, make) {
  return Array.from({ length: count }, (_, index) => make(index));
}
