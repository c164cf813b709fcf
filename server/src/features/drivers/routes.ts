import type { Contract } from '@island-ride/core/api';
import type { Driver, DriverAtWork } from '@island-ride/core/drivers';
import { MINUTE } from '@island-ride/core/time';
import { change } from '../../change';
import type { Handlers } from '../../http';
import { accountChanged } from '../../realtime';
import type { Services } from '../../services';
import { applyToDrive, type ReadWork } from './applications';
import { setLockedOutDriversOffline, setOnline } from './availability';
import { readDriver } from './drivers';

export function startDrivers(
  services: Services,
  { readWork }: { readWork: ReadWork },
): Handlers<Contract['drivers']> {
  const { db, bus, clock, jobs } = services;
  bus.on(
    accountChanged,
    jobs.repeat('set locked-out drivers offline', MINUTE, () =>
      change(services, setLockedOutDriversOffline),
    ),
  );

  async function withWork(driver: Driver): Promise<DriverAtWork> {
    return { ...driver, ...(await readWork({ db, now: clock.now() }, driver.userId)) };
  }

  return {
    register: ({ caller, input }) =>
      change(services, (tx) => applyToDrive(tx, caller.id, input, readWork)).then(withWork),
    application: async ({ caller }) => ({
      status: caller.hasAppliedToDrive ? (await readDriver(db, caller.id)).status : null,
    }),
    me: ({ caller }) => readDriver(db, caller.id).then(withWork),
    setOnline: ({ caller, input }) =>
      change(services, (tx) => setOnline(tx, caller, input.online)).then(withWork),
  };
}
