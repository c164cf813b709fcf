import { SECOND } from '@island-ride/core/time';
import type { Clock, Stop } from '../ports';

/** How often the app asks for news where nothing can tell it. */
export const POLL_INTERVAL = 15 * SECOND;

export function every(clock: Clock, interval: number, task: () => void): Stop {
  let stop = clock.after(interval, function tick() {
    stop = clock.after(interval, tick);
    task();
  });
  return () => stop();
}
