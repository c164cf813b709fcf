import { every } from '@island-ride/app/src/api';
import { FIX_INTERVAL } from '@island-ride/core/drivers';
import { fakePermission } from './fakePhone';

const services = new Set();

afterEach(async () => {
  for (const service of services) await service.stop();
  services.clear();
});

const readingOf = async ({ gps, clock }) => ({
  ...(await gps.current()),
  time: clock.now(),
  accuracy: 5,
});

function fakeAlarm() {
  const alarm = {
    isRinging: false,
    ring: jest.fn(() => {
      alarm.isRinging = true;
      return () => void (alarm.isRinging = false);
    }),
    chime: jest.fn(),
  };
  return alarm;
}

/** Readings come for as long as the app watches, as in a browser. */
export function fakeDuty({ gps, clock }) {
  return {
    alarm: fakeAlarm(),
    dutyLocation: {
      ...fakePermission(),
      watch(listener) {
        const report = async () => listener(await readingOf({ gps, clock }));
        void report();
        return every(clock, FIX_INTERVAL, report);
      },
    },
  };
}

/** Readings come from a service of the system's, which outlives the app's screens. */
export function fakeBackgroundLocation({ location: gps, clock }, permission) {
  let listener, takeUnwatched, stopTimer;
  async function report() {
    const reading = await readingOf({ gps, clock });
    if (listener) listener(reading);
    else await takeUnwatched([reading]);
  }
  const service = {
    isRunning: false,
    async start() {
      await service.stop();
      service.isRunning = true;
      stopTimer = every(clock, FIX_INTERVAL, report);
      await report();
    },
    async stop() {
      service.isRunning = false;
      stopTimer?.();
    },
    onUnwatched: (handler) => void (takeUnwatched = handler),
  };
  services.add(service);
  return {
    ...fakePermission(permission),
    service,
    watch(next) {
      listener = next;
      return () => void (listener = undefined);
    },
  };
}
