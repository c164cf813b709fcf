import { every } from '@island-ride/app/src/api';
import { FIX_INTERVAL } from '@island-ride/core/drivers';
import { fakePermission } from './fakePhone';

export function fakeDuty({ gps, clock }) {
  return {
    alarm: { ring: jest.fn(() => () => undefined), chime: jest.fn() },
    dutyLocation: {
      ...fakePermission(),
      watch(listener) {
        const report = async () =>
          listener({ ...(await gps.current()), time: clock.now(), accuracy: 5 });
        void report();
        return every(clock, FIX_INTERVAL, report);
      },
    },
  };
}
