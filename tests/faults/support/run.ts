import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@island-ride/core/time';

export const IS_LONG = process.env.FAULTS === 'long';
export const SEED = process.env.FAULTS_SEED ?? '1';

/** Each name has its own seeded sequence, so one actor's timing does not shift another's choices. */
export function diceFor(name) {
  let throws = 0;
  const roll = () =>
    createHash('sha256').update(`${SEED} ${name} ${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least, most) => least + Math.floor(roll() * (most - least + 1));
  return {
    between,
    chance: (odds) => roll() < odds,
    pick: (choices) => choices[between(0, choices.length - 1)],
  };
}

const TICK = 50;
const BETWEEN_TRIES = 250;

/**
 * Tries `check` until it passes, for 10 s. They are counted in ticks, so the time that a busy
 * machine gives to other programs is not held against the server.
 */
export async function withinTenSeconds(check) {
  let failure = new Error('The first try was never answered');
  let passed, trying;
  for (let waited = 0; waited < 10 * SECOND; waited += TICK) {
    trying ??= Promise.resolve()
      .then(check)
      .then(
        (result) => (passed = { result }),
        async (error) => {
          failure = error;
          await sleep(BETWEEN_TRIES);
          trying = undefined;
        },
      );
    await sleep(TICK);
    if (passed) return passed.result;
  }
  throw failure;
}
