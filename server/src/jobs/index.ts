import type { Ports } from '../ports';
import { coalesce } from '@island-ride/core/tasks';

/**
 * Background work. A job reads what is due from the database and keeps nothing between runs, so a
 * restart or a second process changes nothing, and a failed run is simply left to the next.
 */
export interface Jobs {
  /** Runs now and then at an interval. Returns a function that asks for an extra run. */
  repeat: (name: string, interval: number, task: () => unknown) => () => void;
  /** Resolves when no job is running. */
  idle: () => Promise<void>;
  stop: () => Promise<void>;
}

export function createJobs({ clock, log }: Pick<Ports, 'clock' | 'log'>): Jobs {
  const cancels: (() => void)[] = [];
  const running = new Set<Promise<void>>();
  let stopped = false;

  async function idle(): Promise<void> {
    while (running.size > 0) await Promise.all(running);
  }

  return {
    repeat(name, interval, task) {
      const start = coalesce(async () => {
        try {
          if (!stopped) await task();
        } catch (err) {
          log.error({ err, job: name }, 'A job failed');
        }
      });
      async function run(): Promise<void> {
        const thisRun = start();
        running.add(thisRun);
        await thisRun;
        running.delete(thisRun);
      }
      cancels.push(clock.every(interval, run));
      void run();
      return () => void run();
    },
    idle,
    async stop() {
      stopped = true;
      for (const cancel of cancels) cancel();
      await idle();
    },
  };
}
