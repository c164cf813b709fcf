import { isRefusal } from '@island-ride/core/api';
import { MINUTE } from '@island-ride/core/time';
import { Client } from '../../../api';
import type { Ports } from '../../../ports';
import { addFixes, followTrip } from './logbook';
import { Outbox } from './outbox';
import { toFix } from './toFix';

const DUTY_CHECK_INTERVAL = 2 * MINUTE;

/** With no answer, a driver in a dead spot is still on duty. */
async function isStillOnDuty({ api }: Client, outbox: Outbox): Promise<boolean> {
  try {
    const { online, rideId } = await api.drivers.me();
    await outbox.edit(followTrip(rideId));
    return online || rideId !== null;
  } catch (error) {
    return !isRefusal(error, 'NOT_SIGNED_IN', 'FORBIDDEN');
  }
}

/** Keeps fixes and steps going out when the system runs the app with no screen, and so no socket. */
export function reportWhileUnwatched(ports: Ports): void {
  const { service } = ports.dutyLocation;
  let checkedAt = 0;

  service?.onUnwatched(async (readings) => {
    // Made anew each time, since the account may have changed since the last.
    const client = new Client(ports);
    await Promise.all([client.session.restore(), client.serverClock.restore()]);
    if (!client.session.token) return service.stop();

    const outbox = new Outbox(client.api, ports.storage);
    await outbox.edit(addFixes(readings.map((reading) => toFix(reading, client))));
    await outbox.send();

    if (ports.clock.now() - checkedAt < DUTY_CHECK_INTERVAL) return;
    checkedAt = ports.clock.now();
    if (!(await isStillOnDuty(client, outbox))) await service.stop();
  });
}
