import { atIslandTime, islandDay } from '@island-ride/core/time';
import { createLog } from '@island-ride/server/adapters/log';
import { straightLineRouter } from '@island-ride/server/adapters/straightLineRouter';
import { createServer } from '@island-ride/server/createServer';
import { serveWebClient } from '@island-ride/server/http/index';
import type { Clock } from '@island-ride/server/ports';
import { loadDemoData } from '../server/demoData';
import type { Running } from '../server/people';
import { LOOPBACK } from '../server/settings';
import { createMailbox, createPushBox } from '../server/standIns';

export interface DemoIsland extends Running {
  now: () => Date;
  /** Moves the clock on, and runs the jobs that repeat within that time. */
  pass: (duration: number) => Promise<void>;
  close: () => Promise<void>;
}

/**
 * The built web client and the demo data. The clock stands at mid-morning, so that no offer runs
 * out while its picture is taken, and no extract is loaded, so that every machine draws one map.
 */
export async function startDemoIsland(databaseUrl: string, webClient: string): Promise<DemoIsland> {
  let time = atIslandTime(islandDay(new Date()), '10:00').getTime();
  const repeating = new Map<() => Promise<void>, number>();
  const clock: Clock = {
    now: () => new Date(time),
    every(interval, task) {
      repeating.set(task, interval);
      return () => repeating.delete(task);
    },
  };
  const ports = {
    clock,
    mail: createMailbox(),
    push: createPushBox(),
    log: createLog('warn'),
    router: straightLineRouter,
  };
  const settings = { databaseUrl, publicUrl: 'http://localhost', sessionSecret: 's'.repeat(32) };
  await loadDemoData(ports, settings);

  const { http, services } = await createServer(ports, settings);
  await serveWebClient(http, webClient);
  return {
    services,
    url: await http.listen({ host: LOOPBACK, port: 0 }),
    now: clock.now,
    async pass(duration) {
      await services.jobs.idle();
      time += duration;
      for (const [task, interval] of repeating) if (interval <= duration) await task();
    },
    close: () => http.close(),
  };
}
