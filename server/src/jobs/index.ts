import { coalesce } from '@island-ride/core/tasks';
import type { Ports } from '../ports';

/**
 * Background work. A job reads what is due from the database and keeps nothing between runs, so a
 * restart or a second process changes nothing, and a failed run is simply left to the next.
 */
export interface Jobs {
  /** Runs at the start, and then at an interval. Returns a function that asks for an extra run. */
  repeat: (name: string, interval: number, task: () => unknown) => () => void;
  /** Runs once, with nobody waiting for it. It is for work that must leave nothing stored. */
  aside: (name: string, task: () => unknown) => void;
  /** Resolves when no job is running. */
  idle: () => Promise<void>;
  /** Runs once the server has had its last request, to store whatever still waits in memory. */
  atStop: (name: string, task: () => unknown) => void;
  stop: () => Promise<void>;
}

export function createJobs({ clock, log }: Pick<Ports, 'clock' | 'log'>): Jobs {
  const cancels: (() => void)[] = [];
  const running = new Set<Promise<void>>();
  const lastTasks = new Map<string, () => unknown>();
  let firstRuns = Promise.resolve();
  let stopped = false;

  async function attempt(name: string, task: () => unknown): Promise<void> {
    try {
      await task();
    } catch (err) {
      log.error({ err, job: name }, 'A job failed');
    }
  }

  async function track(run: Promise<void>): Promise<void> {
    running.add(run);
    await run;
    running.delete(run);
  }

  async function idle(): Promise<void> {
    while (running.size > 0) await Promise.all(running);
  }

  return {
    repeat(name, interval, task) {
      const start = coalesce(async () => {
        if (!stopped) await attempt(name, task);
      });
      const run = (): Promise<void> => track(start());
      cancels.push(clock.every(interval, run));
      // In turn: all at once, they would take every connection just as the phones reconnect.
      firstRuns = track(firstRuns.then(start));
      return () => void run();
    },
    aside: (name, task) => void track(attempt(name, task)),
    idle,
    atStop: (name, task) => void lastTasks.set(name, task),
    async stop() {
      stopped = true;
      for (const cancel of cancels) cancel();
      await idle();
      for (const [name, task] of lastTasks) await attempt(name, task);
    },
  };
}
