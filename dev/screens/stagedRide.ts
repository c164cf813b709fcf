import type { ApiClient } from '@island-ride/core/api';
import type { Point } from '@island-ride/core/places';
import type { NewRide } from '@island-ride/core/rides';
import { iso, MINUTE, SECOND } from '@island-ride/core/time';
import { DEMO_ACCOUNTS } from '../demo/cast';
import { ST_KITTS } from '../demo/places';
import { book } from '../demo/stories/rides';
import { signInAs } from '../server/people';
import type { Scene } from './shot';

const STEPS = ['accept', 'arrive', 'start', 'complete'] as const;
export type Step = 'book' | 'offer' | (typeof STEPS)[number];

/** A new ride of the demo rider and the demo driver, taken as far as `last`. */
export async function stageRide(
  { island, afterwards }: Scene,
  last: Step,
  details?: Partial<NewRide>,
): Promise<{ id: string; rider: ApiClient; driver: ApiClient }> {
  const rider = await signInAs(island, DEMO_ACCOUNTS.rider.email);
  const { api: driver } = await signInAs(island, DEMO_ACCOUNTS.driver.email);
  async function driveTo({ lat, lon }: Point): Promise<void> {
    await island.pass(MINUTE);
    await driver.rides.sendFixes({ fixes: [{ lat, lon, at: iso(island.now()) }] });
    await island.pass(10 * SECOND);
  }

  await driveTo(ST_KITTS.supermarket);
  await driver.drivers.setOnline({ online: last !== 'book' });
  const { id } = await book(rider, [ST_KITTS.portZante, ST_KITTS.frigateBay], {
    passengers: 2,
    note: 'By the arch',
    ...details,
  });
  afterwards(async () => {
    const { status, endedAt } = await rider.api.rides.get({ id });
    if (status === 'in_progress') await driver.rides.complete({ id });
    if (status === 'in_progress' || status === 'completed')
      await driver.rides.recordPayment({ id, paymentState: 'paid' });
    else if (!endedAt) await rider.api.rides.cancel({ id, reason: 'My plans changed' });
    await driver.drivers.setOnline({ online: false });
  });

  await island.pass(0);
  for (const step of STEPS.slice(0, STEPS.findIndex((each) => each === last) + 1)) {
    if (step === 'arrive') await driveTo(ST_KITTS.portZante);
    await driver.rides[step]({ id });
  }
  return { id, rider: rider.api, driver };
}
