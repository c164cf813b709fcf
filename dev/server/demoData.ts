import { atIslandTime, DAY, islandDay, later, millis } from '@island-ride/core/time';
import { createServer } from '@island-ride/server/createServer';
import type { Clock, Ports } from '@island-ride/server/ports';
import { accountChanged } from '@island-ride/server/realtime/index';
import type { Settings } from '@island-ride/server/settings';
import { STORIES } from '../demo/stories';
import { HISTORY_DAYS, type Stage } from '../demo/story';
import { addCast } from './demoCast';
import { LOOPBACK } from './settings';
import { createMailbox, createPushBox } from './standIns';

/** Plays every story into an empty database, on a server of its own that lives in the past. */
export async function loadDemoData(ports: Ports, settings: Settings): Promise<void> {
  const present = ports.clock.now();
  const day: Stage['day'] = (fromToday, time) =>
    atIslandTime(islandDay(later(present, fromToday * DAY)), time);
  let time = millis(day(-HISTORY_DAYS - 1, '09:00'));
  const repeating = new Set<() => Promise<void>>();
  const clock: Clock = {
    now: () => new Date(time),
    every(_interval, task) {
      repeating.add(task);
      return () => repeating.delete(task);
    },
  };

  const { http, services } = await createServer(
    { ...ports, clock, mail: createMailbox(), push: createPushBox() },
    settings,
  );
  const cast = await addCast({ services, url: await http.listen({ host: LOOPBACK, port: 0 }) });
  const scenes: { due: number; play: () => Promise<unknown> }[] = [];
  const stage: Stage = {
    ...cast,
    present,
    day,
    now: clock.now,
    at(moment, play) {
      if (millis(moment) < millis(present)) scenes.push({ due: millis(moment), play });
      scenes.sort((a, b) => a.due - b.due);
    },
    async pass(duration) {
      await services.jobs.idle();
      time += duration;
    },
  };

  for (const story of STORIES) await story(stage);
  // Reading each evening leaves only today's news unread, and keeps the operator's session alive.
  const readers = [cast.rider, cast.driver, cast.operator];
  for (let fromToday = -HISTORY_DAYS; fromToday < 0; fromToday += 1) {
    stage.at(day(fromToday, '22:00'), () => {
      // No job runs to empty the server's memory of sessions, and one that it remembers is not renewed.
      services.bus.signal(accountChanged, { userId: cast.operator.id });
      return Promise.all(readers.map(({ api }) => api.notifications.readAll({})));
    });
  }
  for (let scene = scenes.shift(); scene; scene = scenes.shift()) {
    await stage.pass(Math.max(scene.due - time, 0));
    await scene.play();
  }
  // Repeating jobs run once, at the end, so that the history's mail is not left for the real server.
  await stage.pass(millis(present) - time);
  for (const task of repeating) await task();
  await services.jobs.idle();
  await http.close();
}
